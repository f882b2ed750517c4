import type { BillingProduct } from '@stopfolio/core/foundation/adapters/Billing';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { useServices } from '../../services/useServices';
import { SignInSheet } from '../account/SignInSheet';
import { useAccountState } from '../account/useAccount';
import { usePriceFormatter } from './usePriceFormatter';
import { usePurchase } from './usePurchase';

export interface PurchaseControlsProps {
  /** Undefined in a browser, and while the store has not named a price. */
  product: BillingProduct | undefined;
  onUnlocked: () => void;
}

export function PurchaseControls({ product, onUnlocked }: PurchaseControlsProps): ReactNode {
  const { t } = useTranslation('pro');
  const accountStatus = useAccountState().status;
  const { hasStore } = useServices().pro.billing;
  const formatPrice = usePriceFormatter();
  const { activeAction, problem, purchaseProduct, restorePurchases } = usePurchase(onUnlocked);
  const [isSigningIn, setIsSigningIn] = useState(false);
  const canRestore = hasStore || accountStatus === 'signedIn';
  return (
    <>
      {problem && (
        <Notice
          tone={problem.endsWith('Failed') ? 'danger' : 'warning'}
          message={t(`outcomes.${problem}`)}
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
        onPress={canRestore ? restorePurchases : () => setIsSigningIn(true)}
      />
      {isSigningIn && <SignInSheet onClose={() => setIsSigningIn(false)} />}
    </>
  );
}
