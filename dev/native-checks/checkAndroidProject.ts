import { existsSync } from 'node:fs';
import { join, posix } from 'node:path';
import { REPOSITORY_ROOT } from '../phone-bundles/bundlePaths';
import {
  ANDROID_MAIN,
  getSource,
  joinSources,
  listCaptures,
  listPaths,
  type NativeSources,
} from './nativeSources';
import { compareSets, listMissing } from './problems';
import { listXmlElements } from './xmlElements';

const RESOURCE_PATH =
  /^mobile\/(?:android\/app\/src\/main\/res|assets\/audio)\/([a-z]+)[^/]*\/([^/]+)\.\w+$/;

export function checkAndroidProject(sources: NativeSources): string[] {
  return [...checkResources(sources), ...checkClasses(sources), ...checkGradlePaths(sources)];
}

function checkResources(sources: NativeSources): string[] {
  const xml = joinSources(sources, /^mobile\/android\/.*\.xml$/);
  const definitions = listPaths(sources, RESOURCE_PATH).flatMap(path => {
    const [, type, name] = RESOURCE_PATH.exec(path) ?? [];
    return type === 'values'
      ? listXmlElements(getSource(sources, path)).map(
          ({ tagName, attributes }) => `${tagName.replace('string-', '')}/${attributes.name}`,
        )
      : `${type}/${name}`;
  });
  const references = [
    // AppCompat defines the resources that begin with abc_.
    ...listCaptures(xml, /[">]@([a-z]+\/(?!abc_)[\w.]+)/g),
    ...listCaptures(joinSources(sources, /\.kt$/), /\bR\.(\w+\.\w+)/g).map(name =>
      name.replace('.', '/'),
    ),
  ];
  return [
    ...listMissing(
      references,
      [...definitions, ...listCaptures(xml, /@\+(id\/\w+)/g)],
      name => `resource (${name}) is not defined`,
    ),
    ...listPaths(sources, RESOURCE_PATH)
      .filter(path => !/\/[a-z][a-z0-9_]*\.\w+$/.test(path))
      .map(path => `${path} is not a valid resource name`),
  ];
}

function checkClasses(sources: NativeSources): string[] {
  const kotlinPaths = listPaths(sources, /\.kt$/);
  const getPackageName = (path: string): string =>
    posix.relative(`${ANDROID_MAIN}/java`, posix.dirname(path)).replaceAll('/', '.');
  const definitions = kotlinPaths.flatMap(path =>
    listCaptures(getSource(sources, path), /^(?:class|object) (\w+)/gm).map(
      name => `${getPackageName(path)}.${name}`,
    ),
  );
  const references = listCaptures(
    joinSources(sources, /^mobile\/android\/.*\.(xml|kt)$/),
    /(?:android:name="|targetClass="app\.stopfolio|import app\.stopfolio)\.(?!specs\.|R\n)([\w.]+)/g,
  ).map(name => `app.stopfolio.${name}`);
  return [
    ...listMissing(references, definitions, name => `class (${name}) is not defined`),
    ...kotlinPaths.flatMap(path =>
      compareSets(`package of ${path}`, listCaptures(getSource(sources, path), /^package (.+)/gm), [
        getPackageName(path),
      ]),
    ),
  ];
}

function checkGradlePaths(sources: NativeSources): string[] {
  return listPaths(sources, /\.gradle$/).flatMap(gradlePath =>
    listCaptures(getSource(sources, gradlePath), /\b(?:file|includeBuild)\("([^"]+)"\)/g)
      .filter(path => !existsSync(join(REPOSITORY_ROOT, gradlePath, '..', path)))
      .map(path => `${gradlePath}: path (${path}) does not exist`),
  );
}
