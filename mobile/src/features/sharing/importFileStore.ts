import type { IncomingFile } from '@stopfolio/core/foundation/adapters/IncomingFile';
import { create } from 'zustand';

/** The file that the Import screen shows. A route parameter cannot hold it. */
export const useImportFileStore = create<{ file: IncomingFile | null }>(() => ({ file: null }));

/** Takes ownership of `file`, and releases the previous one. */
export function setImportFile(file: IncomingFile | null): void {
  void useImportFileStore.getState().file?.releaseFile();
  useImportFileStore.setState({ file });
}
