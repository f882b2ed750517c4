import { addCalendarDays, getToday } from '@stopfolio/core/foundation/time/calendarDates';
import { AppText } from '@stopfolio/mobile/src/components/AppText';
import { DateField } from '@stopfolio/mobile/src/components/DateField';
import { ModalSheet } from '@stopfolio/mobile/src/components/ModalSheet';
import { PillButton } from '@stopfolio/mobile/src/components/PillButton';
import { Touchable } from '@stopfolio/mobile/src/components/Touchable';
import { useAction } from '@stopfolio/mobile/src/hooks/useAction';
import { useHasProAccess } from '@stopfolio/mobile/src/features/pro/useProAccess';
import { useServices } from '@stopfolio/mobile/src/services/useServices';
import { radius, spacing } from '@stopfolio/mobile/src/theme/tokens';
import { useTheme } from '@stopfolio/mobile/src/theme/useTheme';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { OffsetClock } from '../fakes/OffsetClock';
import { writeSampleTrip } from '../samples/writeSampleTrip';
import { BackendPanel } from './BackendPanel';
import { BillingPanel } from './BillingPanel';

const SAMPLE_ELAPSED_DAY_COUNT = 4;

/** Needs the adapters of `addDevAdapters`. */
export function DevPanel(): ReactNode {
  const { store, adapters } = useServices();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const hasProAccess = useHasProAccess();
  const [isOpen, setIsOpen] = useState(false);
  const [today, setToday] = useState(getToday(adapters.clock));
  const loadSample = useAction(async () => {
    await writeSampleTrip(store, addCalendarDays(today, -SAMPLE_ELAPSED_DAY_COUNT));
    setIsOpen(false);
  });

  function changeDate(date: string | null): void {
    (adapters.clock as OffsetClock).setToday(date);
    setToday(getToday(adapters.clock));
  }

  return (
    <>
      <Touchable
        aria-label="Dev panel"
        hitSlop={spacing.sm}
        onPress={() => setIsOpen(true)}
        style={[styles.tab, { top, backgroundColor: colors.warningTint }]}>
        <AppText variant="badge" color="warningText">
          {hasProAccess ? 'DEV · Pro is on' : 'DEV · Try Pro and a sample trip'}
        </AppText>
      </Touchable>
      {isOpen && (
        <ModalSheet title="Dev panel" onClose={() => setIsOpen(false)}>
          <PillButton label="Load sample trip" onPress={loadSample} />
          <BillingPanel />
          <DateField
            label="Today’s date"
            value={today}
            onChange={changeDate}
            onClear={() => changeDate(null)}
          />

          <BackendPanel />
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxs,
    borderBottomLeftRadius: radius.input,
    borderBottomRightRadius: radius.input,
  },
});
