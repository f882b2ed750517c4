import { CARD_TYPES } from '@stopfolio/core/records/cardDeclaration';
import { createCardForm, readFormSchedule } from '@stopfolio/core/cards/cardForm';
import type { CardData } from '@stopfolio/core/cards/cardTimes';
import { calendarDateSchema } from '@stopfolio/core/records/fieldSchemas';
import type { Card, Stop, Trip } from '@stopfolio/core/records/recordTypes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorScreen } from '../../components/EditorScreen';
import { RecordPlaceholder } from '../../components/RecordPlaceholder';
import { showSnackbar } from '../../hooks/useSnackbarStore';
import { useEditorForm } from '../../hooks/useEditorForm';
import { usePlaceDirectory } from '../../hooks/usePlaceDirectory';
import { useOpenedRecord } from '../../hooks/useStoreQuery';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { FlightStatusPanel } from '../../features/flights/FlightStatusPanel';
import { AttachmentsField } from '../../features/capture/AttachmentsField';
import { useStops } from '../../features/stops/useStops';
import { CardFields } from '../../features/cards/editor/CardFields';
import { TripCardsProvider } from '../../features/cards/editor/TripCardsProvider';
import { useSubmitCards } from '../../features/cards/editor/useSubmitCards';
import type { RootRouteParams } from '../../routes/RootRouteParams';

export type CardEditorScreenProps = RootRouteParams['CardEditor'];

export function CardEditorScreen({
  tripId,
  cardId,
  sourceCardId,
  type,
  date,
  endDate,
}: CardEditorScreenProps): ReactNode {
  const trip = useOpenedRecord('trip', tripId);
  const stops = useStops(tripId);
  const templateId = cardId ?? sourceCardId;
  const template = useOpenedRecord('card', templateId);
  const places = usePlaceDirectory();
  if (!trip || !stops || !places || (templateId && !template)) {
    return (
      <RecordPlaceholder isMissing={trip === null || (Boolean(templateId) && template === null)} />
    );
  }
  const initialData = template?.data ?? {
    type: CARD_TYPES.find(cardType => cardType === type),
    dayDate: calendarDateSchema.safeParse(date).data,
    endAt: calendarDateSchema.safeParse(endDate).data,
  };
  return (
    <CardEditor
      trip={trip}
      stops={stops}
      card={(cardId && template) || null}
      sourceCardId={sourceCardId}
      initialData={cardId ? initialData : { ...initialData, cancelled: false }}
    />
  );
}

interface CardEditorProps {
  trip: Trip;
  stops: Stop[];
  card: Card | null;
  sourceCardId: string | undefined;
  initialData: Partial<CardData>;
}

function CardEditor({ trip, stops, card, sourceCardId, initialData }: CardEditorProps): ReactNode {
  const { t } = useTranslation('cards');
  const navigation = useAppNavigation();
  const { questionSheet, submitCards } = useSubmitCards();
  const [initialValues] = useState(() => createCardForm(initialData, stops));
  const form = useEditorForm({
    draftKey: card ? `card:${card.id}` : `card:new:${sourceCardId ?? trip.id}`,
    initialValues,
    base: card,
    errorNamespace: 'cards',
    save: (values, base) => submitCards(trip, [{ form: values, base, sourceCardId }]),
    onSaved: ([savedCard]) => {
      navigation.goBack();
      if (savedCard && !card) {
        showSnackbar({
          text: t('editor.added'),
          action: {
            label: t('editor.open'),
            onPress: () => navigation.navigate('CardDetail', { cardId: savedCard.id }),
          },
        });
      }
    },
  });
  return (
    <EditorScreen
      title={t(card ? 'editor.editTitle' : 'editor.newTitle')}
      subtitle={trip.data.name}
      form={form}>
      <TripCardsProvider tripId={trip.id} editedCard={card}>
        <CardFields
          range={trip.data}
          stops={stops}
          values={form.values}
          onChange={form.setValues}
          getError={field => form.bindField(field).error}
        />
      </TripCardsProvider>
      <AttachmentsField
        value={form.values.attachments}
        onChange={attachments => form.setValues({ attachments })}
      />
      {form.values.type === 'flight' && !form.values.cancelled && (
        <FlightStatusPanel flight={{ ...form.values, ...readFormSchedule(form.values) }} />
      )}
      {questionSheet}
    </EditorScreen>
  );
}
