import type { Page } from '@playwright/test';
import { pressButton } from './actions';

export type NamedFiles = Record<string, Buffer>;

/** Presses a button that opens the file picker, and picks `files`. */
export async function pickFiles(page: Page, buttonName: string, files: NamedFiles) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await chooser.setFiles(
    Object.entries(files).map(([name, buffer]) => ({
      name,
      buffer,
      mimeType: 'application/octet-stream',
    })),
  );
}

export function transferFiles(page: Page, eventType: 'drop' | 'paste', files: NamedFiles) {
  return page.evaluate(
    ({ eventType, entries }) => {
      const transfer = new DataTransfer();
      for (const { name, base64 } of entries) {
        transfer.items.add(
          new File([Uint8Array.from(atob(base64), character => character.charCodeAt(0))], name),
        );
      }
      const options = {
        bubbles: true,
        cancelable: true,
        dataTransfer: transfer,
        clipboardData: transfer,
      };
      document.body.dispatchEvent(
        new (eventType === 'drop' ? DragEvent : ClipboardEvent)(eventType, options),
      );
    },
    {
      eventType,
      entries: Object.entries(files).map(([name, buffer]) => ({
        name,
        base64: buffer.toString('base64'),
      })),
    },
  );
}

/** Every media file in the browser's storage, largest first. */
export async function readStoredMedia(page: Page) {
  const encodedFiles = await page.evaluate(async () => {
    const directory = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle('media', { create: true });
    const texts: string[] = [];
    for await (const handle of directory.values()) {
      const buffer = await (await (handle as FileSystemFileHandle).getFile()).arrayBuffer();
      texts.push(
        btoa(Array.from(new Uint8Array(buffer), byte => String.fromCharCode(byte)).join('')),
      );
    }
    return texts;
  });
  return encodedFiles
    .map(text => Buffer.from(text, 'base64'))
    .sort((left, right) => right.length - left.length);
}
