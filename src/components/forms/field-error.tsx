import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';

/** Shows and announces a field's validation error. Renders nothing without a `message`. */
export function FieldError({ message }: { message: string | null | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" accessible style={styles.error}>
      <Icon name="alert-circle" size={16} color="red" />
      <Text variant="captionStrong" color="red" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: SPACING.xs },
  message: { flex: 1 },
});
