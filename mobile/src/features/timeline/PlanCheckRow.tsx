import { countDaysBetween } from '@stopfolio/core/foundation/time/calendarDates';
import { setCheckDismissed } from '@stopfolio/core/timeline/checks/checkPlan';
import type { PlanCheck } from '@stopfolio/core/timeline/checks/PlanCheck';
import Bed from 'lucide-react-native/icons/bed';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Moon from 'lucide-react-native/icons/moon';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { showUndoSnackbar } from '../../hooks/useSnackbarStore';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { useServices } from '../../services/useServices';
import { sizes, spacing } from '../../theme/tokens';
import { useCardFormatters } from '../cards/useCardFormatters';

const ICONS = {
  noStay: Bed,
  overlap: TriangleAlert,
  layover: Hourglass,
  airportChange: TriangleAlert,
  nightDeparture: Moon,
};

/** Pressing it opens the editor that can fix it. */
export function PlanCheckRow({ tripId, check }: { tripId: string; check: PlanCheck }): ReactNode {
  const { t } = useTranslation('timeline');
  const { store } = useServices();
  const navigation = useAppNavigation();
  const text = useCheckText(check);
  const setDismissed = useAction(async (isDismissed: boolean) => {
    await setCheckDismissed(store, tripId, check.key, isDismissed);
    if (isDismissed) {
      showUndoSnackbar(t('checks.dismissed'), () => setDismissed(false));
    }
  });
  const openEditor = (): void =>
    navigation.navigate(
      'CardEditor',
      check.kind === 'noStay'
        ? { tripId, type: 'hotel', date: check.date, endDate: check.endDate }
        : { tripId, cardId: check.card.id },
    );
  return (
    <Row gap="xxs">
      <Touchable onPress={openEditor} style={styles.check}>
        <Icon
          glyph={ICONS[check.kind]}
          color={check.kind === 'layover' ? 'textSecondary' : 'warningText'}
          size="iconSmall"
        />
        <Column fills>
          <AppText variant="help">
            {text}{' '}
            <AppText variant="help" color="accentText">
              {t(check.kind === 'noStay' ? 'checks.addStay' : 'checks.edit')}
            </AppText>
          </AppText>
        </Column>
      </Touchable>
      <Touchable
        aria-label={t('checks.dismiss', { text })}
        onPress={() => setDismissed(true)}
        style={styles.dismissal}>
        <Icon glyph={X} color="textSecondary" size="iconSmall" />
      </Touchable>
    </Row>
  );
}

function useCheckText(check: PlanCheck): string {
  const { t } = useTranslation('timeline', { keyPrefix: 'checks' });
  const { formatDuration } = useCardFormatters();
  const { formatDate, formatDateRange, formatTime } = useFormatters();
  if (check.kind === 'noStay') {
    const count = countDaysBetween(check.date, check.endDate);
    return t('noStay', { count, dates: formatDateRange(check.date, check.endDate, 'short') });
  }
  const { title, startAt, origin, originCode } = check.card.data;
  if (check.kind === 'nightDeparture') {
    const departure = String(startAt);
    return t('nightDeparture', {
      title,
      time: formatTime(departure),
      date: formatDate(departure, 'weekday'),
    });
  }
  const previous = check.previousCard.data;
  return check.kind === 'overlap'
    ? t('overlap', { title, otherTitle: previous.title })
    : t(check.kind, {
        duration: formatDuration(check.minuteCount),
        place: originCode || origin,
        previousPlace: previous.destinationCode,
      });
}

const styles = StyleSheet.create({
  check: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxs,
  },
  dismissal: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
