import { joinSources, listCaptures, listPaths, type NativeSources } from './nativeSources';
import { compareSets, listMissing } from './problems';

type Occurrence = [pathPattern: RegExp, valuePattern: RegExp];

/** Every occurrence of a constant must exist and equal the first. */
const SHARED_CONSTANTS: Record<string, [Occurrence, ...Occurrence[]]> = {
  'component name': [
    [/app\.json$/, /"name": "(\w+)"/g],
    [/\.swift$/, /withModuleName: "(\w+)"/g],
    [/\.kt$/, /getMainComponentName\(\): String = "(\w+)"/g],
  ],
  'application id': [
    [/\.gradle$/, /applicationId "(.+)"/g],
    [/\.gradle$/, /namespace "(.+)"/g],
    [/shortcuts\.xml$/, /targetPackage="(.+?)"/g],
    [/\.pbxproj$/, /PRODUCT_BUNDLE_IDENTIFIER = (.+?)(?:\.widgets|\.share)?;/g],
  ],
  'App Group id': [
    [/\.swift$/, /appGroupId = "(.+)"/g],
    [/Stopfolio\.entitlements$/, /<string>(group\..+)</g],
    [/StopfolioWidgets\.entitlements$/, /<string>(group\..+)</g],
    [/StopfolioShare\.entitlements$/, /<string>(group\..+)</g],
  ],
  'share URL scheme': [
    [/observeOpenedFiles\.ts$/, /SHARE_SCHEME = '(\w+)'/g],
    [/\.swift$/, /shareScheme = "(\w+)"/g],
    [/\.kt$/, /SHARE_SCHEME = "(\w+)"/g],
  ],
  'URL scheme': [
    [/linking\.ts$/, /'(\w+):\/\/'/g],
    [/Info\.plist$/, /CFBundleURLSchemes<\/key>\s*<array>\s*<string>(\w+)/g],
    [/\.swift$/, /urlScheme = "(\w+)"/g],
    [/AndroidManifest\.xml$/, /android:scheme="(\w+)"/g],
    [/shortcuts\.xml$/, /android:data="(\w+):/g],
    [/\.kt$/, /URL_SCHEME = "(\w+)"/g],
  ],
  'summary version': [
    [/widgetSummary\.ts$/, /WIDGET_SUMMARY_VERSION = (\d+)/g],
    [/\.swift$/, /supportedVersion = (\d+)/g],
    [/\.kt$/, /SUPPORTED_VERSION = (\d+)/g],
  ],
  'app version': [
    [/mobile\/package\.json$/, /"version": "(.+)"/g],
    [/\.gradle$/, /versionName "(.+)"/g],
    [/\.pbxproj$/, /MARKETING_VERSION = (.+);/g],
  ],
  'debug entry point': [
    [/\.pbxproj$/, /ENTRY_FILE = ".*\/(dev\/.+)\.tsx"/g],
    [/\.swift$/, /forBundleRoot: "(.+)"/g],
    [/\.kt$/, /jsMainModulePath = "(.+)"/g],
  ],
  'audio directory': [
    [/\.gradle$/, /res\.srcDir file\("\.\.\/\.\.\/(.+)"\)/g],
    [/\.pbxproj$/, /"\$\(SRCROOT\)\/\.\.\/(.+)\/raw"/g],
  ],
};

export function checkSharedConstants(sources: NativeSources): string[] {
  const listValues = ([pathPattern, valuePattern]: Occurrence): string[] =>
    listCaptures(joinSources(sources, pathPattern), valuePattern);
  const routePatterns = listValues([/\/rootRoutes\.ts$/, /defineRoute\(\s*'([^']*)'/g]).map(
    path => new RegExp(`^/${path.replace(/:\w+\??/g, '[^/]+')}$`),
  );
  return [
    ...Object.entries(SHARED_CONSTANTS).flatMap(([name, [definition, ...occurrences]]) =>
      occurrences.flatMap(occurrence =>
        compareSets(`${name} in ${occurrence[0]}`, listValues(occurrence), listValues(definition)),
      ),
    ),
    ...listValues([/\.(swift|kt)$|shortcuts\.xml$/, /"(?:stopfolio:\/)?(\/[a-z/-]+)"/g])
      .filter(path => !routePatterns.some(pattern => pattern.test(path)))
      .map(path => `deep link (${path}) matches no route`),
    ...listMissing(
      listValues([/theme\/tokens\.ts$/, /'(\w+-(?:Regular|SemiBold|Bold))\b/g]).map(
        name => `mobile/assets/fonts/${name}.ttf`,
      ),
      listPaths(sources, /\.ttf$/),
      path => `${path} is named by the theme but does not exist`,
    ),
  ];
}
