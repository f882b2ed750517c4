import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import { RECORD_TYPES, type AnyRecord } from '@stopfolio/core/records/recordTypes';
import { restoreRecord } from '@stopfolio/core/trash/deleteRecord';
import { listTrash } from '@stopfolio/core/trash/listTrash';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import { getRecordTitle, RecordRow } from '../../features/records/RecordRow';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Column';
import { showSnackbar } from '../../hooks/useSnackbarStore';
import { VirtualList } from '../../components/VirtualList';
import { useAgeFormatter } from '../../hooks/useFormatters';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useCurrentTime';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { useServices } from '../../services/useServices';
import { spacing } from '../../theme/tokens';
import { useHomeCurrency } from '../../features/settings/useHomeCurrency';
import { useConflicts } from '../../features/trash/useConflicts';
import { ConflictList } from '../../features/trash/ConflictList';
import { listDiscardedConflicts } from '@stopfolio/core/trash/conflicts';

export function TrashScreen(): ReactNode {
  const { t } = useTranslation(['trash', 'common']);
  const { store } = useServices();
  const formatAge = useAgeFormatter();
  const today = useToday();
  const homeCurrency = useHomeCurrency();
  const records = useStoreQuery({
    key: ['trash', today],
    recordTypes: RECORD_TYPES,
    read: listTrash,
  });
  const conflicts = useConflicts();
  const discardedConflicts = useStoreQuery({
    key: ['discardedConflicts', today],
    recordTypes: RECORD_TYPES,
    read: listDiscardedConflicts,
  });
  const getCaption = (record: AnyRecord): string =>
    joinCaptionParts(
      t(`common:recordTypes.${record.type}`),
      formatAge(Date.parse(record.updatedAt)),
    );
  const restoreFromTrash = useAction(async (record: AnyRecord) => {
    await restoreRecord(store, record, {
      name: t('recoveredTripName'),
      startDate: today,
      endDate: today,
      homeCurrency,
    });
    showSnackbar({ text: t('restored', { kind: t(`common:recordTypes.${record.type}`) }) });
  });

  return (
    <Screen title={t('title')} subtitle={t('subtitle')}>
      {!records || !conflicts || !discardedConflicts ? (
        <LoadingState />
      ) : records.length + conflicts.length + discardedConflicts.length === 0 ? (
        <EmptyState icon={Trash} title={t('empty.title')} message={t('empty.message')} />
      ) : (
        <VirtualList
          data={records}
          keyExtractor={record => record.type + record.id}
          ListHeaderComponentStyle={styles.header}
          ListHeaderComponent={
            conflicts.length + discardedConflicts.length === 0 ? null : (
              <Column gap="md">
                <ConflictList title={t('conflicts.title')} tone="warning" conflicts={conflicts} />
                <ConflictList
                  title={t('conflicts.discardedTitle')}
                  tone="neutral"
                  conflicts={discardedConflicts}
                />
              </Column>
            )
          }
          renderItem={({ item }) => (
            <Panel isList>
              <RecordRow
                record={item}
                tone="neutral"
                caption={getCaption(item)}
                action={
                  <PillButton
                    variant="tinted"
                    label={t('restore')}
                    aria-label={t('restoreLabel', { title: getRecordTitle(item) })}
                    onPress={() => restoreFromTrash(item)}
                  />
                }
              />
            </Panel>
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.xl } });
