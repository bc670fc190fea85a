import { useEffect, useRef, useState } from 'react';
import { View, type ScrollView } from 'react-native';

import { Pill, PillScroller } from '@/components/forms/pill';
import { RadioButton } from '@/components/forms/radio-button';
import { formatNumber } from '@/lib/text';

/** Leaves the pill before the selected one in view. */
const SELECTED_PILL_INSET = 120;

export interface FilterOption<Value> {
  value: Value;
  label: string;
  count?: number;
}

interface FilterPillsProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly FilterOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function formatOption({ label, count }: FilterOption<string>): string {
  return count === undefined ? label : `${label} ${formatNumber(count)}`;
}

/** A list's filter: one selected pill, which scrolls into view. */
export function FilterPills<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterPillsProps<Value>) {
  const scrollerRef = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const selectedOffset = offsets[value] ?? 0;

  useEffect(() => {
    scrollerRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SELECTED_PILL_INSET) });
  }, [selectedOffset]);

  return (
    <View role="radiogroup" aria-label={label}>
      <PillScroller ref={scrollerRef}>
        {options.map((option) => (
          <View
            key={option.value}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsets((current) => ({ ...current, [option.value]: layout.x }))
            }
          >
            <RadioButton
              label={formatOption(option)}
              isSelected={option.value === value}
              onSelect={() => onChange(option.value)}
            >
              <Pill label={formatOption(option)} isSelected={option.value === value} />
            </RadioButton>
          </View>
        ))}
      </PillScroller>
    </View>
  );
}
