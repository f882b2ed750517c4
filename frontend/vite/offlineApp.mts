import type { Plugin } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { API_PATH_PATTERN } from '../../core/src/api/requestPurposes.ts';
import { PALETTES } from '../../mobile/src/theme/palettes.ts';

/** The web manifest, and the service worker that lets the app start with no network. */
export function createOfflineAppPlugins(): Plugin[] {
  return VitePWA({
    injectRegister: false,
    manifest: {
      id: '/',
      name: 'Stopfolio',
      short_name: 'Stopfolio',
      description: 'An offline organizer for multi-stop trips.',
      display: 'standalone',
      theme_color: PALETTES.light.background,
      background_color: PALETTES.light.background,
      icons: [
        { src: '/icon-192.png', sizes: '192x192', type: 'image/png' },
        { src: '/icon-512.png', sizes: '512x512', type: 'image/png' },
        { src: '/icon-maskable-512.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
      ],
      shortcuts: [
        { name: 'Show my next trip', url: '/shortcuts/next-trip' },
        { name: 'Check packing progress', url: '/shortcuts/packing' },
      ],
      file_handlers: [{ action: '/', accept: { 'application/vnd.stopfolio+zip': ['.stopfolio'] } }],
      launch_handler: { client_mode: 'navigate-existing' },
    },
    workbox: {
      clientsClaim: true,
      sourcemap: false,
      globPatterns: ['**/*'],
      // Text recognition is large, so it is cached after the first start instead of delaying it.
      globIgnores: [
        '**/*.map',
        '**/*.onnx',
        '**/ort-*.wasm',
        '**/*.traineddata',
        '**/tesseract-*',
        'manifest.webmanifest',
        'icon-*.png',
      ],
      maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
      navigateFallbackDenylist: [API_PATH_PATTERN],
    },
  });
}
