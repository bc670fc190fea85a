import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
}

export function Banner({ tone, icon, title, message, children }: PropsWithChildren<BannerProps>) {
  const theme = useTheme();
  return (
    <View style={[styles.banner, { backgroundColor: theme.tint[tone] }]}>
      <Icon name={icon} size={24} color={tone} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={tone}>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color={tone}>
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

/** Shows and announces the reason why a save failed. Renders nothing without a `message`. */
export function ErrorBanner({ message }: { message: string | null | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" accessible>
      <Banner tone="red" icon="alert-circle" title={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  texts: { flex: 1 },
});
