import { StyleSheet, View } from 'react-native';

import { RadioButton } from '@/components/forms/radio-button';
import { LIMITED_FONT_SCALE } from '@/components/ui/font-scale';
import { Text } from '@/components/ui/text';
import { FIXED_COLORS, RADIUS, SIZE, SPACING } from '@/constants/theme';
import type { ScanMode } from '@/hooks/use-scan-mode';

const MODES: { value: ScanMode; label: string }[] = [
  { value: 'single', label: 'One tool' },
  { value: 'batch', label: 'Several' },
];

interface ScanModeSwitchProps {
  mode: ScanMode;
  onChange: (mode: ScanMode) => void;
}

export function ScanModeSwitch({ mode, onChange }: ScanModeSwitchProps) {
  return (
    <View role="radiogroup" aria-label="Scan mode" style={styles.track}>
      {MODES.map(({ value, label }) => (
        <RadioButton
          key={value}
          label={label}
          isSelected={value === mode}
          onSelect={() => onChange(value)}
          style={styles.touchTarget}
        >
          <View style={[styles.segment, value === mode && styles.selected]}>
            <Text
              variant="bodyStrong"
              color="white"
              numberOfLines={1}
              style={value === mode && styles.selectedText}
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
              {label}
            </Text>
          </View>
        </RadioButton>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexShrink: 1,
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.round,
    backgroundColor: FIXED_COLORS.scrim,
  },
  touchTarget: { flexShrink: 1, paddingVertical: SPACING.xs },
  segment: {
    minHeight: SIZE.touchTarget - SPACING.sm,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.round,
  },
  selected: { backgroundColor: FIXED_COLORS.white },
  selectedText: { color: FIXED_COLORS.black },
});
