import { type ReactElement, useState } from 'react';

import { SwitchRow } from '@/components/forms/switch-row';
import { RowGroup } from '@/components/ui/row-group';

import type { FakeApi } from '../../fake-api';

const SWITCHES = [
  { name: 'isOffline', title: 'Offline', subtitle: 'No request gets a reply' },
  { name: 'isSlow', title: 'Slow', subtitle: 'Each reply is delayed' },
  { name: 'hasConflict', title: 'Conflict', subtitle: 'A colleague checks the tool out first' },
] as const;

export function FakeApiSwitches({ fakeApi }: { fakeApi: FakeApi }): ReactElement {
  const [values, setValues] = useState({ ...fakeApi.switches });

  function setSwitch(name: keyof typeof values, value: boolean): void {
    const nextValues = { ...values, [name]: value };
    setValues(nextValues);
    Object.assign(fakeApi.switches, nextValues);
    // A real socket reports its reconnection in the same way.
    fakeApi.announceChange();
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
