import { join } from 'node:path';

export const PHONE_PLATFORMS = ['ios', 'android'] as const;
export const REPOSITORY_ROOT = join(__dirname, '../..');
export const MOBILE_DIRECTORY = join(REPOSITORY_ROOT, 'mobile');

export type PhonePlatform = (typeof PHONE_PLATFORMS)[number];

export function getBundleDirectory(platform: PhonePlatform): string {
  return join(MOBILE_DIRECTORY, 'build/bundles', platform);
}
