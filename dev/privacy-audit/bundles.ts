import { minifySync } from '@swc/core';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join, relative, resolve, sep } from 'node:path';
import { listCaptures } from '../native-checks/nativeSources';
import { REPOSITORY_ROOT } from '../phone-bundles/bundlePaths';

const URL_HOST = /\b(?:https?|wss?):(?:\\?\/){2}(?:[\w.:%-]+@)?((?:[a-z0-9-]+\.)+[a-z0-9-]+)/gi;
/** A string that begins with a host and no scheme, as in `'https://' + 'example.com/collect'`. */
const BARE_HOST = /["'`](?:\/\/|\.)?((?:[a-z0-9-]+\.)+(?:com|net|org|io))[/:"'`]/g;

/** No package's name begins with a dot. Such a directory holds data that the build generates. */
const PACKAGE_NAME = /^.*node_modules\/(?!\.)((?:@[^/\n]+\/)?[^/\n]+)/gm;

export interface BundleContents {
  packages: string[];
  hosts: string[];
  /** Our own source files, relative to the repository root. */
  sourcePaths: string[];
}

/** Reads the built files under `directory`; its source maps say where their code came from. */
export function readBundle(directory: string): BundleContents {
  const paths = existsSync(directory)
    ? readdirSync(directory, { recursive: true, encoding: 'utf8' }).map(path =>
        join(directory, path),
      )
    : [];
  const sourcePaths = paths.filter(path => path.endsWith('.map')).flatMap(readSourcePaths);
  if (sourcePaths.length === 0) {
    throw new Error(
      `directory (${directory}) has no source map: run "npm run build" and "npm run bundle:phones"`,
    );
  }
  return {
    packages: listCaptures(sourcePaths.join('\n'), PACKAGE_NAME),
    hosts: paths
      .filter(path => /\.(m?js|html|css|json|svg|webmanifest)$/.test(path))
      .flatMap(path => listHosts(readCode(path))),
    sourcePaths: sourcePaths.filter(path => !path.includes('node_modules/')),
  };
}

export function listHosts(code: string): string[] {
  return [URL_HOST, BARE_HOST]
    .flatMap(pattern => listCaptures(code, pattern))
    .map(host => host.toLowerCase());
}

function readSourcePaths(mapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(mapPath, 'utf8'));
  return sources.map(source =>
    relative(REPOSITORY_ROOT, resolve(dirname(mapPath), source)).replaceAll(sep, '/'),
  );
}

/** Scripts lose their comments, whose links no code can request. */
function readCode(path: string): string {
  const text = readFileSync(path, 'utf8');
  return /\.m?js$/.test(path)
    ? minifySync(text, {
        compress: false,
        mangle: false,
        module: 'unknown',
        format: { comments: false },
      }).code
    : text;
}
