import { hasCiphertextPrefix } from './ciphertext';
import { fetchFile, listAbsentMediaIds } from './downloadMedia';
import type { MediaState } from './mediaStates';
import { runTransfers } from './mediaTransfers';
import { plaintextReportSchema, type PlaintextReport } from './protocol';
import { buildSyncRequest, type SyncContext } from './SyncContext';
import { uploadFile } from './uploadMedia';

/**
 * Encrypts the files that the server still holds from before encryption, also those that this device
 * lacks. Resolves to whether plaintext remains. Once none does, the device accepts no more of it.
 */
export async function replacePlaintext(context: SyncContext): Promise<boolean> {
  if (!context.account.acceptsPlaintext()) {
    return false;
  }
  let report = await fetchReport(context);
  if (report.mediaIds.length > 0) {
    const plaintextIds = new Set(report.mediaIds);
    const neededIds = (await listAbsentMediaIds(context)).filter(id => plaintextIds.has(id));
    await runTransfers(context, [...new Set([...neededIds, ...plaintextIds])], mediaId =>
      replaceFile(context, mediaId),
    );
    report = await fetchReport(context);
  }
  if (report.recordCount + report.mediaIds.length > 0) {
    return true;
  }
  await context.account.refusePlaintext();
  return false;
}

async function fetchReport(context: SyncContext): Promise<PlaintextReport> {
  const request = buildSyncRequest(context, { path: '/account/plaintext' });
  return plaintextReportSchema.parse(await context.api.requestJson(request));
}

async function replaceFile(context: SyncContext, mediaId: string): Promise<MediaState | null> {
  let bytes = await context.fileStore.readFile(mediaId);
  if (!bytes) {
    bytes = await fetchFile(context, mediaId);
    if (hasCiphertextPrefix(bytes)) {
      // Another device has replaced it, so it arrives as an ordinary download.
      return null;
    }
    await context.fileStore.writeFile(mediaId, bytes);
  }
  return uploadFile(context, mediaId, bytes);
}
