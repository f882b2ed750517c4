import { getDeclaration, type RecordType } from '../../records/recordTypes';
import { parseRecordData } from '../../records/recordData';
import { listAttachments } from './fileRecords';
import type { FileRecord } from './tripFileFormat';

export interface MissingMedia {
  mediaId: string;
  /** The record that the file is attached to. */
  recordType: RecordType;
  recordTitle: string;
  fileName: string;
}

/** The photos, scans and PDFs of live `records` whose id is not in `availableIds`. */
export function findMissingMedia(records: FileRecord[], availableIds: string[]): MissingMedia[] {
  const knownIds = new Set(availableIds);
  const missingMedia: MissingMedia[] = [];
  // A cover is usually another record's photo, which names it better, so trips come last.
  const sortedRecords = [...records].sort(
    (left, right) => Number(left.type === 'trip') - Number(right.type === 'trip'),
  );
  for (const record of sortedRecords.filter(({ deleted }) => !deleted)) {
    for (const { mediaId, name } of [
      ...listAttachments(record),
      { mediaId: record.data.coverPhotoId, name: '' },
    ]) {
      const data =
        typeof mediaId === 'string' &&
        !knownIds.has(mediaId) &&
        parseRecordData(record.type, record.data);
      if (data) {
        const recordType = record.type as RecordType;
        knownIds.add(mediaId);
        missingMedia.push({
          mediaId,
          recordType,
          recordTitle: getDeclaration(recordType).getTitle(data),
          fileName: typeof name === 'string' ? name : '',
        });
      }
    }
  }
  return missingMedia;
}
