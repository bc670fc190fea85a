import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/row';
import { SPACING } from '@/constants/theme';
import { useCompactLayout } from '@/hooks/use-compact-layout';

/** A row that ends with a status, its `children`, or has it underneath where there is no room. */
export function StatusRow({ children, ...rowProps }: Omit<ComponentProps<typeof Row>, 'trailing'>) {
  const isCompact = useCompactLayout();
  return (
    <Row {...rowProps} trailing={!isCompact && <View style={styles.trailing}>{children}</View>}>
      {isCompact && <View style={styles.inline}>{children}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', gap: 2 },
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    marginTop: SPACING.xs,
  },
});
