import { use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MaxFontScaleContext } from '@/components/ui/font-scale';
import { TYPOGRAPHY, type ForegroundColor } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** Large text doubles body text. Titles stop at this size, where a word still fits on a line. */
const MAX_FONT_SIZE = 40;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ForegroundColor;
  align?: 'center';
}

export function Text({ variant = 'body', color = 'primary', align, style, ...props }: TextProps) {
  const theme = useTheme();
  const maxFontScale = use(MaxFontScaleContext);
  const typography = TYPOGRAPHY[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(maxFontScale, MAX_FONT_SIZE / typography.fontSize)}
      style={[typography, { color: theme.foreground[color], textAlign: align }, style]}
      {...props}
    />
  );
}
