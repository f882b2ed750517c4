import type { IncomingFileListener } from '@stopfolio/mobile/src/adapters/MediaAdapters';
import { createBrowserFile } from './createBrowserFile';

declare global {
  interface Window {
    /** Delivers the files that the system opens in the installed app. Chromium only. */
    launchQueue?: { setConsumer(consumer: (launch: { files: FileSystemFileHandle[] }) => void): void };
  }
}

export function subscribeToIncomingFiles({ onFiles, onError }: IncomingFileListener): () => void {
  const controller = new AbortController();
  const options = { signal: controller.signal };

  function receiveFiles(event: Event, transfer: DataTransfer | null): void {
    if (transfer?.files.length) {
      event.preventDefault();
      onFiles(Array.from(transfer.files, createBrowserFile), 'page');
    }
  }

  function allowFileDrop(event: DragEvent): void {
    if (event.dataTransfer?.types.includes('Files')) {
      event.preventDefault();
    }
  }

  function handlePaste(event: ClipboardEvent): void {
    // Office apps put a picture of the copied text on the clipboard beside the text.
    const isInField = event.target instanceof Element && event.target.matches('input, textarea');
    if (!isInField || !event.clipboardData?.types.includes('text/plain')) {
      receiveFiles(event, event.clipboardData);
    }
  }

  window.addEventListener('dragover', allowFileDrop, options);
  window.addEventListener('drop', event => receiveFiles(event, event.dataTransfer), options);
  window.addEventListener('paste', handlePaste, options);
  window.launchQueue?.setConsumer(launch => {
    Promise.all(launch.files.map(handle => handle.getFile())).then(
      files => onFiles(files.map(createBrowserFile), 'system'),
      onError,
    );
  });
  return () => controller.abort();
}
