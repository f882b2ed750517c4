import type { MediaStorage } from '@stopfolio/backend/src/media/media.storage';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

export class InMemoryMediaStorage implements MediaStorage {
  private readonly accounts = new Map<
    string,
    Map<string, { bytes: Buffer; writeTimeMs: number }>
  >();

  async getAvailableByteCount(): Promise<number> {
    return Infinity;
  }

  async writeFile(
    accountId: string,
    fileName: string,
    chunks: AsyncIterable<Uint8Array>,
  ): Promise<void> {
    const file = { bytes: await buffer(chunks), writeTimeMs: Date.now() };
    this.accounts.set(accountId, (this.accounts.get(accountId) ?? new Map()).set(fileName, file));
  }

  async openFile(accountId: string, fileName: string): Promise<Readable | null> {
    const file = this.accounts.get(accountId)?.get(fileName);
    return file ? Readable.from(file.bytes) : null;
  }

  async getWriteTimeMs(accountId: string, fileName: string): Promise<number | null> {
    return this.accounts.get(accountId)?.get(fileName)?.writeTimeMs ?? null;
  }

  async listAccountIds(): Promise<string[]> {
    return [...this.accounts.keys()];
  }

  async listFileNames(accountId: string): Promise<string[]> {
    return [...(this.accounts.get(accountId)?.keys() ?? [])];
  }

  async deleteFile(accountId: string, fileName: string): Promise<void> {
    this.accounts.get(accountId)?.delete(fileName);
  }

  async deleteAccountFiles(accountId: string): Promise<void> {
    this.accounts.delete(accountId);
  }
}
