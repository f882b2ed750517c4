// Builds both release bundles with the options of the Xcode and Gradle builds.
import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { getBundleDirectory, MOBILE_DIRECTORY, PHONE_PLATFORMS } from './bundlePaths';
import { runReactNativeCli } from './runReactNativeCli';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermescPath = join(
  dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  HERMESC_PATHS[process.platform] ?? 'linux64-bin/hermesc',
);

for (const platform of PHONE_PLATFORMS) {
  const outputDirectory = getBundleDirectory(platform);
  const bundlePath = join(outputDirectory, 'main.js');
  const bytecodePath = join(outputDirectory, 'main.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  runReactNativeCli('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': join(MOBILE_DIRECTORY, 'index.ts'),
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    'assets-dest': outputDirectory,
  });
  execFileSync(hermescPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  const megabyteCount = statSync(bytecodePath).size / 1e6;
  console.log(`${platform}: ${megabyteCount.toFixed(1)} MB of Hermes bytecode`);
}
