import { getLocalDateTime } from '@stopfolio/core/foundation/time/calendarDates';
import type { ImportPreview } from '@stopfolio/core/exchange/trip-file/previewImport';
import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { StatusBadge } from '../../components/StatusBadge';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../services/useServices';
import { UpdatePreview } from './UpdatePreview';
import { useContentParts } from './useContentParts';

const MAX_TRIP_COUNT = 20;
const MAX_MISSING_TITLE_COUNT = 5;

export interface ImportPreviewContentProps {
  preview: ImportPreview;
  /** An ISO instant. */
  exportedAt: string;
}

export function ImportPreviewContent({
  preview,
  exportedAt,
}: ImportPreviewContentProps): ReactNode {
  const { t } = useTranslation(['sharing', 'common']);
  const { clock } = useServices().adapters;
  const { formatDate, formatDateRange } = useFormatters();
  const { trips, summary, missingMedia, update } = preview;
  const updateOutcome = update && (update.isTripDeleted ? 'deleted' : 'unchanged');
  const parts = useContentParts(summary);
  const missingTitles = [
    ...new Set(
      missingMedia.map(media => media.recordTitle || t(`common:recordTypes.${media.recordType}`)),
    ),
  ];
  const titles =
    missingTitles.slice(0, MAX_MISSING_TITLE_COUNT).join(', ') +
    (missingTitles.length > MAX_MISSING_TITLE_COUNT ? ', …' : '');
  const exportDate = formatDate(getLocalDateTime(Date.parse(exportedAt), clock.getTimeZone()));
  return (
    <ScrollContent tabIndex={0}>
      {missingMedia.length > 0 && (
        <Notice
          tone="warning"
          icon={ImageOff}
          message={t('import.missing', { count: missingMedia.length, titles })}
        />
      )}
      {trips.slice(0, MAX_TRIP_COUNT).map(trip => (
        <Panel key={trip.id}>
          <Column gap="xs" align="flex-start">
            <StatusBadge
              label={t(`import.outcomes.${updateOutcome ?? trip.outcome}`)}
              tone={trip.outcome === 'added' ? 'accent' : 'neutral'}
            />
            <AppText variant="heading">{trip.name}</AppText>
            <AppText variant="caption">{formatDateRange(trip.startDate, trip.endDate)}</AppText>
            {trip.stopNames.length > 0 && (
              <AppText color="textSecondary" numberOfLines={3}>
                {joinCaptionParts(...trip.stopNames)}
              </AppText>
            )}
          </Column>
        </Panel>
      ))}
      {trips.length > MAX_TRIP_COUNT && (
        <AppText variant="help" align="center">
          {t('import.moreTrips', { count: trips.length - MAX_TRIP_COUNT })}
        </AppText>
      )}
      {update && <UpdatePreview updates={update.updates} />}
      <Section title={t('import.contents')} note={t('import.exportedOn', { date: exportDate })}>
        <Panel isList>
          {Object.entries(parts).map(([name, part]) => part && <ListRow key={name} {...part} />)}
        </Panel>
      </Section>
      {preview.mergesEmergencyInfo && <Notice message={t('import.mergesEmergency')} />}
    </ScrollContent>
  );
}
