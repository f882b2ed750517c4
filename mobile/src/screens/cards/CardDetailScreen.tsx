import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordPlaceholder } from '../../components/RecordPlaceholder';
import { Screen } from '../../components/Screen';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { useIsCompact } from '../../features/cards/useIsCompact';
import { useResolvedCard } from '../../features/cards/useItinerary';
import { CardMenu } from '../../features/cards/view/CardMenu';
import { CardView } from '../../features/cards/view/CardView';

export interface CardDetailScreenProps {
  cardId: string;
}

export function CardDetailScreen({ cardId }: CardDetailScreenProps): ReactNode {
  const { t } = useTranslation(['cards', 'common']);
  const isCompact = useIsCompact();
  const navigation = useAppNavigation();
  const card = useResolvedCard(cardId);
  if (!card) {
    return <RecordPlaceholder isMissing={card === null} />;
  }
  return (
    <Screen
      title={t(isCompact ? 'common:recordTypes.card' : `types.${card.data.type}`)}
      actions={<CardMenu card={card} onRemoved={navigation.goBack} />}>
      <CardView card={card} />
    </Screen>
  );
}
