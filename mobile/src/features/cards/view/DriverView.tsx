import type { CardData } from '@stopfolio/core/cards/cardTimes';
import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import { loadPhrases } from '@stopfolio/core/phrasebook/loadPhrases';
import { chooseLanguage } from '@stopfolio/core/phrasebook/phrasebookLanguages';
import type { Card } from '@stopfolio/core/records/recordTypes';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { FittedText } from '../../../components/FittedText';
import { FullScreenModal } from '../../../components/FullScreenModal';
import { Panel } from '../../../components/Panel';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { useToday } from '../../../hooks/useCurrentTime';
import { spacing } from '../../../theme/tokens';
import { CardMap } from '../../maps/CardMap';
import { useStops } from '../../stops/useStops';

export interface DriverViewProps {
  card: Card;
  onClose: () => void;
}

/** The destination in type that can be read from the front seat, local script first. */
export function DriverView({ card, onClose }: DriverViewProps): ReactNode {
  const { t } = useTranslation('cards');
  const { title, address, localName, localAddress, phone } = card.data;
  return (
    <FullScreenModal label={t('view.showToDriver')} onClose={onClose}>
      <Screen width="wide" title={t('view.showToDriver')} onClose={onClose}>
        <ScrollContent tabIndex={0}>
          <Panel style={styles.panel}>
            <DriverRequest card={card.data} />
            <FittedText variant="display">{localName || title}</FittedText>
            {localAddress || address ? (
              <FittedText variant="keyFigure">{localAddress || address}</FittedText>
            ) : null}
            {phone ? (
              <AppText variant="keyFigure" color="accentText">
                {phone}
              </AppText>
            ) : null}
            {localName || localAddress ? (
              <AppText color="textSecondary">
                {joinCaptionParts(localName && title, localAddress && address)}
              </AppText>
            ) : null}
          </Panel>
          <CardMap card={card} isReadOnly />
        </ScrollContent>
      </Screen>
    </FullScreenModal>
  );
}

/** "To this address, please" in the language of the card's stop. */
function DriverRequest({ card }: { card: CardData }): ReactNode {
  const today = useToday();
  const stops = useStops(card.tripId);
  const cardStop = stops?.find(stop => stop.id === card.stopId);
  const language = chooseLanguage(cardStop ? [cardStop] : (stops ?? []), today);
  const { data: phrases } = useQuery({
    queryKey: ['phrases', language],
    queryFn: () => loadPhrases(language),
    staleTime: Infinity,
    enabled: stops !== undefined,
  });
  return (
    <AppText variant="heading" color="textSecondary">
      {phrases?.find(phrase => phrase.id === 'to_address')?.text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, padding: spacing.xl },
});
