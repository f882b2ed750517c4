import { parse } from '@bacons/xcode/json';
import { posix } from 'node:path';

const IOS_DIRECTORY = 'mobile/ios';

interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  mainGroup?: string;
  fileRef?: string;
  buildConfigurationList?: string;
  buildSettings?: Record<string, string>;
  children?: string[];
  targets?: string[];
  buildPhases?: string[];
  buildConfigurations?: string[];
  files?: string[];
}

export interface XcodeTarget {
  name: string;
  /** The sources and resources of its build phases. */
  memberPaths: string[];
  /** Names of the build products that it links or embeds. */
  productNames: string[];
  /** The files that its build settings name. */
  settingPaths: string[];
}

/** Paths are relative to the repository root. */
export interface XcodeProject {
  referencedPaths: string[];
  objectIds: string[];
  targets: XcodeTarget[];
}

export function parseXcodeProject(text: string): XcodeProject {
  const { objects, rootObject } = parse(text) as {
    objects: Record<string, ProjectObject>;
    rootObject: string;
  };
  const getObjects = (ids: (string | undefined)[] = []): ProjectObject[] =>
    ids.flatMap(id => objects[id ?? ''] ?? []);
  const filePaths = new Map<ProjectObject, string>();

  function visitReference(reference: ProjectObject, parentPath: string): void {
    const path = posix.join(parentPath, reference.path ?? '');
    getObjects(reference.children).forEach(child => visitReference(child, path));
    if (reference.isa === 'PBXFileReference' && reference.sourceTree === '<group>') {
      filePaths.set(reference, path);
    }
  }

  function createTarget(target: ProjectObject): XcodeTarget {
    const buildFiles = getObjects(target.buildPhases).flatMap(phase => getObjects(phase.files));
    const references = getObjects(buildFiles.map(file => file.fileRef));
    const configurations = getObjects([target.buildConfigurationList]).flatMap(list =>
      getObjects(list.buildConfigurations),
    );
    return {
      name: target.name ?? '',
      memberPaths: references.flatMap(reference => filePaths.get(reference) ?? []),
      productNames: references
        .filter(reference => !filePaths.has(reference))
        .flatMap(({ path }) => path ?? []),
      settingPaths: configurations
        .flatMap(({ buildSettings = {} }) =>
          ['INFOPLIST_FILE', 'CODE_SIGN_ENTITLEMENTS', 'ENTRY_FILE'].flatMap(
            key => buildSettings[key] ?? [],
          ),
        )
        .map(path => posix.join(IOS_DIRECTORY, path.replace('$(SRCROOT)', '.'))),
    };
  }

  const project = objects[rootObject];
  getObjects([project?.mainGroup]).forEach(group => visitReference(group, IOS_DIRECTORY));
  return {
    // CocoaPods creates its files at install time.
    referencedPaths: [...filePaths.values()].filter(path => !path.includes('/Pods/')),
    objectIds: Object.keys(objects),
    targets: getObjects(project?.targets).map(createTarget),
  };
}
