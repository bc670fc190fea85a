import { DateTimeField } from '@/components/forms/date-time-field';
import { FilterPills } from '@/components/forms/filter-pills';
import { useNow } from '@/hooks/use-now';
import { isSameDay } from '@/lib/dates';
import { moveToDay } from '@/lib/due-times';

/** Each `value` is a number of days from today. */
const PRESETS = [
  { value: '1', label: 'Tomorrow' },
  { value: '3', label: 'In 3 days' },
  { value: '7', label: 'In a week' },
];

interface DueTimeFieldsProps {
  value: Date;
  onChange: (value: Date) => void;
  error: string | undefined;
}

export function DueTimeFields({ value, onChange, error }: DueTimeFieldsProps) {
  const now = useNow();
  const getPresetTime = (dayCount: string) => moveToDay(value, Number(dayCount), now);
  const selectedPreset = PRESETS.find((preset) =>
    isSameDay(getPresetTime(preset.value).getTime(), value.getTime()),
  );
  return (
    <>
      <FilterPills
        label="Due back"
        options={PRESETS}
        value={selectedPreset?.value ?? ''}
        onChange={(dayCount) => onChange(getPresetTime(dayCount))}
      />
      <DateTimeField
        label="Due date"
        mode="date"
        value={value}
        minimumDate={new Date(now)}
        onChange={onChange}
      />
      <DateTimeField label="Due time" mode="time" value={value} onChange={onChange} error={error} />
    </>
  );
}
