import type { AnyRecord } from '@stopfolio/core/records/recordTypes';
import { summarizeContent } from '@stopfolio/core/exchange/trip-file/fileRecords';
import { findMissingMedia } from '@stopfolio/core/exchange/trip-file/findMissingMedia';
import {
  isDocumentSelected,
  listSelectableDocuments,
  type ShareSelection,
} from '@stopfolio/core/exchange/trip-file/selectSharedRecords';
import type { FileRecord } from '@stopfolio/core/exchange/trip-file/tripFileFormat';
import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import { useQuery } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useServices } from '../../services/useServices';
import { useContentParts } from './useContentParts';

export interface TripFileSectionProps {
  records: AnyRecord[];
  /** What `selection` leaves of `records`. */
  sharedRecords: FileRecord[];
  selection: ShareSelection;
  onChange: (selection: ShareSelection) => void;
}

/** Shows what goes into the trip file, and lets the user leave parts out. */
export const TripFileSection = memo(function TripFileSection({
  records,
  sharedRecords,
  selection,
  onChange,
}: TripFileSectionProps): ReactNode {
  const { t } = useTranslation(['sharing', 'documents']);
  const { mediaFiles } = useServices().adapters;
  const { packing, budget } = useContentParts(summarizeContent(records));
  const { itinerary, files } = useContentParts(summarizeContent(sharedRecords));
  const { data: fileIds } = useQuery({
    queryKey: ['mediaFileIds'],
    queryFn: () => mediaFiles.listFileIds(),
    gcTime: 0,
  });
  const missingCount = fileIds ? findMissingMedia(sharedRecords, fileIds).length : 0;
  const documents = listSelectableDocuments(records);
  return (
    <>
      <Section title={t('file.title')} note={t('file.note')}>
        <Panel isList>
          {itinerary && <ListRow {...itinerary} />}
          {files && <ListRow {...files} />}
          {packing && (
            <SwitchRow
              {...packing}
              value={selection.includesPacking}
              onChange={includesPacking => onChange({ ...selection, includesPacking })}
            />
          )}
          {budget && (
            <SwitchRow
              {...budget}
              value={selection.includesBudget}
              onChange={includesBudget => onChange({ ...selection, includesBudget })}
            />
          )}
        </Panel>
        {missingCount > 0 && (
          <Notice tone="warning" message={t('file.missing', { count: missingCount })} />
        )}
      </Section>
      {documents.length > 0 && (
        <Section title={t('file.documentsTitle')} note={t('file.documentsNote')}>
          <Panel isList>
            {documents.map(document => (
              <SwitchRow
                key={document.id}
                icon={FileText}
                title={document.data.title}
                caption={joinCaptionParts(
                  t(`documents:kinds.${document.data.kind}`),
                  document.data.tripId === null && t('file.allTrips'),
                )}
                value={isDocumentSelected(document, selection)}
                onChange={isSelected =>
                  onChange({
                    ...selection,
                    documentChoices: { ...selection.documentChoices, [document.id]: isSelected },
                  })
                }
              />
            ))}
          </Panel>
        </Section>
      )}
    </>
  );
});
