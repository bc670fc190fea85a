import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tool, User } from '@/api/generated';
import { DayRangeSheet } from '@/components/activity/day-range-sheet';
import { Pill } from '@/components/forms/pill';
import { ToolPicker } from '@/components/tools/tool-picker';
import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { SpringPressable } from '@/components/ui/spring-pressable';
import { UserPicker } from '@/components/users/user-picker';
import { SPACING } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import { formatDayRange, type DayRange } from '@/lib/day-range';

export interface ActivitySelection {
  tool?: Tool;
  user?: User;
  range?: DayRange;
}

interface ActivityFiltersProps {
  selection: ActivitySelection;
  onChange: (selection: ActivitySelection) => void;
}

/** One pill for each filter, which opens the sheet that sets or clears it. */
export function ActivityFilters({ selection, onChange }: ActivityFiltersProps) {
  const now = useNow();
  const [openFilter, setOpenFilter] = useState<keyof ActivitySelection | null>(null);
  const { tool, user, range } = selection;

  return (
    <View style={styles.pills}>
      <FilterPill
        label="Tool"
        icon="hammer"
        valueText={tool?.name}
        onPress={() => setOpenFilter('tool')}
      />
      <FilterPill
        label="Person"
        icon="person"
        valueText={user?.display_name}
        onPress={() => setOpenFilter('user')}
      />
      <FilterPill
        label="Date"
        icon="calendar"
        valueText={range && formatDayRange(range, now)}
        onPress={() => setOpenFilter('range')}
      />
      {openFilter && (
        <FilterSheet
          name={openFilter}
          selection={selection}
          onChange={onChange}
          onClose={() => setOpenFilter(null)}
        />
      )}
    </View>
  );
}

interface FilterPillProps {
  label: string;
  icon: IconName;
  valueText: string | undefined;
  onPress: () => void;
}

function FilterPill({ label, icon, valueText, onPress }: FilterPillProps) {
  return (
    <SpringPressable aria-label={`${label} filter: ${valueText ?? 'any'}`} onPress={onPress}>
      <Pill label={valueText ?? label} icon={icon} isSelected={valueText !== undefined} />
    </SpringPressable>
  );
}

interface FilterSheetProps extends ActivityFiltersProps {
  name: keyof ActivitySelection;
  onClose: () => void;
}

function FilterSheet({ name, selection, onChange, onClose }: FilterSheetProps) {
  function applyChange(change: ActivitySelection) {
    onChange({ ...selection, ...change });
    onClose();
  }

  const renderClearButton = (label: string) =>
    selection[name] && (
      <Button label={label} variant="neutral" onPress={() => applyChange({ [name]: undefined })} />
    );

  switch (name) {
    case 'tool':
      return (
        <ToolPicker
          title="Filter by tool"
          footer={renderClearButton('Any tool')}
          onSelect={(tool) => applyChange({ tool })}
          onClose={onClose}
        />
      );
    case 'user':
      return (
        <UserPicker
          title="Filter by person"
          footer={renderClearButton('Anyone')}
          onSelect={(user) => applyChange({ user })}
          onClose={onClose}
        />
      );
    case 'range':
      return (
        <DayRangeSheet
          range={selection.range}
          onSelect={(range) => applyChange({ range })}
          onClose={onClose}
        />
      );
  }
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
