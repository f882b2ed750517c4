import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runReactNativeCli } from '../phone-bundles/runReactNativeCli';
import type { NativeSources } from './nativeSources';

/** Runs codegen for both systems, and returns the Java classes and our Objective-C++ header. */
export function generateSpecs(): NativeSources {
  const outputPath = mkdtempSync(join(tmpdir(), 'stopfolio-codegen-'));
  try {
    runReactNativeCli('codegen', { platform: 'all', outputPath });
    return new Map(
      readdirSync(outputPath, { recursive: true, encoding: 'utf8' })
        .filter(path => /Spec\.java$|\bios\b.*StopfolioSpecs\.h$/.test(path))
        .map(path => [path, readFileSync(join(outputPath, path), 'utf8')]),
    );
  } finally {
    rmSync(outputPath, { recursive: true });
  }
}
