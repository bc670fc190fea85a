import { useState, type PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Colleague } from '@/api/generated';
import { ColleaguePicker } from '@/components/colleagues/colleague-picker';
import { SpringPressable } from '@/components/ui/spring-pressable';
import { useSession } from '@/hooks/use-session';

export interface HolderProps {
  /** Undefined stands for the signed-in user. */
  holder: Colleague | undefined;
  onHolderChange: (holder: Colleague | undefined) => void;
}

/** Lets an admin choose who a check-out is for. The caller styles it. */
export function HolderButton({
  holder,
  onHolderChange,
  ...props
}: PropsWithChildren<HolderProps & { style?: StyleProp<ViewStyle> }>) {
  const { user } = useSession();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <SpringPressable
        aria-label={`For ${holder?.display_name ?? 'you'}, change person`}
        onPress={() => setIsPickerOpen(true)}
        {...props}
      />
      {isPickerOpen && (
        <ColleaguePicker
          title="Who is it for?"
          includesSelf
          selectedId={holder?.id ?? user.id}
          onSelect={(colleague) => onHolderChange(colleague.id === user.id ? undefined : colleague)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
