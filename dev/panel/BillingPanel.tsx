import { ChipField } from '@stopfolio/mobile/src/components/ChipField';
import { PillButton } from '@stopfolio/mobile/src/components/PillButton';
import { Row } from '@stopfolio/mobile/src/components/Row';
import { Section } from '@stopfolio/mobile/src/components/Section';
import { StatusBadge } from '@stopfolio/mobile/src/components/StatusBadge';
import { showSnackbar } from '../../mobile/src/hooks/useSnackbarStore';
import { useHasProAccess } from '@stopfolio/mobile/src/features/pro/useProAccess';
import { useServices } from '@stopfolio/mobile/src/services/useServices';
import { useState, type ReactNode } from 'react';
import { STORE_BEHAVIORS, type FakeBilling } from '../fakes/FakeBilling';

export function BillingPanel(): ReactNode {
  const { pro } = useServices();
  const billing = pro.billing as FakeBilling;
  const hasAccess = useHasProAccess();
  const [behavior, setBehavior] = useState(billing.behavior);

  async function toggleSubscription(): Promise<void> {
    await (hasAccess ? billing.expireSubscription() : billing.grantSubscription());
    await pro.entitlementStore.checkEntitlement();
  }

  async function subscribeOnOtherDevice(): Promise<void> {
    await billing.grantSubscription();
    showSnackbar({ text: 'The store has a subscription to restore.' });
  }

  return (
    <Section
      title="Fake store"
      note="“Grant Pro” unlocks the receipt scanner and the other Pro features. Buying on the paywall works too, and charges nothing."
      trailing={<StatusBadge tone="accent" label={hasAccess ? 'Pro' : 'Free'} />}>
      <Row wraps>
        <PillButton
          variant="tinted"
          label={hasAccess ? 'Lapse Pro' : 'Grant Pro'}
          onPress={toggleSubscription}
        />
        <PillButton
          variant="outlined"
          label="Buy on another phone"
          onPress={subscribeOnOtherDevice}
        />
      </Row>
      <ChipField
        label="Answer to a purchase"
        options={STORE_BEHAVIORS.map(value => ({ value, label: value }))}
        value={behavior}
        onChange={value => {
          billing.behavior = value;
          setBehavior(value);
        }}
      />
    </Section>
  );
}
