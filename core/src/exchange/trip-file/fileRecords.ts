import { listAttachmentMediaIds } from '../../records/attachment';
import type { RecordData, RecordType } from '../../records/recordTypes';
import { listMediaIds, parseRecordData } from '../../records/recordData';
import type { FileRecord, TripFileContent } from './tripFileFormat';

export interface ContentSummary {
  /** Of live records. */
  recordCounts: Partial<Record<RecordType, number>>;
  /** Photos, scans and PDFs, without their thumbnails. */
  attachmentCount: number;
  attachmentByteCount: number;
}

export function listContentMediaIds({
  records,
  scans = [],
  waitingFiles = [],
}: TripFileContent): string[] {
  return [
    ...new Set([
      ...records.flatMap(({ type, data }) => listMediaIds(type, parseRecordData(type, data))),
      ...listAttachmentMediaIds([...scans.map(({ image }) => image), ...waitingFiles]),
    ]),
  ];
}

/** The data of the live records of `type` that this release can read. */
export function selectRecordData<Type extends RecordType>(
  records: FileRecord[],
  type: Type,
): (RecordData<Type> & { id: string })[] {
  return records.flatMap(record => {
    const data = record.type === type && !record.deleted && parseRecordData(type, record.data);
    return data ? [{ ...(data as RecordData<Type> & object), id: record.id }] : [];
  });
}

/** The attachments in any field of `record`. */
export function listAttachments(
  record: FileRecord,
): { mediaId: string; byteCount: number; name?: unknown; mimeType?: unknown }[] {
  return Object.values(record.data)
    .flat()
    .filter(
      (value): value is { mediaId: string; byteCount: number } =>
        typeof value === 'object' && value !== null && 'mediaId' in value && 'byteCount' in value,
    );
}

export function summarizeContent(records: FileRecord[]): ContentSummary {
  const recordCounts = new Map<string, number>();
  const byteCounts = new Map<string, number>();
  for (const record of records.filter(({ deleted }) => !deleted)) {
    recordCounts.set(record.type, (recordCounts.get(record.type) ?? 0) + 1);
    listAttachments(record).forEach(({ mediaId, byteCount }) => byteCounts.set(mediaId, byteCount));
  }
  return {
    recordCounts: Object.fromEntries(recordCounts),
    attachmentCount: byteCounts.size,
    attachmentByteCount: [...byteCounts.values()].reduce((sum, byteCount) => sum + byteCount, 0),
  };
}
