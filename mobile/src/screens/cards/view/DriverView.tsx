import type { Card } from '@stopfolio/core/records/recordTypes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { FullScreenModal } from '../../../components/FullScreenModal';
import { Panel } from '../../../components/Panel';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { spacing } from '../../../theme/tokens';
import { CardMap } from '../../maps/CardMap';
import { joinFacts } from '../useCardFormatters';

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
        <ScrollContent>
          <Panel style={styles.panel}>
            <AppText variant="display">{localName || title}</AppText>
            {localAddress || address ? (
              <AppText variant="keyFigure">{localAddress || address}</AppText>
            ) : null}
            {phone ? (
              <AppText variant="keyFigure" color="accentText">
                {phone}
              </AppText>
            ) : null}
            {localName || localAddress ? (
              <AppText color="textSecondary">
                {joinFacts(localName && title, localAddress && address)}
              </AppText>
            ) : null}
          </Panel>
          <CardMap card={card} isReadOnly />
        </ScrollContent>
      </Screen>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, padding: spacing.xl },
});
