import { useIsFocused } from '@react-navigation/native';
import type { IncomingFile } from '@stopfolio/core/foundation/adapters/IncomingFile';
import type { Attachment } from '@stopfolio/core/records/attachment';
import { useEffect } from 'react';

export interface FileReceiver {
  onFiles: (files: IncomingFile[]) => unknown;
  /** Present on a form that can be offered as the destination of a file opened by the system. */
  onAttachments?: (attachments: Attachment[]) => void;
}

const receivers = new Set<FileReceiver>();

export function getActiveReceiver(): FileReceiver | undefined {
  return [...receivers].at(-1);
}

/** While the screen is focused, dropped and pasted files go to `onFiles`. Trip files never do. */
export function useIncomingFiles(
  onFiles: FileReceiver['onFiles'],
  onAttachments?: FileReceiver['onAttachments'],
): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    const receiver = { onFiles, onAttachments };
    if (isFocused) {
      receivers.add(receiver);
    }
    return () => void receivers.delete(receiver);
  }, [isFocused, onFiles, onAttachments]);
}
