import { parseOptionalAmountField } from '@stopfolio/core/budget/parseAmountField';
import { getQuotedPair, parseQuoteInput } from '@stopfolio/core/rates/rateQuotes';
import { findRate } from '@stopfolio/core/rates/rateTable';
import { chooseForeignCurrency, listTripCurrencies } from '@stopfolio/core/rates/tripCurrencies';
import { convertAmount, listCommonAmounts } from '@stopfolio/core/utilities/currencyConverter';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/AmountField';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { CurrencyField } from '../../components/CurrencyField';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { useLookupBlocker } from '../../features/maps/useLookupBlocker';
import { useIsOffered } from '../../hooks/useCapabilities';
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useCurrentTime';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { useLocalValue } from '../../hooks/useStoreQuery';
import { useServices } from '../../services/useServices';
import { typography } from '../../theme/tokens';
import { useRateFormatter } from '../../features/rates/useRateFormatter';
import { useRateCache, useRateDateText, useRateRefresh } from '../../features/rates/useRates';
import {
  createUtilityScreen,
  type UtilityProps,
} from '../../features/utilities/createUtilityScreen';

export const ConverterScreen = createUtilityScreen(Converter);

function Converter({ trip, stops }: UtilityProps): ReactNode {
  const { t } = useTranslation('utilities');
  const formatMoney = useMoneyFormatter();
  const formatRate = useRateFormatter();
  const { describeIssue } = useErrorMessages('budget');
  const cache = useRateCache();
  const isOffered = useIsOffered('rates');
  const isBlocked = useLookupBlocker('rates') === 'blocked';
  const { store } = useServices();
  const refresh = useRateRefresh();
  const refreshRates = useAction(() => refresh.mutateAsync(), 'utilities');
  const [amountText, setAmountText] = useState('');
  const [fromCurrency, setFromCurrency] = useState(chooseForeignCurrency(trip, stops, useToday()));
  const [toCurrency, setToCurrency] = useState(trip.data.homeCurrency);
  const suggestedCodes = listTripCurrencies(trip, stops);
  const rateDateText = useRateDateText(cache?.table, [fromCurrency, toCurrency]);
  const pair = getQuotedPair(fromCurrency, toCurrency);
  const quoteKey = `rates.typed/${pair.baseCurrency}/${pair.quoteCurrency}`;
  const storedQuote = useLocalValue<string>(quoteKey);
  const [typedQuotes, setTypedQuotes] = useState<Record<string, string>>({});
  const quote = typedQuotes[quoteKey] ?? storedQuote ?? '';
  const changeQuote = useAction((text: string) => {
    setTypedQuotes({ ...typedQuotes, [quoteKey]: text });
    return store.setLocalValue(quoteKey, text);
  });
  const tableRate = cache ? findRate(cache.table, fromCurrency, toCurrency) : null;
  const rate = tableRate ?? parseQuoteInput(quote, fromCurrency, toCurrency);
  const { amount, issues } = parseOptionalAmountField('amount', amountText, fromCurrency);

  function swapCurrencies(): void {
    setFromCurrency(toCurrency);
    setToCurrency(fromCurrency);
  }

  return (
    <Screen title={t('converter.shortTitle')} subtitle={cache ? rateDateText : undefined}>
      <ScrollContent>
        {cache === null && (
          <Notice
            tone="warning"
            message={t(
              isBlocked
                ? 'errors.blocked'
                : isOffered
                  ? 'converter.noTable'
                  : 'errors.provider_not_configured',
            )}
            action={
              isOffered && !isBlocked
                ? { label: t('converter.download'), onPress: refreshRates }
                : undefined
            }
          />
        )}
        <Panel>
          <Row align="flex-end">
            <Column fills>
              <CurrencyField
                label={t('converter.from')}
                suggestedCodes={suggestedCodes}
                value={fromCurrency}
                onChange={currency =>
                  currency === toCurrency ? swapCurrencies() : setFromCurrency(currency)
                }
              />
            </Column>
            <IconButton
              icon={ArrowRightLeft}
              tone="accent"
              label={t('converter.swap')}
              onPress={swapCurrencies}
            />
            <Column fills>
              <CurrencyField
                label={t('converter.to')}
                suggestedCodes={suggestedCodes}
                value={toCurrency}
                onChange={currency =>
                  currency === fromCurrency ? swapCurrencies() : setToCurrency(currency)
                }
              />
            </Column>
          </Row>
          {cache !== undefined && tableRate === null && (
            <AmountField
              label={t('converter.rate', { ...pair })}
              help={t('converter.rateHelp')}
              value={quote}
              error={quote.trim() && !rate ? t('converter.rateInvalid') : undefined}
              onChange={changeQuote}
            />
          )}
          <AmountField
            label={t('converter.amount')}
            placeholder="0"
            readOnly={cache === null && rate === null}
            value={amountText}
            error={issues.map(describeIssue)[0]}
            onChange={setAmountText}
            style={typography.keyCode}
          />
          {rate !== null && (
            <Column gap="xxs" aria-live="polite">
              {amount ? (
                <>
                  <AppText variant="label" color="textSecondary">
                    {t('converter.result', { amount: formatMoney(amount, fromCurrency) })}
                  </AppText>
                  <AppText
                    variant="keyCode"
                    color="accentText"
                    selectable
                    testID="converted-amount">
                    {formatMoney(convertAmount(amount, rate, toCurrency), toCurrency)}
                  </AppText>
                </>
              ) : null}
              <AppText variant="caption">{formatRate(rate, fromCurrency, toCurrency)}</AppText>
            </Column>
          )}
          {cache && rate === null && (
            <Notice tone="warning" message={t('converter.noRate', { fromCurrency, toCurrency })} />
          )}
        </Panel>
        {rate !== null && (
          <Section title={t('converter.commonAmounts')}>
            <Panel>
              {listCommonAmounts(fromCurrency).map(commonAmount => (
                <Row key={commonAmount} justify="space-between">
                  <AppText variant="code" color="textSecondary">
                    {formatMoney(commonAmount, fromCurrency)}
                  </AppText>
                  <AppText variant="code">
                    {formatMoney(convertAmount(commonAmount, rate, toCurrency), toCurrency)}
                  </AppText>
                </Row>
              ))}
            </Panel>
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}
