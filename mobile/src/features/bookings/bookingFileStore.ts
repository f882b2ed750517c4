import type { IncomingFile } from '@stopfolio/core/foundation/adapters/IncomingFile';
import { create } from 'zustand';

/** The files that the Add booking screen has yet to read. A route parameter cannot hold them. */
export const useBookingFileStore = create<{ files: IncomingFile[] }>(() => ({ files: [] }));

/** Takes ownership of `files`. */
export function queueBookingFiles(files: IncomingFile[]): void {
  useBookingFileStore.setState(state => ({ files: [...state.files, ...files] }));
}

export function takeBookingFiles(): IncomingFile[] {
  const { files } = useBookingFileStore.getState();
  useBookingFileStore.setState({ files: [] });
  return files;
}
