import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import type { IconGlyph } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Panel } from '../../components/Panel';
import { sizes } from '../../theme/tokens';

export interface UtilityGridItemProps {
  icon: IconGlyph;
  title: string;
  caption: string;
  onPress: () => void;
}

export function UtilityGridItem({
  icon,
  title,
  caption,
  onPress,
}: UtilityGridItemProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Panel onPress={onPress} style={[styles.item, { flexBasis: sizes.minFieldWidth * fontScale }]}>
      <IconTile icon={icon} />
      <Column gap="xxs">
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="caption">{caption}</AppText>
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({ item: { flexGrow: 1, maxWidth: '100%' } });
