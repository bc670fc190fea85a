import { screen } from '@testing-library/react-native';

import type { CurrentUser, Ticket, Tool } from '@/api/generated';

import { createBaseScenario } from '../support/base-scenario';
import { checkOutOnServer, reportProblemOnServer } from '../support/field-steps';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  type TestApp,
} from '../support/render-app';

let app: TestApp;
let admin: CurrentUser;
let reporter: CurrentUser;
let drill: Tool;
let ticket: Ticket;

function addHighTicket(title: string): Ticket {
  return reportProblemOnServer(app, drill, reporter, { title, description: 'It smells burnt.' });
}

function renderTicket(user: CurrentUser) {
  return app.renderApp(user, `/tickets/${ticket.id}`);
}

beforeEach(() => {
  ({ app, admin, employee: reporter, drill } = createBaseScenario());
  ticket = addHighTicket('Damaged cord');
});

it('shows the return photo and note in the ticket of a faulty return', async () => {
  const tool = checkOutOnServer(app, app.database.addTool(), reporter);
  const report = { title: 'Loose chuck', description: '', severity: 'low' } as const;
  app.fakeApi.applyAction({
    kind: 'check_in',
    toolId: tool.id,
    user: reporter,
    payload: { condition: 'issue', note: 'Dropped it', ticket: report },
    returnPhotoKeys: ['return-photo'],
  });

  await app.renderApp(admin, `/tickets/${app.database.tickets.at(-1)!.id}`);

  expect(screen.getByText('Dropped it')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'View photo 1 of 1' })).toBeOnTheScreen();
});

describe('access', () => {
  it('shows the reporter the ticket without the admin actions', async () => {
    await renderTicket(reporter);

    expect(screen.getByText('It smells burnt.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start work' })).not.toBeOnTheScreen();
  });

  it('is refused to another employee', async () => {
    await renderTicket(app.database.addUser());

    expect(screen.getByText("Can't find this ticket")).toBeOnTheScreen();
  });
});

describe('status and assignment', () => {
  it('assigns the ticket to the admin without starting it', async () => {
    await renderTicket(admin);

    await pressButton('Assign to me');

    expect(await screen.findByText('Assigned to you')).toBeOnTheScreen();
    expect(ticket.status).toBe('open');
  });

  it('assigns an unassigned ticket to the admin who starts it', async () => {
    await renderTicket(admin);

    await pressButton('Start work');

    expect(ticket).toMatchObject({ status: 'in_progress', assignee_id: admin.id });
  });

  it("keeps another admin's assignment when work starts", async () => {
    const colleague = app.database.addUser({ role: 'admin' });
    ticket.assignee_id = colleague.id;
    await renderTicket(admin);

    await pressButton('Start work');

    expect(ticket).toMatchObject({ status: 'in_progress', assignee_id: colleague.id });
  });

  it('shows the current status when another admin moved the ticket first', async () => {
    await renderTicket(admin);
    ticket.status = 'in_progress';

    await pressButton('Start work');

    expect(await screen.findByText("Couldn't update the ticket")).toBeOnTheScreen();
    expect(await screen.findByLabelText(/Status: In progress/)).toBeOnTheScreen();
  });

  it('closes a resolved ticket after a confirmation', async () => {
    ticket.status = 'resolved';
    await renderTicket(admin);

    await pressButton('Close ticket');
    await pressButton('Close it');

    expect(await screen.findByText('Dana Reyes closed this')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Reopen' })).not.toBeOnTheScreen();
  });

  it('takes the tool out of service when a High ticket is reopened', async () => {
    ticket.status = 'resolved';
    app.database.saveTool({ ...drill, status: 'available' });
    await renderTicket(admin);

    await pressButton('Reopen');
    await pressButton('Reopen it');

    expect(await screen.findByText('Needs repair')).toBeOnTheScreen();
  });
});

describe('resolving', () => {
  async function openResolveSheet() {
    ticket.status = 'in_progress';
    await renderTicket(admin);
    await pressButton('Resolve ticket');
  }

  it('saves the note and returns the tool to service when Good is confirmed', async () => {
    await openResolveSheet();

    await pressControl('radio', 'Good');
    await fillField('Resolution note (optional)', 'Fitted a new cord.');
    await pressButton('Mark as resolved');

    expect(await screen.findByText('Fitted a new cord.')).toBeOnTheScreen();
    expect(app.database.getTool(drill.id).status).toBe('available');
  });

  it('keeps the tool out of service when Good is not confirmed', async () => {
    await openResolveSheet();

    await pressControl('radio', 'Not confirmed');
    await pressButton('Mark as resolved');

    expect(ticket.status).toBe('resolved');
    expect(app.database.getTool(drill.id).status).toBe('needs_repair');
  });

  it("requires a condition for the tool's last open ticket", async () => {
    await openResolveSheet();

    await pressButton('Mark as resolved');

    expect(screen.getByRole('alert')).toHaveTextContent(/Choose a condition/);
    expect(ticket.status).toBe('in_progress');
  });

  it('asks for no condition while the tool has another open ticket', async () => {
    addHighTicket('Chuck slips');

    await openResolveSheet();

    expect(screen.getByText('It has 1 other open ticket.')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Good' })).not.toBeOnTheScreen();
  });

  it('keeps the note when the phone is offline', async () => {
    await openResolveSheet();
    await pressControl('radio', 'Good');
    await fillField('Resolution note (optional)', 'Fitted a new cord.');
    await app.setOnline(false);

    await pressButton('Mark as resolved');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Can't reach the server/);
    expect(screen.getByLabelText('Resolution note (optional)')).toHaveDisplayValue(
      'Fitted a new cord.',
    );
  });
});

describe('comments', () => {
  async function sendComment(text: string) {
    await fillField('Comment', text);
    await pressButton('Send comment');
    await advanceTime(100);
  }

  it('lists comments and status changes in order of time', async () => {
    await renderTicket(admin);

    await sendComment('Cord ordered');
    await pressButton('Start work');
    await advanceTime(100);

    const [first, second] = screen.getAllByText(/Cord ordered|started work/);
    expect(first).toHaveTextContent('Cord ordered');
    expect(second).toHaveTextContent('Dana Reyes started work');
  });

  it('cannot send a blank comment', async () => {
    await renderTicket(reporter);

    await fillField('Comment', '  \n');

    expect(screen.getByRole('button', { name: 'Send comment' })).toBeDisabled();
  });

  it('adds one comment when it is sent again after a lost reply', async () => {
    await renderTicket(reporter);
    const restoreRoute = app.fakeApi.overrideRoute(
      'POST /tickets/{ticket_id}/comments',
      (_request, runRoute) => {
        runRoute();
        return 'network_error';
      },
    );
    await sendComment('Any news?');
    restoreRoute();

    await pressButton('Send comment');
    await advanceTime(100);

    expect(screen.getAllByText('Any news?')).toHaveLength(1);
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('');
  });

  it('asks before leaving with an unsent comment', async () => {
    await renderTicket(reporter);
    await fillField('Comment', 'Any news?');

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});
