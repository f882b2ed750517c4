import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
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
const BAR_TAB_HEIGHT = sizes.touchTarget + spacing.sm;
export const FLOATING_TAB_BAR_HEIGHT = BAR_TAB_HEIGHT + 2 * spacing.xs + spacing.md;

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
            <TabButton key={tab.label} {...tab} />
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
          <TabButton key={tab.label} {...tab} />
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
  text = label,
  icon,
  isSelected,
  onPress,
}: TabItem & { text?: string }): ReactNode {
  const { colors } = useTheme();
  const isWide = useIsWide();
  const { foreground, background } = TONES[isSelected ? 'filled' : 'plain'];
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.tab,
        isWide ? styles.sidebarTab : styles.barTab,
        { backgroundColor: colors[background] },
      ]}>
      <Icon glyph={icon} color={foreground} />
      <AppText
        variant={isWide ? 'label' : 'tabLabel'}
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={isWide ? 1.4 : 1.2}>
        {text}
      </AppText>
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
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: sizes.sheetWidth,
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: sizes.hairline,
    boxShadow: shadows.tabBar,
  },
  tab: { alignItems: 'center', borderRadius: radius.pill },
  sidebarTab: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  barTab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    height: BAR_TAB_HEIGHT,
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
  },
});
