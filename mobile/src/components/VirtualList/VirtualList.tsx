import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useContext, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { TabBarHeightContext, useContentPadding } from '../../hooks/useBottomInset';
import { spacing } from '../../theme/tokens';

export interface VirtualListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** A FlashList with the margins of `ScrollContent`, for lists that can be long. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactNode {
  // In a browser, moving the tab bar resets a tab's scroll offset without an event, which would
  // leave the list blank.
  const tabBarHeight = useContext(TabBarHeightContext);
  return (
    <FlashList
      key={Platform.OS === 'web' ? tabBarHeight : undefined}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={ItemSeparator}
      CellRendererComponent={Platform.OS === 'web' ? IndexedCell : undefined}
      contentContainerStyle={useContentPadding()}
      {...props}
    />
  );
}

/** The computer app orders recycled cells by this index for the Tab key. */
function IndexedCell({ index, ...viewProps }: ViewProps & { index: number }): ReactNode {
  return <View {...viewProps} {...{ dataSet: { cellIndex: index } }} />;
}

function ItemSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({ separator: { height: spacing.sm } });
