import { StyleSheet, View } from 'react-native';

import { LIMITED_FONT_SCALE } from '@/components/ui/font-scale';
import { Text } from '@/components/ui/text';
import { FIXED_COLORS, RADIUS, SPACING } from '@/constants/theme';

/** An instruction that stays legible over any camera image. Renders nothing without `text`. */
export function CameraCaption({ text }: { text: string | null | undefined }) {
  if (!text) return null;
  return (
    <View style={styles.caption}>
      <Text
        variant="bodyStrong"
        color="white"
        align="center"
        numberOfLines={3}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    alignSelf: 'center',
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
    backgroundColor: FIXED_COLORS.scrim,
  },
});
