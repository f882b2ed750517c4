import { strFromU8, unzipSync } from 'fflate';
import { readdirSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import type { AutolinkedLibrary } from '../native-checks/autolinking';
import { listCaptures } from '../native-checks/nativeSources';

const GRADLE_DECLARATION =
  /^\s*"?(?:(?:release)?(?:implementation|api|runtimeOnly)|compile)\b"?[ (]\s*(.+)/gim;

/** The texts of the files that decide what a library adds to the apps. */
export interface NativeLibrary {
  name: string;
  gradleScripts: string[];
  poms: string[];
  manifests: string[];
  podspec: string;
}

export function readNativeLibrary({
  name,
  platforms: { ios, android },
}: AutolinkedLibrary): NativeLibrary {
  const androidPaths = android
    ? readdirSync(android.sourceDir, { recursive: true, encoding: 'utf8' })
        .filter(path => !/^(build|\.cxx|src\/(test|androidTest))\//.test(path.replaceAll(sep, '/')))
        .map(path => join(android.sourceDir, path))
    : [];
  const readFiles = (pattern: RegExp): Buffer[] =>
    androidPaths.filter(path => pattern.test(path)).map(path => readFileSync(path));
  return {
    name,
    gradleScripts: readFiles(/\w\.gradle(\.kts)?$/).map(String),
    poms: readFiles(/\.pom$/).map(String),
    manifests: [
      ...readFiles(/AndroidManifest\w*\.xml$/).map(String),
      ...readFiles(/\.aar$/).flatMap(readArchiveManifests),
    ],
    podspec: ios ? readFileSync(ios.podspecPath, 'utf8') : '',
  };
}

/** `group:artifact` names. A declaration of unknown form is returned whole, so it fails the audit. */
export function listGradleDependencies({ gradleScripts, poms }: NativeLibrary): string[] {
  const declaredNames = listCaptures(gradleScripts.join('\n'), GRADLE_DECLARATION)
    // Another Gradle project is an autolinked library, which is audited by itself.
    .filter(declaration => !/^(project|findProject|rootProject)\b/.test(declaration))
    .map(
      declaration =>
        /["']([\w.-]+)(?::|["'], name: ?["'])([\w.-]+)/.exec(declaration)?.slice(1).join(':') ??
        declaration.trim(),
    );
  const pomNames = [
    ...poms.join().matchAll(/<dependency>\s*<groupId>(.+?)<\/groupId>\s*<artifactId>(.+?)</g),
  ];
  return [...declaredNames, ...pomNames.map(match => match.slice(1).join(':'))];
}

export function listPodDependencies({ podspec }: NativeLibrary): string[] {
  return listCaptures(podspec, /^[^#\n]*(?:\.dependency|\bpod)[ (]+["']([^"']+)/gm);
}

function readArchiveManifests(archive: Buffer): string[] {
  const entries = unzipSync(archive, { filter: entry => entry.name === 'AndroidManifest.xml' });
  return Object.values(entries).map(bytes => strFromU8(bytes));
}
