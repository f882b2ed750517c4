import type { BillingProduct } from '@stopfolio/core/pro/Billing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../services/useServices';
import { usePriceFormatter } from './usePriceFormatter';
import { usePurchase } from './usePurchase';

export interface PurchaseControlsProps {
  /** Undefined in a browser, and while the store has not named a price. */
  product: BillingProduct | undefined;
  onUnlocked: () => void;
}

export function PurchaseControls({ product, onUnlocked }: PurchaseControlsProps): ReactNode {
  const { t } = useTranslation('pro');
  const navigation = useAppNavigation();
  const { hasStore } = useServices().pro.billing;
  const formatPrice = usePriceFormatter();
  const { activeAction, problem, purchaseProduct, restorePurchases } = usePurchase(onUnlocked);
  const signInAction = { label: t('signIn'), onPress: () => navigation.navigate('Account') };
  return (
    <>
      {problem && (
        <Notice
          tone={problem.endsWith('Failed') ? 'danger' : 'warning'}
          message={t(`outcomes.${problem}`)}
          action={problem === 'signInRequired' ? signInAction : undefined}
        />
      )}
      {(product || !hasStore) && (
        <AppText variant="help" align="center">
          {t(hasStore ? 'plans.renewal' : 'buyOnPhone')}
        </AppText>
      )}
      {product && (
        <PillButton
          label={t('plans.buy', { price: formatPrice(product) })}
          isBusy={activeAction === 'purchase'}
          disabled={activeAction !== null}
          onPress={() => purchaseProduct(product.id)}
        />
      )}
      <PillButton
        variant={hasStore ? 'text' : 'filled'}
        label={t('restore')}
        isBusy={activeAction === 'restore'}
        disabled={activeAction !== null}
        onPress={restorePurchases}
      />
    </>
  );
}
