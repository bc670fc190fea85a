import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateTimeField } from '@/components/forms/date-time-field';
import { Pill } from '@/components/forms/pill';
import { OverlaySheet } from '@/components/nav/sheet';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { SpringPressable } from '@/components/ui/spring-pressable';
import { SPACING } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import { subtractDays, type DayRange } from '@/lib/day-range';

function listPresets(now: number): ({ label: string } & DayRange)[] {
  return [
    { label: 'Today', firstDay: now, lastDay: now },
    { label: 'Yesterday', firstDay: subtractDays(now, 1), lastDay: subtractDays(now, 1) },
    { label: 'Last 7 days', firstDay: subtractDays(now, 6), lastDay: now },
  ];
}

interface DayRangeSheetProps {
  range: DayRange | undefined;
  /** Undefined stands for any date. */
  onSelect: (range: DayRange | undefined) => void;
  onClose: () => void;
}

/** Moving one end of the range past the other moves both ends, so no range is invalid. */
export function DayRangeSheet({ range, onSelect, onClose }: DayRangeSheetProps) {
  const now = useNow();
  const [draft, setDraft] = useState(range ?? { firstDay: now, lastDay: now });

  function setFirstDay(firstDay: number) {
    setDraft({ firstDay, lastDay: Math.max(firstDay, draft.lastDay) });
  }

  function setLastDay(lastDay: number) {
    setDraft({ firstDay: Math.min(draft.firstDay, lastDay), lastDay });
  }

  return (
    <OverlaySheet
      title="Filter by date"
      onClose={onClose}
      footer={
        <ButtonRow>
          {range && (
            <Button label="Any date" variant="neutral" onPress={() => onSelect(undefined)} />
          )}
          <Button label="Apply" onPress={() => onSelect(draft)} />
        </ButtonRow>
      }
    >
      <View style={styles.presets}>
        {listPresets(now).map(({ label, ...preset }) => (
          <SpringPressable key={label} onPress={() => onSelect(preset)}>
            <Pill label={label} />
          </SpringPressable>
        ))}
      </View>
      <DateTimeField
        label="First day"
        mode="date"
        value={new Date(draft.firstDay)}
        onChange={(date) => setFirstDay(date.getTime())}
      />
      <DateTimeField
        label="Last day"
        mode="date"
        value={new Date(draft.lastDay)}
        onChange={(date) => setLastDay(date.getTime())}
      />
    </OverlaySheet>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
