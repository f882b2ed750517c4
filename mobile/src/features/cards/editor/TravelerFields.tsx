import { addTraveler } from '@stopfolio/core/cards/bookingForm';
import { isImageAttachment, type Attachment } from '@stopfolio/core/records/attachment';
import type { CardTraveler } from '@stopfolio/core/records/cardTraveler';
import { isPlaceBooking } from '@stopfolio/core/tickets/listTickets';
import QrCode from 'lucide-react-native/icons/qr-code';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/Column';
import { FieldRow } from '../../../components/FieldRow';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { PillButton } from '../../../components/PillButton';
import { SelectField } from '../../../components/SelectField';
import { TextField } from '../../../components/TextField';
import type { CardFormProps } from './CardFormProps';

/** The people on a booking, each with a seat and one of the card's files as their ticket. */
export function TravelerFields({ values, onChange, getError }: CardFormProps): ReactNode {
  const { t } = useTranslation('cards');
  const { travelers } = values;
  const error = getError('travelers');
  return (
    <>
      {travelers.map((traveler, index) => (
        <TravelerRow
          key={traveler.id}
          traveler={traveler}
          number={index + 1}
          hasSeat={!isPlaceBooking(values) || traveler.seat !== ''}
          attachments={values.attachments}
          onChange={patch =>
            onChange({
              travelers: travelers.map(other =>
                other === traveler ? { ...other, ...patch } : other,
              ),
            })
          }
          onRemove={() => onChange({ travelers: travelers.filter(other => other !== traveler) })}
        />
      ))}
      {error ? <Notice tone="danger" message={error} /> : null}
      <PillButton
        variant="text"
        icon={UserRoundPlus}
        label={t('editor.travelers.add')}
        onPress={() => onChange(addTraveler(values))}
      />
    </>
  );
}

interface TravelerRowProps {
  traveler: CardTraveler;
  number: number;
  hasSeat: boolean;
  attachments: Attachment[];
  onChange: (patch: Partial<CardTraveler>) => void;
  onRemove: () => void;
}

function TravelerRow({
  traveler,
  number,
  hasSeat,
  attachments,
  onChange,
  onRemove,
}: TravelerRowProps): ReactNode {
  const { t } = useTranslation(['cards', 'media']);
  const images = attachments.filter(isImageAttachment);
  const getFileLabel = (attachment: Attachment): string =>
    attachment.name ||
    (isImageAttachment(attachment)
      ? t('media:attachment.photo', { number: images.indexOf(attachment) + 1 })
      : t('media:attachment.pdf'));
  return (
    <Column gap="sm">
      <TextField
        autoCorrect={false}
        autoCapitalize="words"
        label={t('editor.travelers.name', { number })}
        value={traveler.name}
        onChange={name => onChange({ name })}
        trailing={
          <IconButton
            icon={Trash}
            tone="plain"
            label={t('editor.travelers.remove', { number })}
            onPress={onRemove}
          />
        }
      />
      {(hasSeat || attachments.length > 0) && (
        <FieldRow>
          {hasSeat && (
            <TextField
              isCode
              autoCapitalize="characters"
              label={t('editor.travelers.seat', { number })}
              value={traveler.seat}
              onChange={seat => onChange({ seat })}
            />
          )}
          {attachments.length > 0 && (
            <SelectField
              label={t('editor.travelers.ticket', { number })}
              options={attachments.map(attachment => ({
                value: attachment.mediaId,
                label: getFileLabel(attachment),
              }))}
              value={traveler.ticketId}
              // A barcode belongs to the file that it was read from.
              onChange={ticketId =>
                onChange(
                  traveler.ticketId && traveler.ticketId !== ticketId
                    ? { ticketId, barcode: null }
                    : { ticketId },
                )
              }
              onClear={() => onChange({ ticketId: null })}
            />
          )}
        </FieldRow>
      )}
      {traveler.barcode && (
        <ListRow
          icon={QrCode}
          tone="neutral"
          title={t('editor.travelers.barcode')}
          action={
            <IconButton
              icon={X}
              tone="plain"
              label={t('editor.travelers.removeBarcode', { number })}
              onPress={() => onChange({ barcode: null })}
            />
          }
        />
      )}
    </Column>
  );
}
