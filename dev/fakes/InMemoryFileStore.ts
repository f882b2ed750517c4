import type { FileStore } from '@stopfolio/core/foundation/adapters/FileStore';

export class InMemoryFileStore implements FileStore {
  readonly files = new Map<string, Uint8Array>();

  async writeFile(fileId: string, bytes: Uint8Array): Promise<void> {
    this.files.set(fileId, bytes);
  }

  async readFile(fileId: string): Promise<Uint8Array | null> {
    return this.files.get(fileId) ?? null;
  }

  async hasFile(fileId: string): Promise<boolean> {
    return this.files.has(fileId);
  }

  async getFileUri(fileId: string): Promise<string | null> {
    return this.files.has(fileId) ? `file:///memory/${fileId}` : null;
  }

  async listFileIds(): Promise<string[]> {
    return [...this.files.keys()];
  }

  async deleteFile(fileId: string): Promise<void> {
    this.files.delete(fileId);
  }

  async deleteAllFiles(): Promise<void> {
    this.files.clear();
  }
}
