import type { Plugin } from 'vite';

const CHUNK_NAME = 'startup';
const ENTRY_PATTERN = /\/frontend\/index\.html$/;
/** With their static imports, these are all the code of the first screen. */
const STARTUP_PATTERN =
  /\/(renderApp|createBrowserAdapters|registerServiceWorker|TripListScreen)\.tsx?$/;

/** Puts the first screen's code in one file, which the page loads beside its small entry script. */
export function createStartupChunkPlugin(): Plugin {
  let entryIds = new Set<string>();
  let startupIds = new Set<string>();
  return {
    name: 'startup-chunk',
    config: () => ({
      build: {
        rolldownOptions: {
          output: {
            codeSplitting: {
              groups: [
                { name: 'entry', test: id => entryIds.has(id) },
                { name: CHUNK_NAME, test: id => startupIds.has(id) },
              ],
            },
          },
        },
      },
    }),
    buildEnd() {
      const collectImports = (pattern: RegExp): Set<string> => {
        const ids = new Set([...this.getModuleIds()].filter(id => pattern.test(id)));
        ids.forEach(id =>
          this.getModuleInfo(id)?.importedIds.forEach(importedId => ids.add(importedId)),
        );
        return ids;
      };
      entryIds = collectImports(ENTRY_PATTERN);
      startupIds = collectImports(STARTUP_PATTERN);
    },
    transformIndexHtml: (_html, { bundle = {} }) =>
      Object.values(bundle)
        .filter(({ name }) => name === CHUNK_NAME)
        .map(({ fileName }) => ({
          tag: 'link',
          attrs: { rel: 'modulepreload', href: `/${fileName}` },
          injectTo: 'head',
        })),
  };
}
