import { act, fireEvent, screen } from '@testing-library/react-native';

import type { CurrentUser, Ticket, Tool } from '@/api/generated';
import type { TicketFields } from '@/lib/pending-action';

import { advanceTime, pressButton, type TestApp } from './render-app';

/** Checks `tool` out on the server, as another phone would. */
export function checkOutOnServer(app: TestApp, tool: Tool, user: CurrentUser): Tool {
  const payload = { condition: 'good' } as const;
  return app.fakeApi.applyAction({ kind: 'check_out', toolId: tool.id, user, payload });
}

/** Opens a ticket on the server. The default is a High ticket, "Won't turn on". */
export function reportProblemOnServer(
  app: TestApp,
  tool: Tool,
  user: CurrentUser,
  fields: Partial<TicketFields> = {},
): Ticket {
  const payload = { title: "Won't turn on", description: '', severity: 'high', ...fields } as const;
  app.fakeApi.applyAction({ kind: 'report_problem', toolId: tool.id, user, payload });
  return app.database.tickets.at(-1)!;
}

/** Lets the running app pull what a test has changed on the server. */
export async function deliverServerChanges(app: TestApp): Promise<void> {
  await act(async () => app.fakeApi.announceChange());
  await advanceTime(1100);
}

export async function scanLabel(app: TestApp, value: string): Promise<void> {
  await app.services.camera.scanCode(value);
  await advanceTime(10);
}

export async function addPhoto(): Promise<void> {
  await pressButton('Add photo');
  await pressButton('Take photo');
}

/** Presses within one frame, before the button can disable itself. */
export async function pressRepeatedly(name: string, pressCount: number): Promise<void> {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    for (let index = 0; index < pressCount; index += 1) fireEvent.press(button);
  });
  await advanceTime(100);
}

/** Makes every write to the phone's storage fail, and silences the warnings that this logs. */
export function failStorageWrites(app: TestApp): void {
  jest.spyOn(app.services.storage, 'setItem').mockRejectedValue(new Error('Disk full'));
  jest.spyOn(console, 'warn').mockImplementation();
}
