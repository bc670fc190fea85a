import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';

interface FieldProps {
  label: string;
  /** Follows the label at the end of its line, such as a character count. */
  detail?: string;
  /** True if no control in `children` has `label` as its accessible name. */
  isLabelAccessible?: boolean;
}

/** A part of a form, under its label. */
export function Field({
  label,
  detail,
  isLabelAccessible = false,
  children,
}: PropsWithChildren<FieldProps>) {
  return (
    <View style={styles.field}>
      <View aria-hidden={!isLabelAccessible} style={styles.labelLine}>
        <Text variant="captionStrong">{label}</Text>
        {detail ? (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelLine: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
