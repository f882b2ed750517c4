import { findField } from '@stopfolio/core/records/fields/listFields';
import { getDeclaration, isRecordType, type RecordType } from '@stopfolio/core/records/recordTypes';
import { findRecords } from '@stopfolio/core/storage/recordQueries';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { getChoiceLabel } from '../../i18n/getFieldLabel';
import { radius, sizes } from '../../theme/tokens';
import { MediaImage } from '../media/MediaImage';
import { getRecordTitle } from '../records/RecordRow';
import { useFieldFormatter } from '../records/useFieldFormatter';

export interface ComparedValueProps {
  type: RecordType;
  field: string;
  value: unknown;
}

/** A field's value as a person knows it: a name in place of an id, a label in place of a code. */
export function ComparedValue({ type, field, value }: ComparedValueProps): ReactNode {
  const { t } = useTranslation('documents');
  const formatValue = useFieldFormatter();
  const kind = findField(type, field)?.kind ?? 'text';
  if (type === 'document' && field === 'tripId' && value === null) {
    return <ComparedText text={t('editor.allTrips')} />;
  }
  if (kind === 'choice' && value) {
    return <ComparedText text={getChoiceLabel(type, field, String(value))} />;
  }
  if (kind !== 'reference' || !value) {
    return <ComparedText text={formatValue(kind, value)} />;
  }
  const referencedType = getDeclaration(type).references[field];
  return referencedType && isRecordType(referencedType) ? (
    <RecordNames type={referencedType} ids={[value].flat().map(String)} />
  ) : (
    <MediaImage mediaId={String(value)} style={styles.image} />
  );
}

export function ComparedText({ text }: { text: string }): ReactNode {
  const { t } = useTranslation('trash');
  return (
    <AppText selectable variant={text ? undefined : 'help'}>
      {text || t('conflicts.blank')}
    </AppText>
  );
}

function RecordNames({ type, ids }: { type: RecordType; ids: string[] }): ReactNode {
  const { t } = useTranslation('trash');
  const matches = useStoreQuery({
    key: ['recordsById', type, ids],
    recordTypes: [type],
    read: store => Promise.all(ids.map(id => findRecords(store, { types: [type], id }))),
  });
  const names = matches?.map(([record]) =>
    record ? getRecordTitle(record) : t('conflicts.deleted'),
  );
  return names && <ComparedText text={names.join(', ')} />;
}

const styles = StyleSheet.create({
  image: { maxWidth: sizes.cover, aspectRatio: 1, borderRadius: radius.thumbnail },
});
