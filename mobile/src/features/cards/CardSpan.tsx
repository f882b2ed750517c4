import { LOCATION_FIELDS } from '@stopfolio/core/cards/cardFields';
import {
  getDayOffset,
  getDurationMinutes,
  getLocalEndpoint,
  hasRoute,
  isJourney,
  listEndsWithoutZone,
  type CardData,
  type CardEndpoint,
  type ZoneNames,
} from '@stopfolio/core/cards/cardTimes';
import { getTimeZoneCity } from '@stopfolio/core/foundation/regions/regions';
import { getTimePart } from '@stopfolio/core/foundation/time/localDateTimes';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { FittedText } from '../../components/FittedText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { ColorName } from '../../theme/palettes';
import { sizes, spacing, type TextVariant } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { getCardIcon } from '../records/cardIcons';
import { useValueColor } from '../records/UncertainFieldsContext';
import { useCardFormatters } from './useCardFormatters';
import { useIsCompact } from './useIsCompact';

export interface CardSpanProps {
  card: CardData & ZoneNames;
  /** Larger type, with the time zones of a route. */
  isDetailed?: boolean;
}

/** Whether the card is drawn with its two ends side by side. */
export function hasSpan(card: CardData): boolean {
  return hasRoute(card)
    ? Boolean(
        card.origin || card.originCode || card.destination || card.destinationCode || card.endAt,
      )
    : card.type === 'hotel' && Boolean(card.endAt);
}

/** A route as on a boarding pass, or a stay as check-in, nights and check-out. */
export function CardSpan({ card, isDetailed }: CardSpanProps): ReactNode {
  const { t } = useTranslation('cards');
  const { colors } = useTheme();
  const { formatDuration } = useCardFormatters();
  const hasLargeText = useHasLargeText();
  const isStay = card.type === 'hotel';
  const Endpoint = isStay ? StayEndpoint : RouteEndpoint;
  const length = isStay ? getDayOffset(card) : isJourney(card) && getDurationMinutes(card);
  const lineStyle = [styles.line, { backgroundColor: colors.borderStrong }];
  const connector = (
    <Column gap="xxs" style={!hasLargeText && styles.middle}>
      <Row gap="xs">
        <View style={lineStyle} />
        <Icon glyph={isStay ? Moon : getCardIcon(card)} color="textSecondary" size="iconSmall" />
        <View style={lineStyle} />
      </Row>
      {length && length > 0 ? (
        <AppText variant="caption" align="center">
          {isStay ? t('nights', { count: length }) : formatDuration(length)}
        </AppText>
      ) : null}
    </Column>
  );
  return (
    <Column gap="xs">
      <Row align="flex-start">
        <Endpoint card={card} endpoint="start" align="left" isDetailed={isDetailed} />
        {!hasLargeText && connector}
        <Endpoint card={card} endpoint="end" align="right" isDetailed={isDetailed} />
      </Row>
      {hasLargeText && connector}
    </Column>
  );
}

interface EndpointProps extends CardSpanProps {
  endpoint: CardEndpoint;
  align: 'left' | 'right';
}

function StayEndpoint({ card, endpoint, align, isDetailed }: EndpointProps): ReactNode {
  const { formatDate, formatTime } = useFormatters();
  const { getEndpointLabel } = useCardFormatters();
  const getColor = useValueColor();
  const localDateTime = getLocalEndpoint(card, endpoint);
  const time = getTimePart(localDateTime);
  return (
    <TextStack
      align={align}
      lines={[
        ['help', getEndpointLabel(card, endpoint)],
        [
          isDetailed ? 'title' : 'heading',
          localDateTime && formatDate(localDateTime, 'short'),
          getColor(`${endpoint}Date`),
        ],
        [
          'caption',
          localDateTime &&
            `${formatDate(localDateTime, 'weekdayOnly')} ${time ? formatTime(time) : ''}`.trim(),
          getColor(`${endpoint}Time`),
        ],
      ]}
    />
  );
}

function RouteEndpoint({ card, endpoint, align, isDetailed }: EndpointProps): ReactNode {
  const { t } = useTranslation('cards');
  const { formatDate, formatTime } = useFormatters();
  const { getEndpointLabel, formatDayOffset } = useCardFormatters();
  const isCompact = useIsCompact();
  const getColor = useValueColor();
  const placeColor = getColor(LOCATION_FIELDS[endpoint], `${LOCATION_FIELDS[endpoint]}Code`);
  const name = card[LOCATION_FIELDS[endpoint]];
  const code = card[`${LOCATION_FIELDS[endpoint]}Code`];
  const localDateTime = getLocalEndpoint(card, endpoint);
  const time = getTimePart(localDateTime);
  const isZoneMissing = isDetailed && listEndsWithoutZone(card).includes(endpoint);
  const timeZone =
    isDetailed && time && card.startTimeZone !== card.endTimeZone && card[`${endpoint}TimeZone`];
  return (
    <TextStack
      align={align}
      lines={[
        [isDetailed && !isCompact ? 'display' : 'keyFigure', code, placeColor],
        ['help', code ? name !== code && name : getEndpointLabel(card, endpoint)],
        [code ? 'code' : 'heading', time && formatTime(time), getColor(`${endpoint}Time`)],
        ['label', !code && name, placeColor],
        [
          'caption',
          localDateTime && formatDate(localDateTime, 'weekday'),
          getColor(`${endpoint}Date`),
        ],
        ['badge', endpoint === 'end' && isJourney(card) && formatDayOffset(card), 'warningText'],
        [
          'help',
          timeZone &&
            t('zoneTime', { city: card[`${endpoint}ZoneName`] ?? getTimeZoneCity(timeZone) }),
        ],
        ['help', isZoneMissing && t('zoneUnknown'), 'warningText'],
      ]}
    />
  );
}

interface TextStackProps {
  align: 'left' | 'right';
  /** Lines without text are skipped. */
  lines: [variant: TextVariant, text: string | false | null | undefined, color?: ColorName][];
}

function TextStack({ align, lines }: TextStackProps): ReactNode {
  return (
    <Column fills gap="xxs">
      {lines.map(([variant, text, color], index) => {
        const LineText = NAME_VARIANTS.includes(variant) ? FittedText : AppText;
        return text ? (
          <LineText
            key={index}
            variant={variant}
            color={color}
            align={align}
            maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}>
            {text}
          </LineText>
        ) : null;
      })}
    </Column>
  );
}

/** The lines that can hold a place's name, whose words can be long. */
const NAME_VARIANTS: TextVariant[] = ['help', 'label'];

/** An airport code is already large, and must not wrap. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1,
  keyFigure: 1.2,
  title: 1.4,
};

const styles = StyleSheet.create({
  middle: { flex: 0.85, paddingTop: spacing.md },
  line: { flex: 1, height: sizes.hairline },
});
