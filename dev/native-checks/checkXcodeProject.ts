import { posix } from 'node:path';
import plist from 'plist';
import {
  getSource,
  listCaptures,
  listPaths,
  XCODE_PROJECT,
  type NativeSources,
} from './nativeSources';
import { listMissing } from './problems';
import { parseXcodeProject, type XcodeTarget } from './xcodeProject';

export function checkXcodeProject(sources: NativeSources): string[] {
  const text = getSource(sources, XCODE_PROJECT);
  const { referencedPaths, objectIds, targets } = parseXcodeProject(text);
  // Xcode treats an asset catalog as one file.
  const paths = [...sources.keys()].map(path => path.replace(/(\.xcassets)\/.*/, '$1'));
  const [app, ...extensions] = targets;
  const catalogImagePaths = listPaths(sources, /\.xcassets\/.*\.json$/).flatMap(path => {
    const { images = [] }: { images?: { filename: string }[] } = JSON.parse(
      getSource(sources, path),
    );
    return images.map(image => posix.join(path, '..', image.filename));
  });
  return [
    ...listMissing(
      listCaptures(text, /\b([0-9A-F]{24})\b/g),
      objectIds,
      id => `object id (${id}) is not defined`,
    ),
    ...listMissing(
      [...referencedPaths, ...catalogImagePaths, ...targets.flatMap(target => target.settingPaths)],
      [...paths, ...sources.keys()],
      path => `${path} is referenced but does not exist`,
    ),
    ...listMissing(
      paths.filter(path =>
        /^mobile\/(ios|assets)\/.*\.(swift|mm?|xcassets|xcprivacy|ttf)$/.test(path),
      ),
      targets.flatMap(target => target.memberPaths),
      path => `${path} belongs to no target`,
    ),
    ...listMissing(
      extensions.map(({ name }) => `${name}.appex`),
      app?.productNames ?? [],
      name => `${name} is not embedded in the app`,
    ),
    ...targets.flatMap(target => checkTarget(sources, target, paths)),
  ];
}

function checkTarget(
  sources: NativeSources,
  { name, memberPaths, settingPaths }: XcodeTarget,
  paths: string[],
): string[] {
  const ownPathPattern = new RegExp(
    `^mobile/ios/(${name}|Shared)/.*\\.(swift|mm?|xcassets|xcprivacy)$`,
  );
  const infoText = getSource(sources, `mobile/ios/${name}/Info.plist`);
  const { UIAppFonts = [] } = plist.parse(infoText) as { UIAppFonts?: string[] };
  const code = [...memberPaths, ...settingPaths].map(path => sources.get(path)).join('\n');
  const fontNames = memberPaths
    .filter(path => path.endsWith('.ttf'))
    .map(path => posix.basename(path));
  const assetNames = listCaptures(
    listPaths(sources, new RegExp(`^mobile/ios/${name}/`)).join('\n'),
    /\/(\w+)\.\w+set\//g,
  );
  return [
    ...listMissing(
      paths.filter(path => ownPathPattern.test(path)),
      memberPaths,
      path => `${path} is not in target ${name}`,
    ),
    ...listMissing(fontNames, UIAppFonts, font => `UIAppFonts of ${name} lacks ${font}`),
    ...listMissing(UIAppFonts, fontNames, font => `UIAppFonts of ${name} names the absent ${font}`),
    ...listMissing(
      listCaptures(code, /Font\.custom\("([^"]+)"/g).map(font => `${font}.ttf`),
      UIAppFonts,
      font => `font (${font}) is not in target ${name}`,
    ),
    ...listMissing(
      listCaptures(
        code,
        /(?:Color\((?:named: )?"|<key>UI(?:Color|Image)Name<\/key>\s*<string>)(\w+)/g,
      ),
      assetNames,
      asset => `asset (${asset}) is not in target ${name}`,
    ),
    ...listMissing(
      listCaptures(infoText, /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g),
      listCaptures(code, /class (\w+)/g),
      className => `class (${className}) is not in target ${name}`,
    ),
  ];
}
