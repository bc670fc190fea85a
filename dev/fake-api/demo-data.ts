import dayjs from 'dayjs';

import type { CurrentUser } from '@/api/generated';

import type { FakeApi } from '.';

/** Adds a small company, in which each label is the tool's tag, and returns its users. */
export function seedDemoData({ database, applyAction }: FakeApi): CurrentUser[] {
  database.addUser({ display_name: 'Maya Chen', email: 'maya@example.com', role: 'admin' });
  const luis = database.addUser({ display_name: 'Luis Ortega', email: 'luis@example.com' });
  const sam = database.addUser({ display_name: 'Sam Okafor', email: 'sam@example.com' });

  function addTool(name: string, tag: string, category: string, location: string): string {
    const fields = { name, asset_tag: tag, qr_value: tag, category, location, default_due_days: 3 };
    return database.addTool(fields).id;
  }

  function checkOutTool(toolId: string, user: CurrentUser, ageInHours: number): void {
    const occurredAt = dayjs().subtract(ageInHours, 'hour').toISOString();
    applyAction({ kind: 'check_out', payload: { condition: 'good' }, toolId, user, occurredAt });
  }

  addTool('Impact Drill', 'D-01', 'Drills', 'Shelf A1');
  addTool('Laser Level', 'M-03', 'Measuring', 'Cabinet 2');
  addTool('Cable Cutter', 'H-22', 'Hand tools', 'Shelf B2');
  addTool('Step Ladder', 'L-06', 'Ladders', 'Yard rack');
  checkOutTool(addTool('Circular Saw', 'S-07', 'Saws', 'Shelf A3'), luis, 5);
  checkOutTool(addTool('Pipe Wrench', 'H-09', 'Hand tools', 'Shelf B1'), luis, 100);
  checkOutTool(addTool('Extension Ladder', 'L-02', 'Ladders', 'Yard rack'), sam, 26);
  applyAction({
    kind: 'report_problem',
    toolId: addTool('Angle Grinder', 'G-04', 'Grinders', 'Shelf A2'),
    user: luis,
    payload: {
      title: 'Guard will not lock',
      description: 'It turns with the wheel, so I stopped using it.',
      severity: 'high',
    },
  });
  return database.users;
}
