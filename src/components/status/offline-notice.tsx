import { View } from 'react-native';

import { LIMITED_FONT_SCALE } from '@/components/ui/font-scale';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { CONTENT_COLUMN, RADIUS, SPACING } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import { useSyncStatus } from '@/hooks/use-sync-status';
import { createThemedStyles } from '@/hooks/use-theme';
import { formatAge } from '@/lib/dates';

/**
 * Goes under a `Header` and, while the phone is offline, gives the age of the screen's data.
 * `updatedAt` is a query's `dataUpdatedAt`; it defaults to the age of the tool cache.
 */
export function OfflineNotice({ updatedAt }: { updatedAt?: number }) {
  const styles = useStyles();
  const now = useNow();
  const { isOnline, lastSyncedAt } = useSyncStatus();
  const dataTime = updatedAt ?? lastSyncedAt;
  if (isOnline || !dataTime) return null;
  return (
    <View style={styles.column}>
      <View accessible style={styles.notice}>
        <Icon name="cloud-offline" size={16} color="violet" />
        <Text
          variant="captionStrong"
          color="violet"
          style={styles.text}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          Offline · last synced {formatAge(dataTime, now)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  column: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: theme.tint.violet,
  },
  text: { flex: 1 },
}));
