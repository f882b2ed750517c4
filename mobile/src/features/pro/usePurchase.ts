import { hasProAccess } from '@stopfolio/core/pro/proAccess';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showSnackbar } from '../../hooks/useSnackbarStore';
import { useServices } from '../../services/useServices';

/** How a purchase or a restore ended without unlocking Pro. */
export type PurchaseProblem = 'pending' | 'purchaseFailed' | 'nothingToRestore' | 'restoreFailed';

type Outcome = PurchaseProblem | 'purchased' | 'restored' | 'cancelled';

export interface Purchase {
  activeAction: 'purchase' | 'restore' | null;
  problem: PurchaseProblem | null;
  purchaseProduct: (productId: string) => void;
  restorePurchases: () => void;
}

export function usePurchase(onUnlocked: () => void): Purchase {
  const { t } = useTranslation('pro');
  const { pro, adapters } = useServices();
  const [activeAction, setActiveAction] = useState<Purchase['activeAction']>(null);
  const [problem, setProblem] = useState<PurchaseProblem | null>(null);

  async function runAction(
    action: 'purchase' | 'restore',
    getOutcome: () => Promise<Outcome>,
  ): Promise<void> {
    setActiveAction(action);
    setProblem(null);
    const outcome = await getOutcome().catch((): Outcome => `${action}Failed`);
    setActiveAction(null);
    if (outcome === 'purchased' || outcome === 'restored') {
      showSnackbar({ text: t(`outcomes.${outcome}`) });
      onUnlocked();
    } else if (outcome !== 'cancelled') {
      setProblem(outcome);
    }
  }

  async function restoreEntitlement(): Promise<Outcome> {
    const entitlement = await pro.entitlementStore.restorePurchases();
    return hasProAccess(entitlement, adapters.clock.getTimeMs()) ? 'restored' : 'nothingToRestore';
  }

  return {
    activeAction,
    problem,
    purchaseProduct: productId =>
      runAction('purchase', () => pro.entitlementStore.purchaseProduct(productId)),
    restorePurchases: () => runAction('restore', restoreEntitlement),
  };
}
