import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View, type AccessibilityProps } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SIZE, SPACING, type Tone } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Emphasises the subtitle, for a warning or a reason. */
  subtitleTone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A row's layout without its padding, for use in a card. `children` go under the subtitle. */
export function RowContent({
  title,
  subtitle,
  subtitleTone,
  leading,
  trailing,
  children,
}: PropsWithChildren<RowContentProps>) {
  const styles = useStyles();
  return (
    <View style={styles.content}>
      {leading}
      <View style={styles.texts}>
        <Text variant="subheading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant={subtitleTone ? 'captionStrong' : 'caption'}
            color={subtitleTone ?? 'muted'}
            numberOfLines={3}
          >
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
    </View>
  );
}

export function Chevron() {
  return <Icon name="chevron-forward" size={18} color="muted" />;
}

interface RowProps extends RowContentProps, Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  onPress?: () => void;
}

/** A list row. With `onPress`, `trailing` defaults to a chevron; pass null for none. */
export function Row({
  onPress,
  role = 'button',
  'aria-checked': isChecked,
  ...contentProps
}: PropsWithChildren<RowProps>) {
  const styles = useStyles();
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...contentProps} />
      </View>
    );
  }
  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <RowContent trailing={<Chevron />} {...contentProps} />
    </Pressable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: {
    minHeight: SIZE.row,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: (SIZE.row - SIZE.tile) / 2,
  },
  pressed: { backgroundColor: theme.inset },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 1 },
}));
