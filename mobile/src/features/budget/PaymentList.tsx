import type { Transfer } from '@stopfolio/core/budget/settlement';
import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import type { SettlementPayment } from '@stopfolio/core/records/recordTypes';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { Section } from '../../components/Section';
import { useFormatters } from '../../hooks/useFormatters';
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter';
import { useDeleteWithUndo } from '../trash/useDeleteWithUndo';

export interface PaymentListProps {
  payments: SettlementPayment[];
  getNames: (transfer: Transfer) => { payer: string; payee: string };
}

export function PaymentList({ payments, getNames }: PaymentListProps): ReactNode {
  const { t } = useTranslation('budget');
  const { formatDate } = useFormatters();
  const formatMoney = useMoneyFormatter();
  const deleteWithUndo = useDeleteWithUndo();
  return (
    <Section title={t('settle.payments')}>
      <Panel isList>
        {payments.map(({ type, id, data }) => (
          <ListRow
            key={id}
            icon={HandCoins}
            title={t('settle.paid', getNames(data))}
            caption={joinCaptionParts(
              formatMoney(data.amount, data.currency),
              formatDate(data.date, 'short'),
            )}
            action={
              <IconButton
                icon={Trash}
                tone="plain"
                label={t('settle.deletePayment', getNames(data))}
                onPress={() => deleteWithUndo({ type, id })}
              />
            }
          />
        ))}
      </Panel>
    </Section>
  );
}
