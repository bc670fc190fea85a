import { View } from 'react-native';

import { RadioButton } from '@/components/forms/radio-button';
import { LIMITED_FONT_SCALE } from '@/components/ui/font-scale';
import { Text } from '@/components/ui/text';
import { RADIUS, SHADOW, SIZE, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A choice between two or three short options. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <RadioButton
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onSelect={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.selected]}
        >
          <Text
            variant="bodyStrong"
            color={option.value === value ? 'blue' : 'secondary'}
            align="center"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {option.label}
          </Text>
        </RadioButton>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADIUS.control + 3,
    backgroundColor: theme.tint.grey,
  },
  segment: {
    flex: 1,
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  selected: { backgroundColor: theme.card, boxShadow: SHADOW.card },
}));
