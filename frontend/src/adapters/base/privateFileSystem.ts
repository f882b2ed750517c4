/** Holds files that an export or an import needs only briefly. */
export const TEMPORARY_DIRECTORY_NAME = 'temporary';

export type WorkerFileHandle = FileSystemFileHandle & {
  createSyncAccessHandle(): Promise<{
    write(buffer: ArrayBuffer, options: { at: number }): number;
    flush(): void;
    close(): void;
  }>;
};

export type MovableFileHandle = FileSystemFileHandle & {
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
};

/** Opens or creates a top-level directory of the origin private file system. */
export async function openDirectory(name: string): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });
}

export async function deleteDirectory(name: string): Promise<void> {
  await (
    await navigator.storage.getDirectory()
  )
    .removeEntry(name, { recursive: true })
    .catch(ignoreNotFound);
}

export function ignoreNotFound(error: Error): null {
  if (error.name !== 'NotFoundError') {
    throw error;
  }
  return null;
}
