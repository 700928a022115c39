import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import { useCallback, type ReactElement, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { cx } from '../cx';
import { Divider } from '../divider';
import { FadeIn } from '../fade-in';
import { GUTTERS, NeedsGutters } from './gutters';
import { useIsOnTop } from './use-is-on-top';

interface Props<Item> extends Omit<FlashListProps<Item>, 'data' | 'renderItem'> {
  ref?: Ref<FlashListRef<Item>>;
  data: readonly Item[];
  renderItem: (item: Item, index: number) => ReactNode;
  /** Cards that scroll away above the rows. */
  header?: ReactNode;
  empty?: ReactElement;
  /** Draws the rows as one card with lines between them, not as a card each. */
  joined?: boolean;
}

const FILL = { flex: 1 };
// Otherwise a row added at the top would arrive out of sight.
const STAY_AT_OFFSET = { disabled: true };

/** The body of a `Screen` with `scroll={false}`. */
export function List<Item>(props: Props<Item>): ReactNode {
  const { data, renderItem, header, empty, joined, onEndReached, ...list } = props;
  // A list behind another screen may have no height, and would then page to its very end.
  const isOnTop = useIsOnTop();

  // FlashList re-renders every cell when this function changes, but not when only `index` does.
  const renderCell = useCallback<ListRenderItem<Item>>(
    ({ item, index }) => {
      if (!joined) return <View className="pb-2.5">{renderItem(item, index)}</View>;
      return (
        <View
          className={cx(
            'bg-card px-3.5',
            index === 0 && 'rounded-t-card',
            index === data.length - 1 && 'rounded-b-card',
          )}
        >
          {index > 0 && <Divider />}
          {renderItem(item, index)}
        </View>
      );
    },
    [data, joined, renderItem],
  );

  return (
    <NeedsGutters value={false}>
      <FadeIn style={FILL}>
        <FlashList
          data={data}
          contentContainerStyle={GUTTERS}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={STAY_AT_OFFSET}
          tabIndex={0}
          onEndReached={isOnTop ? onEndReached : undefined}
          ListHeaderComponent={header ? <View className="gap-2.5 pb-2.5">{header}</View> : null}
          ListEmptyComponent={empty}
          renderItem={renderCell}
          {...list}
        />
      </FadeIn>
    </NeedsGutters>
  );
}
