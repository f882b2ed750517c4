import { PRO_FEATURES } from '@stopfolio/core/pro/proAccess';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipField } from '../../components/ChipField';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { TermsButton } from '../../features/pro/TermsButton';
import { useCapabilities, useIsOffered } from '../../hooks/useCapabilities';
import type { RootRouteParams } from '../../routes/RootRouteParams';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { useServices } from '../../services/useServices';
import { FEATURE_ICONS } from '../../features/pro/featureIcons';
import { FeaturePreview } from '../../features/pro/FeaturePreview';
import { PlanList } from '../../features/pro/PlanList';
import { ProStatusRow } from '../../features/pro/ProStatusRow';
import { PurchaseControls } from '../../features/pro/PurchaseControls';
import { useHasProAccess } from '../../features/pro/useProAccess';

export type PaywallScreenProps = RootRouteParams['Paywall'];

export function PaywallScreen({ feature, example }: PaywallScreenProps): ReactNode {
  const { t } = useTranslation(['pro', 'common']);
  const navigation = useAppNavigation();
  const {
    pro: { billing },
    apiClient,
    adapters,
  } = useServices();
  const includesPro =
    useCapabilities('sync')?.includesPro &&
    apiClient.getServerOrigin() === adapters.device.defaultServerOrigin;
  const hasAccess = useHasProAccess();
  // `feature` comes from the URL, so it may be any text.
  const [chosenFeature, setPreviewedFeature] = useState(feature);
  const hasFlightStatus = useIsOffered('flightStatus');
  const features = PRO_FEATURES.filter(name => name !== 'flightStatus' || hasFlightStatus);
  const previewedFeature = features.find(name => name === chosenFeature) ?? PRO_FEATURES[0];
  const [selectedId, setSelectedId] = useState<string>();
  const canPurchase = billing.hasStore && !hasAccess;
  const {
    data: products = [],
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['billingProducts'],
    queryFn: () => billing.getProducts(),
    enabled: canPurchase,
  });
  const product = products.find(({ id }) => id === selectedId) ?? products[0];

  function closePaywall(): void {
    // The user may have left while the store was answering.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      footer={
        hasAccess ? (
          <PillButton label={t('continue')} onPress={closePaywall} />
        ) : (
          <>
            {canPurchase && !product && !isFetching && (
              <Notice
                tone="warning"
                message={t('plans.unavailable')}
                action={{ label: t('common:tryAgain'), onPress: refetch }}
              />
            )}
            <PurchaseControls product={product} onUnlocked={closePaywall} />
          </>
        )
      }>
      <ScrollContent>
        {hasAccess && (
          <Panel isList>
            <ProStatusRow />
          </Panel>
        )}
        {includesPro && !hasAccess && <Notice tone="accent" message={t('includedByServer')} />}
        <FeaturePreview feature={previewedFeature} showsExpenses={example === 'expenses'} />
        <ChipField
          label={t('featureList')}
          options={features.map(value => ({
            value,
            label: t(`features.${value}.title`),
            icon: FEATURE_ICONS[value],
          }))}
          value={previewedFeature}
          onChange={setPreviewedFeature}
        />
        {canPurchase && product && (
          <PlanList products={products} selectedId={product.id} onSelect={setSelectedId} />
        )}
        <TermsButton />
      </ScrollContent>
    </Screen>
  );
}
