import {
  getPackingProgress,
  groupPackingItems,
  setItemPacked,
} from '@stopfolio/core/packing/packingList';
import type { PackingItem } from '@stopfolio/core/records/recordTypes';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Luggage from 'lucide-react-native/icons/luggage';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { Panel } from '../../components/Panel';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { useAction } from '../../hooks/useAction';
import { useRecords } from '../../hooks/useStoreQuery';
import { useServices } from '../../services/useServices';
import { sizes } from '../../theme/tokens';
import type { TripTabProps } from '../../routes/tripTabs';
import { CopyListButton } from '../../features/packing/CopyListButton';
import { PackingItemSheet } from '../../features/packing/PackingItemSheet';
import { QuickAddForm } from '../../features/packing/QuickAddForm';
import { ConflictBadge } from '../../features/trash/ConflictBadge';

export function PackingTab({ trip }: TripTabProps): ReactNode {
  const { t } = useTranslation('packing');
  const items = useRecords('packingItem', trip.id);
  const [editedItem, setEditedItem] = useState<PackingItem | null>(null);
  if (!items) {
    return <LoadingState />;
  }
  const { percent, ...counts } = getPackingProgress(items);
  const groups = groupPackingItems(items);
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      {percent !== null && (
        <Panel>
          <Row wraps justify="space-between" align="baseline">
            <AppText variant="keyFigure">{t('percent', { percent })}</AppText>
            <AppText variant="caption">{t('packedCount', counts)}</AppText>
          </Row>
          <ProgressBar label={t('progressLabel')} fraction={percent / 100} />
        </Panel>
      )}
      <QuickAddForm
        tripId={trip.id}
        usedCategories={groups.map(group => group.category).filter(Boolean)}
      />
      {items.length === 0 && (
        <EmptyState icon={Luggage} title={t('empty.title')} message={t('empty.message')} />
      )}
      {groups.map(group => (
        <Section
          key={group.category}
          title={group.category || t('uncategorized')}
          trailing={
            <AppText variant="caption">
              {t('groupCount', { ...getPackingProgress(group.items) })}
            </AppText>
          }>
          <Panel isList>
            {group.items.map(item => (
              <PackingRow key={item.id} item={item} onEdit={setEditedItem} />
            ))}
          </Panel>
        </Section>
      ))}
      <CopyListButton tripId={trip.id} />
      {editedItem && (
        <PackingItemSheet
          item={items.find(({ id }) => id === editedItem.id) ?? editedItem}
          onClose={() => setEditedItem(null)}
        />
      )}
    </ScrollContent>
  );
}

const PackingRow = memo(
  function PackingRow({
    item,
    onEdit,
  }: {
    item: PackingItem;
    onEdit: (item: PackingItem) => void;
  }): ReactNode {
    const { t } = useTranslation('packing');
    const { store } = useServices();
    const { name, packed } = item.data;
    const toggleItem = useAction(() => setItemPacked(store, item.id, !packed));
    return (
      <ListRow
        role="checkbox"
        aria-checked={packed}
        leading={
          <Icon
            glyph={packed ? CircleCheck : Circle}
            color={packed ? 'accent' : 'textSecondary'}
            size="icon"
          />
        }
        title={
          packed ? (
            <AppText variant="input" color="textSecondary" style={styles.packed}>
              {name}
            </AppText>
          ) : (
            name
          )
        }
        trailing={null}
        onPress={toggleItem}
        action={
          <IconButton
            icon={Pencil}
            tone="plain"
            label={t('editItem', { name })}
            onPress={() => onEdit(item)}
          />
        }>
        <ConflictBadge recordId={item.id} />
      </ListRow>
    );
  },
  (previous, next) => previous.item.versionId === next.item.versionId,
);

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: sizes.contentWidth, alignSelf: 'center' },
  packed: { textDecorationLine: 'line-through' },
});
