import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackButton } from '@/components/nav/back-button';
import { HeaderSubtitle } from '@/components/nav/header-subtitle';
import { LIMITED_FONT_SCALE } from '@/components/ui/font-scale';
import { Text } from '@/components/ui/text';
import { CONTENT_COLUMN, SPACING } from '@/constants/theme';

/** A longer title is set smaller, so that the header leaves room for the content. */
const MAX_LARGE_TITLE_LENGTH = 24;

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Shows the back button. Usually `goBack`. */
  onBack?: () => void;
  /** One `IconButton`. */
  action?: ReactNode;
}

export function Header({ title, subtitle, onBack, action }: HeaderProps) {
  return (
    <View style={[styles.header, onBack && styles.withBackButton]}>
      {onBack && <BackButton variant="plain" onPress={onBack} />}
      <View style={styles.texts}>
        <Text
          role="heading"
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
          numberOfLines={4}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? <HeaderSubtitle text={subtitle} /> : null}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    // An icon button's touch target extends 2 points beyond its visible edge.
    paddingRight: SPACING.lg - 2,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  withBackButton: { paddingLeft: SPACING.xs },
  texts: { flex: 1 },
});
