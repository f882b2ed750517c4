import { getSource, listPaths, type NativeSources } from '../native-checks/nativeSources';

/** A copy of `sources` with one replacement, in the first file whose path matches `pathPattern`. */
export function editNativeSource(
  sources: NativeSources,
  pathPattern: string,
  search: string | RegExp,
  replacement: string,
): NativeSources {
  const [path = pathPattern] = listPaths(sources, new RegExp(pathPattern));
  return new Map(sources).set(path, getSource(sources, path).replace(search, replacement));
}
