import type { IncomingFile } from '@stopfolio/core/foundation/adapters/IncomingFile';
import { createBrowserFile } from './createBrowserFile';

/** Must be called from a user's gesture. Resolves to no files when the user cancels. */
export function pickBrowserFiles(
  options: Pick<HTMLInputElement, 'accept' | 'multiple'>,
): Promise<IncomingFile[]> {
  const input = Object.assign(document.createElement('input'), {
    ...options,
    type: 'file',
    hidden: true,
  });
  // Safari sends no events to a detached input.
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(Array.from(input.files ?? [], createBrowserFile));
    };
    input.click();
  });
}
