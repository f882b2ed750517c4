import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.mjs',
  '.js',
  '.mts',
  '.ts',
  '.tsx',
  '.json',
];

/** Without the worklets transform, animations and gesture callbacks silently do nothing. */
const workletsPlugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: /(mobile\/src|react-native-zoom-toolkit)\/.*\.[jt]sx?$/,
      code: /react-native-reanimated|['"]worklet['"]/,
    },
    async handler(code: string, id: string) {
      const result = await transformAsync(code, {
        filename: id,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: id.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? code, map: JSON.stringify(result?.map) };
    },
  },
} satisfies Plugin;

/** Builds the phone's screens for a browser. The only mapping is react-native → react-native-web. */
export function createReactNativeWebPlugins(): Plugin[] {
  return [
    workletsPlugin,
    {
      name: 'react-native-web',
      config(_config, { mode }) {
        const define = { __DEV__: String(mode === 'development'), global: 'globalThis' };
        return {
          define,
          resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
          worker: { format: 'es' },
          optimizeDeps: {
            exclude: ['@sqlite.org/sqlite-wasm', 'onnxruntime-web'],
            rolldownOptions: {
              resolve: { extensions: EXTENSIONS },
              transform: { define },
              plugins: [workletsPlugin],
            },
          },
        };
      },
    },
  ];
}
