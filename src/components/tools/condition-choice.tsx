import type { Condition } from '@/api/generated';
import { ChoiceGroup } from '@/components/forms/choice-group';
import { Section } from '@/components/ui/section';
import { CONDITIONS } from '@/constants/appearance';

export const CONDITION_CHOICES = (['good', 'issue', 'not_working'] as const).map((value) => ({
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
    <Section title="Condition">
      <ChoiceGroup label="Condition" choices={CONDITION_CHOICES} {...props} />
    </Section>
  );
}
