import { runReactNativeCli } from '../phone-bundles/runReactNativeCli';
import { compareSets } from './problems';

export interface AutolinkedLibrary {
  name: string;
  platforms: { ios: { podspecPath: string } | null; android: { sourceDir: string } | null };
}

export interface AutolinkingConfig {
  dependencies: Record<string, AutolinkedLibrary>;
  project: { ios?: { xcodeProject: object | null }; android?: { mainActivity: string } };
}

export function readAutolinkingConfig(): AutolinkingConfig {
  return JSON.parse(runReactNativeCli('config'));
}

export function checkAutolinking({ dependencies, project }: AutolinkingConfig): string[] {
  const unlinkedLibraries = Object.values(dependencies).flatMap(({ name, platforms }) =>
    Object.entries(platforms).flatMap(([platform, link]) => (link ? [] : `${name} on ${platform}`)),
  );
  return [
    ...(project.ios?.xcodeProject ? [] : ['react-native config finds no Xcode project']),
    ...(project.android?.mainActivity ? [] : ['react-native config finds no Android activity']),
    ...compareSets('unlinked libraries', unlinkedLibraries, [
      '@react-native-ml-kit/text-recognition on ios',
    ]),
  ];
}
