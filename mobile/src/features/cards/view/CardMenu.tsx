import type { Card } from '@stopfolio/core/records/recordTypes';
import Ban from 'lucide-react-native/icons/ban';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/ActionSheet';
import { IconButton } from '../../../components/IconButton';
import { useDeleteWithUndo } from '../../trash/useDeleteWithUndo';
import { useAppNavigation } from '../../../routes/useAppNavigation';
import { MoveCardSheet } from './MoveCardSheet';
import { useSetCancelled } from './useSetCancelled';

export interface CardMenuProps {
  card: Card;
  /** Called after the card is deleted or moved to another trip. */
  onRemoved?: () => void;
}

export function CardMenu({ card, onRemoved }: CardMenuProps): ReactNode {
  const { t } = useTranslation(['cards', 'common']);
  const navigation = useAppNavigation();
  const deleteWithUndo = useDeleteWithUndo();
  const [openSheet, setOpenSheet] = useState<'menu' | 'move' | null>(null);
  const setCancelled = useSetCancelled(card.id);
  const { tripId, type, cancelled } = card.data;
  const cancelAction = {
    label: t(cancelled ? 'cancellation.restore' : 'cancellation.mark'),
    icon: cancelled ? RotateCcw : Ban,
    onPress: () => setCancelled(!cancelled),
  };
  const actions = [
    {
      label: t('view.duplicate'),
      icon: CopyPlus,
      onPress: () => navigation.navigate('CardEditor', { tripId, sourceCardId: card.id }),
    },
    { label: t('view.move'), icon: FolderInput, onPress: () => setOpenSheet('move') },
    ...(type !== 'contact' || cancelled ? [cancelAction] : []),
    {
      label: t('view.delete'),
      icon: Trash,
      isDestructive: true,
      onPress: () => deleteWithUndo(card, onRemoved),
    },
  ];
  return (
    <>
      <IconButton
        icon={Pencil}
        label={t('common:edit')}
        onPress={() => navigation.navigate('CardEditor', { tripId, cardId: card.id })}
      />
      <IconButton icon={Ellipsis} label={t('view.menu')} onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <ActionSheet title={t('view.menu')} actions={actions} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'move' && (
        <MoveCardSheet card={card} onMoved={onRemoved} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}
