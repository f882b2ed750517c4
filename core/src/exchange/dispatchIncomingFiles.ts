import type { IncomingFile, IncomingFileSource } from '../foundation/adapters/IncomingFile';
import type { MediaDependencies } from '../media/importAttachment';
import { importAttachments, type FileFailure } from '../media/importAttachments';
import type { Attachment } from '../records/attachment';

/** A handler that is given files takes over the duty to release them. */
export interface IncomingFileHandlers {
  openTripFile(file: IncomingFile): void;
  openBookingFiles(files: IncomingFile[]): void;
  /** The focused screen, if it takes dropped and pasted files. */
  getActiveReceiver(): { onFiles: (files: IncomingFile[]) => unknown } | undefined;
  requestDestination(attachments: Attachment[]): Promise<void>;
  reportFailures(failures: FileFailure[]): void;
}

/** Dispatches the files that the system opens in the app, and those dropped or pasted on it. */
export async function dispatchIncomingFiles(
  dependencies: MediaDependencies,
  handlers: IncomingFileHandlers,
  files: IncomingFile[],
  source: IncomingFileSource,
): Promise<void> {
  const { classifyFile } = await import('./classifyFile');
  const classes = await Promise.all(files.map(classifyFile));
  files
    .filter((_, index) => classes[index] === 'trip')
    .forEach(file => handlers.openTripFile(file));
  const mediaFiles = files.filter((_, index) => classes[index] !== 'trip');
  const receiver = source === 'page' && mediaFiles.length > 0 && handlers.getActiveReceiver();
  // Pictures and PDFs that arrive with a booking file belong to it.
  if (classes.includes('booking') || (classes.includes('text') && !receiver)) {
    return handlers.openBookingFiles(mediaFiles);
  }
  if (receiver) {
    await receiver.onFiles(mediaFiles);
    return;
  }
  const attachments: Attachment[] = [];
  const failures = await importAttachments(dependencies, mediaFiles, {
    allowsPdf: true,
    onImported: attachment => attachments.push(attachment),
  });
  if (failures.length > 0) {
    handlers.reportFailures(failures);
  }
  if (attachments.length > 0) {
    await handlers.requestDestination(attachments);
  }
}
