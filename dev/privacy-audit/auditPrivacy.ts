import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  ANDROID_MANIFEST,
  APP_GRADLE,
  getSource,
  joinSources,
  type NativeSources,
} from '../native-checks/nativeSources';
import { listMissing } from '../native-checks/problems';
import { auditAppManifest, listMergedPermissions } from './androidManifest';
import { listHosts, type BundleContents } from './bundles';
import { auditPrivacyManifests, listUsageKeys } from './iosManifests';
import { listGradleDependencies, listPodDependencies, type NativeLibrary } from './nativeLibraries';

export interface AuditInput {
  bundles: (BundleContents & { name: string })[];
  libraries: NativeLibrary[];
  sources: NativeSources;
}

/** The problems under the title of each check. */
export function auditPrivacy({
  bundles,
  libraries,
  sources,
}: AuditInput): Record<string, string[]> {
  const appManifest = getSource(sources, ANDROID_MANIFEST);
  const app: NativeLibrary = {
    name: 'mobile',
    gradleScripts: [getSource(sources, APP_GRADLE)],
    poms: [],
    manifests: [appManifest],
    podspec: getSource(sources, 'mobile/ios/Podfile'),
  };
  const auditLibraries = (
    allowlistName: string,
    listEntries: (library: NativeLibrary) => string[],
  ): string[] =>
    [app, ...libraries].flatMap(library =>
      auditEntries(allowlistName, library.name, listEntries(library)),
    );

  return {
    'No dev code in a production bundle': bundles.flatMap(({ name, sourcePaths }) =>
      sourcePaths
        .filter(path => /^(dev|e2e)\//.test(path))
        .map(path => `${name}: (${path}) is dev code`),
    ),
    Packages: bundles.flatMap(bundle => auditEntries('packages', bundle.name, bundle.packages)),
    Hosts: [
      ...bundles.flatMap(bundle => auditEntries('hosts', bundle.name, bundle.hosts)),
      ...auditEntries('hosts', app.name, listHosts(joinSources(sources, /\.(swift|mm|kt)$/))),
    ],
    'Autolinked libraries': auditEntries(
      'packages',
      app.name,
      libraries.map(library => library.name),
    ),
    'Gradle dependencies': auditLibraries('gradleDependencies', listGradleDependencies),
    'CocoaPods dependencies': auditLibraries('pods', listPodDependencies),
    'Android permissions': auditLibraries('androidPermissions', library =>
      library.manifests.flatMap(manifest => listMergedPermissions(manifest, appManifest)),
    ),
    'Android manifest removals and opt-outs': auditAppManifest(appManifest),
    'iOS usage keys': auditEntries('iosUsageKeys', app.name, listUsageKeys(sources)),
    'iOS privacy manifests': auditPrivacyManifests(sources),
  };
}

/** An allowlist maps each entry to its reason. An entry without a reason is not allowed. */
function auditEntries(allowlistName: string, ownerName: string, entries: string[]): string[] {
  const path = `allowlists/${allowlistName}.json`;
  const reasons: Record<string, string> = JSON.parse(readFileSync(join(__dirname, path), 'utf8'));
  const allowedEntries = Object.keys(reasons).filter(entry => reasons[entry]?.trim());
  return listMissing(
    entries,
    allowedEntries,
    entry => `${ownerName}: (${entry}) is not in dev/privacy-audit/${path}`,
  );
}
