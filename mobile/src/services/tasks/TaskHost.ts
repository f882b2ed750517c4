import type { IncomingFileHandlers } from '@stopfolio/core/exchange/dispatchIncomingFiles';
import type { Size } from '@stopfolio/core/foundation/geometry';

/** What tasks need from the user interface, which is in a higher layer. */
export interface TaskHost {
  fileHandlers: IncomingFileHandlers;
  openPath: (path: string) => void;
  showMessage: (text: string) => void;
  getCardSnapshotSize: () => Size;
}
