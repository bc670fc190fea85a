import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HeaderSubtitle } from '@/components/nav/header-subtitle';
import { LIMITED_FONT_SCALE } from '@/components/ui/font-scale';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  /** A tile, or a back button in a later step. */
  leading?: ReactNode;
  onClose: () => void;
}

export function SheetHeader({ title, subtitle, leading, onClose }: SheetHeaderProps) {
  const styles = useStyles();
  return (
    <>
      <View style={styles.handle} />
      <View style={styles.header}>
        {leading}
        <View style={styles.texts}>
          <Text
            role="heading"
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {title}
          </Text>
          {subtitle ? <HeaderSubtitle text={subtitle} /> : null}
        </View>
        <IconButton icon="close" label="Close" variant="round" onPress={onClose} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((theme) => ({
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: SPACING.sm,
    borderRadius: RADIUS.round,
    backgroundColor: theme.divider,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
}));
