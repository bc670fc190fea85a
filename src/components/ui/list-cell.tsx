import { createContext, use, type ComponentProps } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

/** A ref, because a late layout event calls the handler of an earlier render. */
export const ItemCountContext = createContext({ current: 0 });

/** FlashList throws if a cell reports its layout after `data` has shrunk below the cell's `index`. */
export function ListCell({
  index,
  onLayout,
  ...viewProps
}: ComponentProps<typeof View> & { index: number }) {
  const itemCountRef = use(ItemCountContext);

  function reportLayout(event: LayoutChangeEvent) {
    if (index < itemCountRef.current) onLayout?.(event);
  }

  return <View {...viewProps} onLayout={reportLayout} />;
}
