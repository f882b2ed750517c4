import { resolveTitle } from '@stopfolio/core/cards/defaultTitle';
import { findCardIssues } from '@stopfolio/core/cards/saveCard';
import { loadPlaceDirectory } from '@stopfolio/core/cities/PlaceDirectory';
import { assertTextLength } from '@stopfolio/core/extraction/bookings/extractBookings';
import { addProposals } from '@stopfolio/core/extraction/review/addProposals';
import {
  completeProposal,
  groupByTrip,
  type BookingProposal,
} from '@stopfolio/core/extraction/review/BookingProposal';
import type { ReviewChoices } from '@stopfolio/core/extraction/review/planTrip';
import type { IncomingFile } from '@stopfolio/core/foundation/adapters/IncomingFile';
import { LIMITS } from '@stopfolio/core/foundation/limits';
import {
  assertNoIssues,
  findMissingFields,
} from '@stopfolio/core/foundation/validation/ValidationError';
import { retainFile, wrapBytes } from '@stopfolio/core/media/wrapBytes';
import { strToU8 } from 'fflate';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useEditorForm, type EditorForm } from '../../hooks/useEditorForm';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { useServices } from '../../services/useServices';
import { useProAccess } from '../pro/useProAccess';
import { queueBookingFiles, takeBookingFiles, useBookingFileStore } from './bookingFileStore';
import { useBookingReader } from './useBookingReader';
import { useSaveProposals } from './useSaveProposals';

export interface BookingValues extends ReviewChoices {
  text: string;
  /** Empty until something has been read. */
  proposals: BookingProposal[];
}

export interface BookingForm {
  form: EditorForm<BookingValues>;
  proposals: BookingProposal[];
  warnings: string[];
  isReading: boolean;
  /** Files are waiting for Pro. */
  isLocked: boolean;
  /** The proposal whose fields are open. */
  editedId: string | null;
  setEditedId: (id: string | null) => void;
  /** The caller renders this. */
  questionSheet: ReactNode;
}

const INITIAL_VALUES: BookingValues = {
  text: '',
  proposals: [],
  tripName: null,
  skippedStopKeys: [],
};

/** Submitting reads the text first; submitting again saves the proposed cards. */
export function useBookingForm(tripId: string | null): BookingForm {
  const { t } = useTranslation(['cards', 'bookings']);
  const { store } = useServices();
  const navigation = useAppNavigation();
  const { hasAccess, runWithAccess } = useProAccess('smartPaste');
  const readFiles = useBookingReader(tripId);
  const { questionSheet, saveTripProposals } = useSaveProposals();
  const queuedFiles = useBookingFileStore(state => state.files);
  const [editedId, setEditedId] = useState<string | null>(null);
  const [warnings, setWarnings] = useState<string[]>([]);
  const [lockedFiles, setLockedFiles] = useState<IncomingFile[]>([]);
  const [isReading, setIsReading] = useState(false);
  const form: EditorForm<BookingValues> = useEditorForm({
    draftKey: `smartPaste:${tripId ?? 'new'}`,
    initialValues: INITIAL_VALUES,
    errorNamespace: 'cards',
    save: values => (values.proposals.length > 0 ? saveProposals(values) : extractText(values)),
    onSaved: savedTripId => navigation.popTo('TripDetail', { tripId: savedTripId }),
  });
  const getProposals = (): BookingProposal[] =>
    form.getValues().proposals.map((proposal, index) => completeProposal(proposal, index, tripId));

  function addDefaultTitle(proposal: BookingProposal): BookingProposal {
    const { transportMode, type } = proposal.form;
    const title =
      resolveTitle(proposal.form) || t(transportMode ? `modes.${transportMode}` : `types.${type}`);
    return { ...proposal, form: { ...proposal.form, title } };
  }

  const addFiles = useAction(async (files: IncomingFile[]) => {
    setIsReading(true);
    try {
      // Without Pro the files may have to be read again after the purchase.
      const sources =
        hasAccess || files.length > LIMITS.importFileCount
          ? files
          : await Promise.all(files.map(retainFile));
      const reading = await readFiles(sources);
      const proposals = await addProposals(store, getProposals(), reading.bookings, tripId);
      setWarnings(reading.warnings);
      setLockedFiles(reading.isLocked ? sources : []);
      form.setValues({ proposals: proposals.map(addDefaultTitle) });
    } finally {
      setIsReading(false);
    }
  }, 'media');

  useEffect(() => {
    if (queuedFiles.length > 0 && !isReading) {
      void addFiles(takeBookingFiles());
    }
  });
  useEffect(() => {
    if (hasAccess && lockedFiles.length > 0) {
      queueBookingFiles(lockedFiles);
      setLockedFiles([]);
    }
  }, [hasAccess, lockedFiles]);

  async function extractText({ text }: BookingValues): Promise<null> {
    assertNoIssues(findMissingFields({ text }, ['text']));
    assertTextLength(text);
    const files = [wrapBytes('', strToU8(text))];
    await (hasAccess ? addFiles(files) : runWithAccess(() => queueBookingFiles(files)));
    return null;
  }

  /** Resolves to the id of the trip to show, or to null when the user cancels. */
  async function saveProposals(choices: ReviewChoices): Promise<string | null> {
    const places = await loadPlaceDirectory();
    for (const proposal of getProposals()) {
      const issues = findCardIssues(
        proposal.form,
        await store.listRecords('stop', proposal.tripId),
        { places },
      );
      if (issues.length > 0) {
        setEditedId(proposal.id);
      }
      assertNoIssues(issues);
    }
    let savedTripId: string | null = null;
    for (const [groupTripId, proposals] of groupByTrip(getProposals())) {
      savedTripId = await saveTripProposals(groupTripId, proposals, choices);
      if (!savedTripId) {
        break;
      }
      form.setValues({
        text: '',
        proposals: getProposals().filter(proposal => proposal.tripId !== groupTripId),
      });
    }
    return savedTripId;
  }

  return {
    form,
    proposals: getProposals(),
    warnings,
    isReading,
    isLocked: lockedFiles.length > 0,
    editedId,
    setEditedId,
    questionSheet,
  };
}
