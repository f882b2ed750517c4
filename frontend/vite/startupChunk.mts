import type { Plugin, Rolldown } from 'vite';
import { convertToClassicScript } from './chunks/convertToClassicScript.ts';

const CHUNK_NAME = 'startup';
const ENTRY_PATTERN = /\/frontend\/index\.html$/;
/** With their static imports, these are all the code of the first screen. */
const STARTUP_PATTERN =
  /\/(renderApp|createBrowserAdapters|registerServiceWorker|TripListScreen)\.tsx?$/;

/** Puts the first screen's code in one file, which the page loads beside its small entry script. */
export function createStartupChunkPlugin(): Plugin {
  let entryIds = new Set<string>();
  let startupIds = new Set<string>();
  let scriptFileName = '';
  return {
    name: 'startup-chunk',
    apply: 'build',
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
    generateBundle: {
      // Vite fills in the preload lists of dynamic imports in this same phase.
      order: 'post',
      handler(_options, bundle) {
        const chunk = findChunk(bundle);
        const { script, module } = convertToClassicScript(chunk.code);
        chunk.code = module;
        this.emitFile({ type: 'asset', fileName: scriptFileName, source: script });
      },
    },
    transformIndexHtml(_html, { bundle = {} }) {
      const chunk = findChunk(bundle);
      scriptFileName = chunk.fileName.replace(/\.js$/, '.classic.js');
      const links = [chunk.fileName, ...chunk.imports].map(fileName => ({
        rel: 'modulepreload',
        href: `/${fileName}`,
      }));
      return [
        { tag: 'script', attrs: { defer: true, src: `/${scriptFileName}` }, injectTo: 'body' },
        ...links.map(attrs => ({ tag: 'link', attrs, injectTo: 'head' as const })),
      ];
    },
  };
}

function findChunk(bundle: Rolldown.OutputBundle): Rolldown.OutputChunk {
  return Object.values(bundle).find(({ name }) => name === CHUNK_NAME) as Rolldown.OutputChunk;
}
