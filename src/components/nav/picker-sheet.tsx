import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/forms/search-field';
import { OverlaySheet } from '@/components/nav/sheet';
import { RowList } from '@/components/ui/list';
import { SPACING } from '@/constants/theme';

export interface PickerFrameProps {
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  onClose: () => void;
}

interface PickerSheetProps<Item> extends PickerFrameProps {
  searchLabel: string;
  query: string;
  onQueryChange: (query: string) => void;
  /** The items that match `query`. */
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  emptyState: ReactElement;
}

/** A full-height sheet with a search field and a list to choose from. */
export function PickerSheet<Item extends { id: string }>({
  searchLabel,
  query,
  onQueryChange,
  items,
  renderRow,
  emptyState,
  ...frameProps
}: PickerSheetProps<Item>) {
  return (
    <OverlaySheet isFullHeight {...frameProps}>
      <View style={styles.search}>
        <SearchField label={searchLabel} value={query} onChange={onQueryChange} />
      </View>
      <RowList
        scrollResetKey={query}
        data={items}
        renderItem={({ item }) => renderRow(item)}
        ListEmptyComponent={emptyState}
      />
    </OverlaySheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
