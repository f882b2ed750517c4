import Check from 'lucide-react-native/icons/check';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Polygon, Polyline, Text } from 'react-native-svg';
import { Row } from '../../components/Row';
import { StatusBadge } from '../../components/StatusBadge';
import { sizes, spacing, typography } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

// A schematic Iberia, in the units of the view box.
const VIEW_BOX = '0 0 300 170';
const COASTLINE =
  '62,22 84,6 128,11 176,14 208,26 246,33 247,44 212,62 196,90 204,104 188,128 170,143 138,145 120,160 106,140 68,139 70,112 58,103 70,58';
const STOPS = [
  { name: 'first', x: 65, y: 104, labelX: 31, labelY: 109 },
  { name: 'second', x: 73, y: 57, labelX: 43, labelY: 61 },
  { name: 'third', x: 146, y: 72, labelX: 146, labelY: 94 },
  { name: 'fourth', x: 230, y: 51, labelX: 256, labelY: 76 },
] as const;

export function RouteIllustration(): ReactNode {
  const { t } = useTranslation('pro', { keyPrefix: 'previews.route' });
  const { colors } = useTheme();
  return (
    <>
      <Svg viewBox={VIEW_BOX} width="100%" height={sizes.cover + spacing.xl} strokeLinejoin="round">
        <Polygon points={COASTLINE} fill={colors.panel} stroke={colors.panel} strokeWidth={8} />
        <Polyline
          points={STOPS.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.accent}
          strokeWidth={3}
        />
        {STOPS.map(({ name, x, y, labelX, labelY }) => (
          <Fragment key={name}>
            <Circle
              cx={x}
              cy={y}
              r={6}
              fill={colors.panel}
              stroke={colors.accent}
              strokeWidth={3}
            />
            <Text
              {...typography.label}
              x={labelX}
              y={labelY}
              textAnchor="middle"
              fill={colors.textPrimary}>
              {t(name)}
            </Text>
          </Fragment>
        ))}
      </Svg>
      <Row justify="center">
        <StatusBadge tone="raised" icon={Check} label={t('saved')} />
      </Row>
    </>
  );
}
