import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { REPOSITORY_ROOT } from '../phone-bundles/bundlePaths';

export const ANDROID_MAIN = 'mobile/android/app/src/main';
export const ANDROID_MANIFEST = `${ANDROID_MAIN}/AndroidManifest.xml`;
export const APP_GRADLE = 'mobile/android/app/build.gradle';
export const XCODE_PROJECT = 'mobile/ios/Stopfolio.xcodeproj/project.pbxproj';

const SOURCE_PATHS = [
  'mobile/android',
  'mobile/ios',
  'mobile/assets',
  'mobile/app.json',
  'mobile/package.json',
  'mobile/index.ts',
  'mobile/platform',
  'mobile/src',
  'core/src/foundation/adapters',
  'core/src/widgets',
  'dev/phone',
];
const UNTRACKED_NAME = /^(\..*|build|Pods|xcuserdata)$/;
const BINARY_PATH = /\.(png|ttf|mp3|jar)$/;

/** The text of each file by its path from the repository root; empty for a binary file. */
export type NativeSources = Map<string, string>;

/** Reads the native projects and the TypeScript that they must agree with. */
export function readNativeSources(): NativeSources {
  return new Map(SOURCE_PATHS.flatMap(readTree));
}

export function getSource(sources: NativeSources, path: string): string {
  const text = sources.get(path);
  if (text === undefined) {
    throw new Error(`path (${path}) does not exist`);
  }
  return text;
}

export function listPaths(sources: NativeSources, pathPattern: RegExp): string[] {
  return [...sources.keys()].filter(path => pathPattern.test(path));
}

export function joinSources(sources: NativeSources, pathPattern: RegExp): string {
  return listPaths(sources, pathPattern)
    .map(path => sources.get(path))
    .join('\n');
}

/** The first capture group of each match of the global `pattern`. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);
}

function readTree(path: string): [path: string, text: string][] {
  const absolutePath = join(REPOSITORY_ROOT, path);
  if (statSync(absolutePath).isDirectory()) {
    return readdirSync(absolutePath)
      .filter(name => !UNTRACKED_NAME.test(name))
      .flatMap(name => readTree(`${path}/${name}`));
  }
  return [[path, BINARY_PATH.test(path) ? '' : readFileSync(absolutePath, 'utf8')]];
}
