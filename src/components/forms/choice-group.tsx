import { View } from 'react-native';

import { FieldError } from '@/components/forms/field-error';
import { RadioButton } from '@/components/forms/radio-button';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING, type Tone } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

export interface Choice<Value> {
  value: Value;
  label: string;
  description: string;
  icon: IconName;
  tone: Tone;
}

interface ChoiceGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  error?: string;
}

/** A single choice between large rows, each with an icon and a description. */
export function ChoiceGroup<Value extends string>({
  label,
  choices,
  value,
  onChange,
  error,
}: ChoiceGroupProps<Value>) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {choices.map((choice) => (
          <ChoiceRow
            key={choice.value}
            choice={choice}
            isSelected={choice.value === value}
            onSelect={() => onChange(choice.value)}
          />
        ))}
      </View>
      <FieldError message={error} />
    </View>
  );
}

interface ChoiceRowProps {
  choice: Choice<string>;
  isSelected: boolean;
  onSelect: () => void;
}

function ChoiceRow({ choice, isSelected, onSelect }: ChoiceRowProps) {
  const theme = useTheme();
  const styles = useStyles();
  const { label, description, icon, tone } = choice;
  const selectedStyle = { borderColor: theme.foreground[tone], backgroundColor: theme.tint[tone] };
  return (
    <RadioButton
      label={label}
      hint={description}
      isSelected={isSelected}
      onSelect={onSelect}
      style={[styles.row, isSelected && selectedStyle]}
    >
      <Icon name={icon} size={26} color={tone} />
      <View style={styles.texts}>
        <Text variant="subheading">{label}</Text>
        <Text variant="caption" color={isSelected ? 'secondary' : 'muted'}>
          {description}
        </Text>
      </View>
      {isSelected && <Icon name="checkmark" size={22} color={tone} />}
    </RadioButton>
  );
}

const useStyles = createThemedStyles((theme) => ({
  group: { gap: SPACING.sm },
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: theme.divider,
    backgroundColor: theme.card,
  },
  texts: { flex: 1 },
}));
