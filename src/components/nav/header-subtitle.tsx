import { LIMITED_FONT_SCALE } from '@/components/ui/font-scale';
import { Text } from '@/components/ui/text';

/** The line under the title of a screen or sheet. */
export function HeaderSubtitle({ text }: { text: string }) {
  return (
    <Text
      variant="caption"
      color="muted"
      numberOfLines={2}
      maxFontSizeMultiplier={LIMITED_FONT_SCALE}
    >
      {text}
    </Text>
  );
}
