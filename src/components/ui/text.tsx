import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { TYPOGRAPHY, type ForegroundColor } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** Large text doubles body text. Titles stop at this size, where a word still fits on a line. */
const MAX_FONT_SIZE = 40;
export const MAX_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ForegroundColor;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'primary', align, style, ...props }: TextProps) {
  const theme = useTheme();
  const typography = TYPOGRAPHY[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_FONT_SIZE / typography.fontSize)}
      style={[typography, { color: theme.foreground[color], textAlign: align }, style]}
      {...props}
    />
  );
}
