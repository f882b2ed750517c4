import type { BillingProduct } from '@stopfolio/core/foundation/adapters/Billing';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import { Section } from '../../components/Section';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { usePriceFormatter } from './usePriceFormatter';

export interface PlanListProps {
  products: BillingProduct[];
  selectedId: string;
  onSelect: (productId: string) => void;
}

export function PlanList({ products, selectedId, onSelect }: PlanListProps): ReactNode {
  const { t } = useTranslation('pro');
  const navigation = useAppNavigation();
  const formatPrice = usePriceFormatter();
  return (
    <Section title={t('plans.title')}>
      <Panel isList role="radiogroup" aria-label={t('plans.title')}>
        {products.map(product => (
          <ListRow
            key={product.id}
            role="radio"
            aria-checked={product.id === selectedId}
            title={product.title}
            caption={formatPrice(product)}
            trailing={<Icon size="icon" glyph={product.id === selectedId ? CircleCheck : Circle} />}
            onPress={() => onSelect(product.id)}
          />
        ))}
      </Panel>
      <AppText variant="label">{t('plans.termsTitle')}</AppText>
      <AppText variant="help">{t('plans.terms')}</AppText>
      <PillButton
        variant="text"
        label={t('privacy')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </Section>
  );
}
