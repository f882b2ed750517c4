import type { IncomingFile } from '../foundation/adapters/IncomingFile';
import type { Attachment } from '../records/attachment';
import type { ImportOptions, MediaDependencies } from './importAttachment';

export interface FileFailure {
  file: IncomingFile;
  error: unknown;
}

/** Imports one file at a time, and resolves to those that failed. A failure stops no other file. */
export async function importAttachments(
  dependencies: MediaDependencies,
  files: IncomingFile[],
  options: ImportOptions & { onImported: (attachment: Attachment, file: IncomingFile) => unknown },
): Promise<FileFailure[]> {
  const failures: FileFailure[] = [];
  for (const file of files) {
    try {
      const { importAttachment } = await import('./importAttachment');
      await options.onImported(await importAttachment(dependencies, file, options), file);
    } catch (error) {
      failures.push({ file, error });
    }
  }
  return failures;
}
