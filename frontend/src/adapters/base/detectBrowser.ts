import type { BrowserKind } from '@stopfolio/mobile/src/adapters/PlatformAdapters';

/** Every browser on an iPhone or iPad has Safari's engine. */
export function detectBrowser(): BrowserKind {
  if (navigator.vendor.startsWith('Apple')) {
    return navigator.maxTouchPoints > 0 ? 'mobileSafari' : 'safari';
  }
  return navigator.userAgent.includes('Firefox') ? 'firefox' : 'chromium';
}
