import { type ReactElement, useState } from 'react';

import { SwitchRow } from '@/components/forms/switch-row';
import { RowGroup } from '@/components/ui/row-group';

import type { Backend } from '../backend';

const SWITCHES = [
  { name: 'isOffline', title: 'Offline', subtitle: 'No request gets a reply' },
  { name: 'isSlow', title: 'Slow', subtitle: 'Each reply is delayed' },
  { name: 'hasConflict', title: 'Conflict', subtitle: 'A colleague checks the tool out first' },
] as const;

export function FakeApiSwitches({ switches }: Required<Pick<Backend, 'switches'>>): ReactElement {
  const [values, setValues] = useState({ ...switches });

  function setSwitch(name: keyof typeof switches, value: boolean): void {
    setValues({ ...Object.assign(switches, { [name]: value }) });
  }

  return (
    <RowGroup>
      {SWITCHES.map(({ name, ...texts }) => (
        <SwitchRow
          key={name}
          {...texts}
          value={values[name]}
          onChange={(value) => setSwitch(name, value)}
        />
      ))}
    </RowGroup>
  );
}
