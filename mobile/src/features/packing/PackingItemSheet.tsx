import { editPackingItem } from '@stopfolio/core/packing/packingList';
import type { PackingItem } from '@stopfolio/core/records/recordTypes';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../components/FieldRow';
import { ModalSheet } from '../../components/ModalSheet';
import { Notice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { FormSubmitContext } from '../../components/TextField';
import { PlainFieldInputs } from '../records/PlainFieldInputs';
import { useDeleteWithUndo } from '../trash/useDeleteWithUndo';
import { useDiscardQuestion } from '../../components/Question';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useServices } from '../../services/useServices';
import { ConflictNotice } from '../trash/ConflictNotice';

export interface PackingItemSheetProps {
  item: PackingItem;
  onClose: () => void;
}

export function PackingItemSheet({ item, onClose }: PackingItemSheetProps): ReactNode {
  const { t } = useTranslation(['packing', 'common']);
  const { store } = useServices();
  const deleteWithUndo = useDeleteWithUndo();
  const form = useEditorForm({
    draftKey: null,
    initialValues: { name: item.data.name, category: item.data.category },
    base: item,
    save: (values, base) => editPackingItem(store, item.data.tripId, values, base ?? item),
    onSaved: onClose,
  });
  const { questionSheet, confirmLeaving } = useDiscardQuestion(form);
  return (
    <ModalSheet
      title={t('editTitle')}
      onClose={() => confirmLeaving(onClose)}
      footer={
        <FieldRow>
          <PillButton
            variant="danger"
            icon={Trash}
            label={t('common:delete')}
            onPress={() => deleteWithUndo(item, onClose)}
          />
          <PillButton label={t('common:save')} isBusy={form.isSaving} onPress={form.submitForm} />
        </FieldRow>
      }>
      <ConflictNotice recordId={item.id} />
      <FormSubmitContext value={form.submitForm}>
        <PlainFieldInputs type="packingItem" section="details" bindField={form.bindField} />
      </FormSubmitContext>
      {form.errorMessage ? <Notice tone="danger" message={form.errorMessage} /> : null}
      {questionSheet}
    </ModalSheet>
  );
}
