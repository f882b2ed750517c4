import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContentPadding } from '../../hooks/useBottomInset';
import { spacing } from '../../theme/tokens';

export interface VirtualListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** A FlashList with the margins of `ScrollContent`, for lists that can be long. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactNode {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={ItemSeparator}
      contentContainerStyle={useContentPadding()}
      {...props}
    />
  );
}

function ItemSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({ separator: { height: spacing.sm } });
