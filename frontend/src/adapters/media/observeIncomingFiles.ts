import { createEventBuffer } from '@stopfolio/core/foundation/async/createEventBuffer';
import type { PlatformAdapters } from '@stopfolio/mobile/src/adapters/PlatformAdapters';
import { createBrowserFile } from './createBrowserFile';

declare global {
  interface Window {
    /** Delivers the files that the system opens in the installed app. Chromium only. */
    launchQueue?: {
      setConsumer(consumer: (launch: { files: FileSystemFileHandle[] }) => void): void;
    };
  }
}

export function observeIncomingFiles(): PlatformAdapters['subscribeToIncomingFiles'] {
  const transfers = createEventBuffer<File[]>();

  function receiveFiles(event: Event, transfer: DataTransfer | null): void {
    if (transfer?.files.length) {
      event.preventDefault();
      transfers.emitEvent([...transfer.files]);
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

  window.addEventListener('dragover', allowFileDrop);
  window.addEventListener('drop', event => receiveFiles(event, event.dataTransfer));
  window.addEventListener('paste', handlePaste);
  return ({ onFiles, onError }) => {
    window.launchQueue?.setConsumer(launch => {
      Promise.all(launch.files.map(handle => handle.getFile())).then(
        files => onFiles(files.map(createBrowserFile), 'system'),
        onError,
      );
    });
    return transfers.setListener(files => onFiles(files.map(createBrowserFile), 'page'));
  };
}
