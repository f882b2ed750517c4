// Audits the output of `npm run build` and `npm run bundle:phones`, and the native projects.
import { join } from 'node:path';
import { readAutolinkingConfig } from '../native-checks/autolinking';
import { readNativeSources } from '../native-checks/nativeSources';
import { reportProblems } from '../native-checks/problems';
import { getBundleDirectory, PHONE_PLATFORMS, REPOSITORY_ROOT } from '../phone-bundles/bundlePaths';
import { auditPrivacy } from './auditPrivacy';
import { readBundle } from './bundles';
import { readNativeLibrary } from './nativeLibraries';

const problemsByTitle = auditPrivacy({
  bundles: [
    { name: 'web', ...readBundle(join(REPOSITORY_ROOT, 'frontend/dist')) },
    ...PHONE_PLATFORMS.map(name => ({ name, ...readBundle(getBundleDirectory(name)) })),
  ],
  libraries: Object.values(readAutolinkingConfig().dependencies).map(readNativeLibrary),
  sources: readNativeSources(),
});

for (const [title, problems] of Object.entries(problemsByTitle)) {
  reportProblems(title, problems);
}
