import { getSource, joinSources, listCaptures, type NativeSources } from './nativeSources';
import { compareSets } from './problems';

/** Compares each Turbo Module's implementations with what codegen made of its TypeScript spec. */
export function checkModules(sources: NativeSources, generatedSpecs: NativeSources): string[] {
  const specs = joinSources(sources, /\/specs\/Native\w+\.ts$/);
  const iosNames = listCaptures(specs, /<Spec>\('(\w+)'\)/g);
  // A module that only iOS has is looked up with `get`.
  const androidNames = listCaptures(specs, /getEnforcing<Spec>\('(\w+)'\)/g);
  const { ios, android } = JSON.parse(getSource(sources, 'mobile/package.json')).codegenConfig;
  const kotlin = joinSources(sources, /\.kt$/);
  return [
    ...compareSets(
      'modulesProvider',
      Object.entries(ios.modulesProvider).map(String),
      iosNames.map(name => `${name},${name}Module`),
    ),
    ...compareSets(
      'modules of StopfolioPackage',
      listCaptures(kotlin, /Native(\w+)Spec\.NAME to ::\1Module/g),
      androidNames,
    ),
    ...compareSets(
      'package of the Kotlin specs',
      listCaptures(kotlin, /import (.+)\.Native\w+Spec/g),
      [android.javaPackageName],
    ),
    ...iosNames.flatMap(name => checkIosModule(sources, generatedSpecs, name)),
    ...androidNames.flatMap(name => checkAndroidModule(sources, generatedSpecs, name)),
  ];
}

function checkIosModule(
  sources: NativeSources,
  generatedSpecs: NativeSources,
  name: string,
): string[] {
  const listSignatures = (code: string): string[] =>
    listCaptures(code, /^- (\([^;{]+)/gm).map(signature => signature.trim().replace(/\s+/g, ' '));
  const protocol = listCaptures(
    joinSources(generatedSpecs, /\.h$/),
    new RegExp(`@protocol Native${name}Spec (.*?)@end`, 'gs'),
  ).join();
  const wrapper = getSource(sources, `mobile/ios/Stopfolio/Modules/${name}Module.mm`);
  const service = getSource(sources, `mobile/ios/Stopfolio/Modules/${name}Service.swift`);
  const calledSelectors = listCaptures(wrapper, new RegExp(`\\[${name}Service (.+)\\];`, 'g')).map(
    message => message.match(/\w+:/g)?.join('') ?? message,
  );
  return [
    ...compareSets(
      `name in ${name}Module.mm`,
      listCaptures(wrapper, /@interface (\w+)Module .*<Native\1Spec>.*DEFINE_TURBO_MODULE\(\1\)/gs),
      [name],
    ),
    ...compareSets(
      `methods of ${name}Module.mm`,
      listSignatures(wrapper),
      listSignatures(protocol),
    ),
    ...compareSets(`@objc names of ${name}Service.swift`, listCaptures(service, /@objc\((.+)\)/g), [
      `${name}Service`,
      ...calledSelectors,
    ]),
  ];
}

function checkAndroidModule(
  sources: NativeSources,
  generatedSpecs: NativeSources,
  name: string,
): string[] {
  const java = joinSources(generatedSpecs, new RegExp(`Native${name}Spec\\.java$`));
  const kotlin = joinSources(sources, new RegExp(`/${name}Module\\.kt$`));
  const expectedSignatures = listCaptures(java, /abstract void (.+);/g).map(signature =>
    signature.replace(
      /(@Nullable )?(\w+) (\w+)(?=[,)])/g,
      // Kotlin capitalizes Java's primitive types.
      (_, nullable, type, parameter) =>
        `${parameter}: ${type[0].toUpperCase()}${type.slice(1)}${nullable ? '?' : ''}`,
    ),
  );
  return compareSets(
    `methods of ${name}Module.kt`,
    listCaptures(kotlin, /override fun (?!invalidate)(\w+\(.*\))/g),
    expectedSignatures,
  );
}
