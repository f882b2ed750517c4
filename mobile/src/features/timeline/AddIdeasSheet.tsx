import { addIdeas } from '@stopfolio/core/cards/ideas';
import type { Stop } from '@stopfolio/core/records/recordTypes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ModalSheet } from '../../components/ModalSheet';
import { PillButton } from '../../components/PillButton';
import { TextField } from '../../components/TextField';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useServices } from '../../services/useServices';
import { useAdditionUndo } from '../trash/useAdditionUndo';

/** Closing keeps the text as a draft. */
export function AddIdeasSheet({ stop, onClose }: { stop: Stop; onClose: () => void }): ReactNode {
  const { t } = useTranslation(['timeline', 'common']);
  const { store } = useServices();
  const offerUndo = useAdditionUndo();
  const form = useEditorForm({
    draftKey: `ideas:${stop.id}`,
    initialValues: { text: '' },
    save: ({ text }) => addIdeas(store, stop, text),
    onSaved: cards => {
      onClose();
      offerUndo(t('ideas.added', { count: cards.length }), cards);
    },
  });
  return (
    <ModalSheet
      title={t('ideas.title', { name: stop.data.name })}
      onClose={onClose}
      footer={
        <PillButton
          label={t('common:add')}
          disabled={!form.values.text.trim()}
          isBusy={form.isSaving}
          onPress={form.submitForm}
        />
      }>
      <TextField
        multiline
        autoFocus
        label={t('ideas.label')}
        help={t('ideas.help')}
        {...form.bindField('text')}
        error={form.errorMessage}
      />
    </ModalSheet>
  );
}
