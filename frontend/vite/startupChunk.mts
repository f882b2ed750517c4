import type { Plugin, Rolldown } from 'vite';
import { convertToClassicScript } from './chunks/convertToClassicScript.ts';

/** These capture a stack as they load, which makes V8 parse the whole enclosing script again. */
const VENDOR_PATTERN = /\/node_modules\/(react|react-dom|scheduler|async-mutex)\//;
const ENTRY_PATTERN = /\/frontend\/index\.html$/;
/** With their static imports, these are all the code of the first screen. */
const STARTUP_PATTERN =
  /\/(renderApp|createBrowserAdapters|registerServiceWorker|TripListScreen)\.tsx?$/;

/** Puts the first screen's code in two files, which the page loads beside its small entry script. */
export function createStartupChunkPlugin(): Plugin {
  let entryIds = new Set<string>();
  let startupIds = new Set<string>();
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
                { name: 'vendor', test: id => startupIds.has(id) && VENDOR_PATTERN.test(id) },
                { name: 'startup', test: id => startupIds.has(id) },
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
        for (const chunk of listChunks(bundle)) {
          const { script, module } = convertToClassicScript(chunk.code, `evaluate_${chunk.name}`);
          chunk.code = module;
          this.emitFile({ type: 'asset', fileName: getScriptName(chunk), source: script });
        }
      },
    },
    transformIndexHtml(_html, { bundle = {} }) {
      const chunks = listChunks(bundle);
      const moduleNames = new Set(
        chunks.flatMap(({ fileName, imports }) => [fileName, ...imports]),
      );
      return [
        ...chunks.map(chunk => ({
          tag: 'script',
          attrs: { defer: true, src: `/${getScriptName(chunk)}` },
        })),
        ...[...moduleNames].map(name => ({
          tag: 'link',
          attrs: { rel: 'modulepreload', href: `/${name}` },
        })),
      ].map(tag => ({ ...tag, injectTo: 'body' }));
    },
  };
}

function listChunks(bundle: Rolldown.OutputBundle): Rolldown.OutputChunk[] {
  return Object.values(bundle).filter(
    (file): file is Rolldown.OutputChunk => file.name === 'vendor' || file.name === 'startup',
  );
}

function getScriptName({ fileName }: Rolldown.OutputChunk): string {
  return fileName.replace(/\.js$/, '.classic.js');
}
