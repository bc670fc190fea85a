import { Pill, PillScroller } from '@/components/forms/pill';
import { SpringPressable } from '@/components/ui/spring-pressable';

interface SuggestionPillsProps {
  suggestions: readonly string[];
  /** The field's current text, which marks the matching suggestion. */
  value: string;
  onSelect: (suggestion: string) => void;
}

/** One-tap values for the text field above. Renders nothing without suggestions. */
export function SuggestionPills({ suggestions, value, onSelect }: SuggestionPillsProps) {
  if (suggestions.length === 0) return null;
  return (
    <PillScroller>
      {suggestions.map((suggestion) => (
        <SpringPressable key={suggestion} onPress={() => onSelect(suggestion)}>
          <Pill label={suggestion} isSelected={suggestion === value} />
        </SpringPressable>
      ))}
    </PillScroller>
  );
}
