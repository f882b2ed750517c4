import type { CardType } from '@stopfolio/core/records/cardDeclaration';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../routes/useAppNavigation';

export type AddCardButtonProps = { tripId: string } & ({ date: string } | { type: CardType });

/** Opens the editor with the day or type of the group that it stands beside. */
export function AddCardButton(props: AddCardButtonProps): ReactNode {
  const { t } = useTranslation('cards');
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  return (
    <IconButton
      icon={Plus}
      tone="plain"
      label={
        'date' in props
          ? t('addOnDay', { date: formatDate(props.date, 'short') })
          : t(`addOfType.${props.type}`)
      }
      onPress={() => navigation.navigate('CardEditor', { ...props })}
    />
  );
}
