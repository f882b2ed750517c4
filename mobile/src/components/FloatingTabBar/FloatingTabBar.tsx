import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../../hooks/useIsWide';
import { TONES } from '../../theme/palettes';
import { radius, shadows, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { ActionSheet } from '../ActionSheet';
import { AppText } from '../AppText';
import { Icon, type IconGlyph } from '../Icon';
import { Touchable } from '../Touchable';

export interface TabItem {
  label: string;
  icon: IconGlyph;
  isSelected: boolean;
  onPress: () => void;
}

export interface FloatingTabBarProps {
  tabs: TabItem[];
}

const VISIBLE_TAB_COUNT = 4;
/** In a narrower window, the selected tab shows its label without its icon. */
const MIN_ICON_AND_LABEL_WIDTH = 370;
export const FLOATING_TAB_BAR_HEIGHT = sizes.touchTarget + 2 * spacing.sm + spacing.md;

/** A floating pill with the first tabs and "More"; in a wide window, a sidebar with all of them. */
export function FloatingTabBar({ tabs }: FloatingTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const panelColors = { backgroundColor: colors.panel, borderColor: colors.border };
  if (useIsWide()) {
    return (
      <ScrollView style={styles.sidebar}>
        <View role="tablist" style={[styles.sidebarPanel, panelColors]}>
          {tabs.map(tab => (
            <TabButton key={tab.label} {...tab} text={tab.label} />
          ))}
        </View>
      </ScrollView>
    );
  }
  const overflowTabs = tabs.slice(VISIBLE_TAB_COUNT);
  const selectedOverflowTab = overflowTabs.find(tab => tab.isSelected);
  return (
    <View style={[styles.dock, { bottom: insets.bottom + spacing.md }]}>
      <View role="tablist" style={[styles.bar, panelColors]}>
        {tabs.slice(0, VISIBLE_TAB_COUNT).map(tab => (
          <TabButton key={tab.label} {...tab} text={tab.isSelected ? tab.label : undefined} />
        ))}
        <TabButton
          label={[selectedOverflowTab?.label, t('more')].filter(Boolean).join(', ')}
          text={selectedOverflowTab?.label}
          icon={Ellipsis}
          isSelected={Boolean(selectedOverflowTab)}
          onPress={() => setIsMenuOpen(true)}
        />
      </View>
      {isMenuOpen && (
        <ActionSheet
          title={t('more')}
          actions={overflowTabs}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}

function TabButton({
  label,
  text,
  icon,
  isSelected,
  onPress,
}: TabItem & { text?: string }): ReactNode {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForBoth = width / fontScale >= MIN_ICON_AND_LABEL_WIDTH;
  const { foreground, background } = TONES[isSelected ? 'filled' : 'plain'];
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.tab,
        text ? styles.labelledTab : styles.iconTab,
        { backgroundColor: colors[background] },
      ]}>
      {(!text || hasRoomForBoth) && <Icon glyph={icon} color={foreground} />}
      {text ? (
        <AppText variant="label" color={foreground} numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {text}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  sidebar: { flexGrow: 0, flexShrink: 0, width: sizes.sidebar },
  sidebarPanel: {
    margin: spacing.xs,
    marginLeft: spacing.screen,
    padding: spacing.sm,
    gap: spacing.xs,
    borderRadius: radius.sheet,
    boxShadow: shadows.panel,
  },
  dock: {
    position: 'absolute',
    left: spacing.xs,
    right: spacing.xs,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    maxWidth: '100%',
    flexDirection: 'row',
    padding: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: sizes.hairline,
    boxShadow: shadows.tabBar,
  },
  tab: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radius.pill,
  },
  labelledTab: { flexShrink: 1, paddingHorizontal: spacing.lg },
  iconTab: {
    flexShrink: 1000,
    width: sizes.control,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
  },
});
