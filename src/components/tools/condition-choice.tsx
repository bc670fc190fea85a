import { StyleSheet, View } from 'react-native';

import type { Condition } from '@/api/generated';
import { ChoiceGroup } from '@/components/forms/choice-group';
import { Field } from '@/components/forms/field';
import { RadioButton } from '@/components/forms/radio-button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { CONDITIONS } from '@/constants/appearance';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const CHOICES = (['good', 'issue', 'not_working'] as const).map((value) => ({
  value,
  ...CONDITIONS[value],
}));

interface ConditionChoiceProps {
  value: Condition | null;
  onChange: (condition: Condition) => void;
  error?: string;
}

export function ConditionChoice(props: ConditionChoiceProps) {
  return (
    <Field label="Condition">
      <ChoiceGroup label="Condition" choices={CHOICES} {...props} />
    </Field>
  );
}

/** The same choice in one line, for a panel under the camera. */
export function ConditionTiles({ value, onChange }: Omit<ConditionChoiceProps, 'error'>) {
  const { foreground, tint, divider } = useTheme();
  return (
    <View role="radiogroup" aria-label="Condition" style={styles.tiles}>
      {CHOICES.map(({ value: condition, label, shortLabel, icon, tone }) => (
        <RadioButton
          key={condition}
          label={label}
          isSelected={condition === value}
          onSelect={() => onChange(condition)}
          style={[
            styles.tile,
            condition === value
              ? { borderColor: foreground[tone], backgroundColor: tint[tone] }
              : { borderColor: divider },
          ]}
        >
          <Icon name={icon} size={22} color={tone} />
          <Text variant="captionStrong" align="center">
            {shortLabel}
          </Text>
        </RadioButton>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: 6 },
  tile: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
