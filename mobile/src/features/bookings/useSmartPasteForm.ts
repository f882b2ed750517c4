import { loadExtractionContext } from '@stopfolio/core/extraction/bookings/ExtractionContext';
import {
  getReferenceDate,
  proposeCards,
  type CardProposal,
} from '@stopfolio/core/extraction/bookings/proposeCards';
import { createCardForm, type CardForm } from '@stopfolio/core/cards/cardForm';
import { findCardIssues } from '@stopfolio/core/cards/saveCard';
import type { Stop, Trip } from '@stopfolio/core/records/recordTypes';
import {
  assertNoIssues,
  findMissingFields,
} from '@stopfolio/core/foundation/validation/ValidationError';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditorForm, type EditorForm } from '../../hooks/useEditorForm';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { useSubmitCards } from '../cards/editor/useSubmitCards';
import { useProAccess } from '../pro/useProAccess';

export interface SmartPasteValues {
  text: string;
  /** Empty until the text has been read. */
  proposals: CardProposal[];
  selectedIndex: number;
  /** False when the only proposal is an empty card that keeps the text. */
  isRecognized: boolean;
}

export interface SmartPasteForm {
  form: EditorForm<SmartPasteValues>;
  hasFailedSave: boolean;
  /** The caller renders this. */
  questionSheet: ReactNode;
}

const INITIAL_VALUES: SmartPasteValues = {
  text: '',
  proposals: [],
  selectedIndex: 0,
  isRecognized: false,
};

/** Submitting reads the text first; submitting again saves the proposed cards. */
export function useSmartPasteForm(trip: Trip, stops: Stop[]): SmartPasteForm {
  const { t } = useTranslation(['cards', 'bookings']);
  const navigation = useAppNavigation();
  const { runWithAccess } = useProAccess('smartPaste');
  const { questionSheet, submitCards } = useSubmitCards(trip);
  const [hasFailedSave, setHasFailedSave] = useState(false);
  const form: EditorForm<SmartPasteValues> = useEditorForm({
    draftKey: `smartPaste:${trip.id}`,
    initialValues: INITIAL_VALUES,
    errorNamespace: 'cards',
    async save({ text, proposals }) {
      if (proposals.length === 0) {
        await extractProposals(text);
        return null;
      }
      proposals.forEach(validateProposal);
      return submitCards(proposals.map(proposal => ({ form: proposal.form })));
    },
    onSaved: () => navigation.popTo('TripDetail', { tripId: trip.id }),
  });

  function addDefaultTitle(card: CardForm): CardForm {
    return {
      ...card,
      title:
        card.title || t(card.transportMode ? `modes.${card.transportMode}` : `types.${card.type}`),
    };
  }

  async function extractProposals(text: string): Promise<void> {
    assertNoIssues(findMissingFields({ text }, ['text']));
    const context = await loadExtractionContext(
      getReferenceDate(trip.data),
      stops.map(stop => stop.data.name),
    );
    runWithAccess(() => {
      const proposals = proposeCards(text, context).map(proposal => ({
        ...proposal,
        form: addDefaultTitle(proposal.form),
      }));
      const noteForm = createCardForm(
        { type: 'other', title: t('bookings:fallbackTitle'), notes: text },
        stops,
      );
      setHasFailedSave(false);
      form.setValues({
        proposals: proposals.length > 0 ? proposals : [{ form: noteForm, uncertainFields: [] }],
        selectedIndex: 0,
        isRecognized: proposals.length > 0,
      });
    });
  }

  function validateProposal(proposal: CardProposal, index: number): void {
    const issues = findCardIssues(proposal.form, stops);
    if (issues.length > 0) {
      setHasFailedSave(true);
      form.setValues({ selectedIndex: index });
    }
    assertNoIssues(issues);
  }

  return { form, hasFailedSave, questionSheet };
}
