import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, layout } from './layout';
import { usePullToRefresh } from './screen';

type Props<Item> = Pick<FlashListProps<Item>, 'data' | 'keyExtractor' | 'getItemType' | 'onEndReached'> & {
  renderRow: (item: Item, index: number) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  onRefresh?: () => unknown;
  ref?: Ref<FlashListRef<Item>>;
};

const fromTheTop = { disabled: true };

/** Rows of a readable width between hairlines. Only those near the screen are mounted. */
export function List<Item>({ renderRow, header, footer, onRefresh, ...rest }: Props<Item>) {
  const pull = usePullToRefresh(() => onRefresh?.());
  return (
    <FlashList
      renderItem={({ item, index }) => (
        <View style={layout.readable}>
          {renderRow(item, index)}
          <Divider />
        </View>
      )}
      ListHeaderComponent={<View style={layout.readable}>{header}</View>}
      ListFooterComponent={<View style={[layout.readable, styles.footer]}>{footer}</View>}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={fromTheTop}
      onEndReachedThreshold={1.5}
      {...(onRefresh && pull)}
      {...rest}
    />
  );
}

// Leaves room for a snackbar under the last row.
const styles = StyleSheet.create({ footer: { paddingBottom: 64 } });
