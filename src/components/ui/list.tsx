import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useLayoutEffect, useRef } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CardSegment } from '@/components/ui/card-segment';
import { Divider } from '@/components/ui/divider';
import { ItemCountContext, ListCell } from '@/components/ui/list-cell';
import { useRefreshControl } from '@/components/ui/use-refresh-control';
import { CONTENT_COLUMN, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface ListProps<Item> extends FlashListProps<Item> {
  data: readonly Item[];
  renderItem: NonNullable<FlashListProps<Item>['renderItem']>;
  onRefresh?: () => Promise<unknown>;
  isLoadingMore?: boolean;
  /** The list scrolls to the top when this changes, as it should for a new search or filter. */
  scrollResetKey?: string;
}

/**
 * A virtualised list in the screen's content column, keyed by the `id` of its items. `data` must not
 * change in a deferred render, since FlashList updates its layouts before the commit.
 */
export function List<Item extends { id: string }>({
  onRefresh,
  isLoadingMore = false,
  scrollResetKey,
  ListFooterComponent,
  ...props
}: ListProps<Item>) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlashListRef<Item>>(null);
  const itemCountRef = useRef(0);

  useLayoutEffect(() => {
    itemCountRef.current = props.data.length;
  }, [props.data.length]);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  return (
    <View style={styles.column}>
      <ItemCountContext value={itemCountRef}>
        <FlashList
          ref={listRef}
          keyExtractor={(item) => item.id}
          CellRendererComponent={ListCell}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          // By default FlashList scrolls past items that are inserted at the top, which hides them.
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={refreshControl}
          contentContainerStyle={{
            // Centres the empty state, unless the keyboard would then cover it.
            flexGrow: props.data.length === 0 && !isKeyboardVisible ? 1 : 0,
            paddingHorizontal: SPACING.lg,
            paddingBottom: insets.bottom + SPACING.lg,
          }}
          ListFooterComponent={
            isLoadingMore ? (
              <ActivityIndicator aria-label="Loading" color={theme.accent} style={styles.spinner} />
            ) : (
              ListFooterComponent
            )
          }
          {...props}
        />
      </ItemCountContext>
    </View>
  );
}

/** A `List` whose rows share one card. */
export function RowList<Item extends { id: string }>({ renderItem, ...props }: ListProps<Item>) {
  const lastIndex = props.data.length - 1;
  return (
    <List
      {...props}
      renderItem={(info) => (
        <CardSegment isFirst={info.index === 0} isLast={info.index === lastIndex}>
          {info.index > 0 && <Divider isInset />}
          {renderItem(info)}
        </CardSegment>
      )}
    />
  );
}

/** A `List` whose items are cards of their own. */
export function CardList<Item extends { id: string }>(props: ListProps<Item>) {
  return <List ItemSeparatorComponent={CardGap} {...props} />;
}

function CardGap() {
  return <View style={styles.cardGap} />;
}

const styles = StyleSheet.create({
  column: { ...CONTENT_COLUMN, flex: 1 },
  spinner: { padding: SPACING.lg },
  cardGap: { height: SPACING.md },
});
