import type {
  FileSharer,
  OutgoingFile,
  ShareOutcome,
} from '@stopfolio/core/foundation/adapters/FileSharer';

export async function readOutgoingFile(file: OutgoingFile): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  await file.writeContent(async chunk => {
    chunks.push(chunk);
  });
  return new Uint8Array(Buffer.concat(chunks));
}

export class FakeFileSharer implements FileSharer {
  readonly files: { name: string; mimeType: string; bytes: Uint8Array }[] = [];
  readonly texts: string[] = [];

  async shareFile(file: OutgoingFile): Promise<ShareOutcome> {
    this.files.push({
      name: file.name,
      mimeType: file.mimeType,
      bytes: await readOutgoingFile(file),
    });
    return 'shared';
  }

  async shareText(text: string): Promise<ShareOutcome> {
    this.texts.push(text);
    return 'shared';
  }
}
