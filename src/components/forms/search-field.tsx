import { TextBox } from '@/components/forms/text-box';
import { IconButton } from '@/components/ui/icon-button';

interface SearchFieldProps {
  /** The placeholder and accessible name. */
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps) {
  return (
    <TextBox
      role="searchbox"
      label={label}
      placeholder={label}
      icon="search"
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="close"
            label="Clear search"
            variant="plain"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
