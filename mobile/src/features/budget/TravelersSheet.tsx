import {
  addTraveler,
  listActiveTravelers,
  renameTraveler,
  setTravelerArchived,
} from '@stopfolio/core/budget/travelers';
import type { Traveler } from '@stopfolio/core/records/recordTypes';
import Pencil from 'lucide-react-native/icons/pencil';
import User from 'lucide-react-native/icons/user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { AppText } from '../../components/AppText';
import { FieldRow } from '../../components/FieldRow';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ModalSheet } from '../../components/ModalSheet';
import { PillButton } from '../../components/PillButton';
import { TextField } from '../../components/TextField';
import { showUndoSnackbar } from '../../hooks/useSnackbarStore';
import { useAction } from '../../hooks/useAction';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { useServices } from '../../services/useServices';

export interface TravelersSheetProps {
  tripId: string;
  travelers: Traveler[];
  onAdded?: (travelerId: string) => void;
  onRemoved?: (travelerId: string) => void;
  onClose: () => void;
}

export function TravelersSheet({
  tripId,
  travelers,
  onAdded,
  onRemoved,
  onClose,
}: TravelersSheetProps): ReactNode {
  const { t } = useTranslation(['budget', 'common', 'fields']);
  const { store } = useServices();
  const { describeError } = useErrorMessages('budget');
  const inputRef = useRef<TextInput>(null);
  const [name, setName] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [renamedTraveler, setRenamedTraveler] = useState<Traveler | null>(null);
  const activeTravelers = listActiveTravelers(travelers);

  const restoreTraveler = useAction((id: string) => setTravelerArchived(store, id, false));
  const removeTraveler = useAction(async ({ id, data }: Traveler) => {
    await setTravelerArchived(store, id, true);
    onRemoved?.(id);
    showUndoSnackbar(t('travelers.removed', { name: data.name }), () => restoreTraveler(id));
  });

  /** Clears the field before the write, so that the next name can be typed at once. */
  async function saveName(): Promise<boolean> {
    setName('');
    try {
      if (renamedTraveler) {
        await renameTraveler(store, renamedTraveler, name);
        setRenamedTraveler(null);
      } else {
        const traveler = await addTraveler(store, tripId, name);
        onAdded?.(traveler.id);
      }
      return true;
    } catch (error) {
      setName(name);
      setErrorMessage(describeError(error));
      return false;
    }
  }

  async function closeSheet(): Promise<void> {
    if (name.trim() === '' || errorMessage || (await saveName())) {
      onClose();
    }
  }

  function changeName(text: string): void {
    setName(text);
    setErrorMessage(undefined);
  }

  function startRenaming(traveler: Traveler): void {
    setRenamedTraveler(traveler);
    changeName(traveler.data.name);
    inputRef.current?.focus();
  }

  return (
    <ModalSheet
      title={t('travelers.title')}
      onClose={closeSheet}
      footer={
        <>
          <TextField
            ref={inputRef}
            label={t(renamedTraveler ? 'travelers.newName' : 'fields:traveler.name')}
            placeholder={t(activeTravelers.length ? 'travelers.nextName' : 'travelers.ownName')}
            autoCapitalize="words"
            autoCorrect={false}
            blurOnSubmit={false}
            value={name}
            error={errorMessage}
            onChange={changeName}
            onSubmitEditing={saveName}
          />
          <FieldRow>
            <PillButton
              variant="tinted"
              label={t(renamedTraveler ? 'common:save' : 'travelers.add')}
              onPress={saveName}
            />
            <PillButton variant="outlined" label={t('common:done')} onPress={closeSheet} />
          </FieldRow>
        </>
      }>
      {activeTravelers.length === 0 && (
        <AppText color="textSecondary">{t('travelers.introduction')}</AppText>
      )}
      {activeTravelers.map(traveler => (
        <ListRow
          key={traveler.id}
          icon={User}
          title={traveler.data.name}
          action={
            <>
              <IconButton
                icon={Pencil}
                tone="plain"
                label={t('travelers.rename', { name: traveler.data.name })}
                onPress={() => startRenaming(traveler)}
              />
              <IconButton
                icon={UserMinus}
                tone="plain"
                label={t('travelers.remove', { name: traveler.data.name })}
                onPress={() => removeTraveler(traveler)}
              />
            </>
          }
        />
      ))}
    </ModalSheet>
  );
}
