import Maximize from 'lucide-react-native/icons/maximize-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { FullScreenModal } from '../../components/FullScreenModal';
import { IconButton } from '../../components/IconButton';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useIsWide } from '../../hooks/useIsWide';
import { MarkedReceipt, type MarkedReceiptProps } from './MarkedReceipt';

/** Shares of the window's height. On a phone, the amount must show below the picture. */
const HEIGHT_SHARES = { narrow: 0.3, wide: 0.68 };

export function ReceiptPane({ image, marks, onPickAmount }: MarkedReceiptProps): ReactNode {
  const { t } = useTranslation('receipts');
  const [isEnlarged, setIsEnlarged] = useState(false);
  const maxHeight = useWindowDimensions().height * HEIGHT_SHARES[useIsWide() ? 'wide' : 'narrow'];
  const hint = marks.some(mark => mark.amount) ? t('review.pickHint') : undefined;
  const closeModal = (): void => setIsEnlarged(false);
  return (
    <Panel
      isList
      image={
        <MarkedReceipt
          image={image}
          marks={marks}
          onPickAmount={onPickAmount}
          maxHeight={maxHeight}
        />
      }>
      <Row gap="sm">
        <Column fills>
          <AppText variant="help">{hint ?? t('review.imageLabel')}</AppText>
        </Column>
        <IconButton
          icon={Maximize}
          label={t('review.enlarge')}
          onPress={() => setIsEnlarged(true)}
        />
      </Row>
      {isEnlarged && (
        <FullScreenModal label={t('receipt')} onClose={closeModal}>
          <Screen title={t('receipt')} subtitle={hint} onClose={closeModal}>
            <MarkedReceipt
              image={image}
              marks={marks}
              onPickAmount={amount => {
                onPickAmount?.(amount);
                closeModal();
              }}
            />
          </Screen>
        </FullScreenModal>
      )}
    </Panel>
  );
}
