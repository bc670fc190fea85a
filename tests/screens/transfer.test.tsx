import { screen } from '@testing-library/react-native';

import { deliverServerChanges } from '../support/field-steps';
import {
  buildOffer,
  createLoanScenario,
  NO_OFFER,
  type LoanScenario,
} from '../support/loan-scenario';
import { fillField, pressButton, pressControl } from '../support/render-app';

const OFFER_ROUTE = 'POST /tools/{tool_id}/transfer/offer';
const CANCEL_ROUTE = 'POST /tools/{tool_id}/transfer/cancel';
const DECLINE_ROUTE = 'POST /tools/{tool_id}/transfer/decline';
const ACCEPT_ROUTE = 'POST /tools/{tool_id}/transfer/accept';

let app: LoanScenario;

beforeEach(() => {
  app = createLoanScenario();
});

describe('the holder', () => {
  it('offers a tool to a colleague, and keeps it', async () => {
    app.stubDrillRoute(OFFER_ROUTE, buildOffer(app.colleague));
    await app.renderApp(app.holder, '/my-tools');

    await pressButton('Hand over: Impact Drill');
    await pressControl('radio', 'Sam Okafor');
    await pressButton('Offer to Sam Okafor');

    expect(await screen.findByText('Offered to Sam Okafor')).toBeOnTheScreen();
    expect(app.fakeApi.listRequests(OFFER_ROUTE)).toMatchObject([
      { body: { recipient_id: app.colleague.id } },
    ]);
  });

  it('searches the other users, ignoring case and accents', async () => {
    app.database.addUser({ display_name: 'Luísa Brandão' });
    await app.renderApp(app.holder, `/offer-transfer?toolId=${app.drill.id}`);

    await fillField('Search by name', 'LUIS');

    expect(screen.getByRole('radio')).toHaveTextContent(/Luísa Brandão/);
  });

  it('is told that a handover needs a connection', async () => {
    await app.renderApp(app.holder, `/offer-transfer?toolId=${app.drill.id}`);

    await app.setOnline(false);

    expect(screen.getByText('A handover needs a connection.')).toBeOnTheScreen();
  });

  it('is told once that the phone is offline when no colleagues are cached', async () => {
    await app.renderApp(app.holder, '/my-tools');
    await app.setOnline(false);

    await pressButton('Hand over: Impact Drill');

    expect(await screen.findByText(/to load your colleagues/)).toBeOnTheScreen();
    expect(screen.getAllByText("You're offline")).toHaveLength(1);
  });

  it('retries an offer that timed out with the same client_id', async () => {
    app.fakeApi.overrideRoute(OFFER_ROUTE, 'timeout');
    await app.renderApp(app.holder, `/offer-transfer?toolId=${app.drill.id}`);
    await pressControl('radio', 'Sam Okafor');
    await pressButton('Offer to Sam Okafor');
    expect(await screen.findByRole('alert')).toHaveTextContent(/took too long/);

    await pressButton('Offer to Sam Okafor');

    const [firstRequest, secondRequest] = app.fakeApi.listRequests(OFFER_ROUTE);
    expect(secondRequest!.body).toEqual(firstRequest!.body);
  });

  it('cancels an offer by its id', async () => {
    app.updateDrill(buildOffer(app.colleague));
    app.stubDrillRoute(CANCEL_ROUTE, NO_OFFER);
    await app.renderApp(app.holder, '/my-tools');

    await pressButton('Cancel offer: Impact Drill');

    expect(await screen.findByText('Handover cancelled')).toBeOnTheScreen();
    expect(app.fakeApi.listRequests(CANCEL_ROUTE)).toMatchObject([
      { body: { offer_id: 'offer-1' } },
    ]);
  });
});

describe('the recipient', () => {
  beforeEach(async () => {
    app.updateDrill(buildOffer(app.colleague));
    await app.renderApp(app.colleague, '/my-tools');
  });

  it('accepts the offer by its id, with a condition and a note', async () => {
    app.stubDrillRoute(ACCEPT_ROUTE, { ...NO_OFFER, holder_id: app.colleague.id });

    await pressButton('Accept: Impact Drill');
    await pressControl('radio', 'Usable with issue');
    await fillField('Note (optional)', 'Loose chuck');
    await pressButton('Accept tool');

    expect(await screen.findByRole('button', { name: 'Check in: Impact Drill' })).toBeOnTheScreen();
    expect(app.fakeApi.listRequests(ACCEPT_ROUTE)).toMatchObject([
      { body: { offer_id: 'offer-1', condition: 'issue', note: 'Loose chuck' } },
    ]);
  });

  it('must choose a condition', async () => {
    await pressButton('Accept: Impact Drill');

    await pressButton('Accept tool');

    expect(screen.getByText("Choose the tool's condition")).toBeOnTheScreen();
    expect(app.fakeApi.listRequests(ACCEPT_ROUTE)).toEqual([]);
  });

  it('reports a tool that is not working instead of accepting it, and keeps the note', async () => {
    await pressButton('Accept: Impact Drill');
    await fillField('Note (optional)', 'Motor is dead');

    await pressControl('radio', 'Not working');
    expect(screen.queryByRole('button', { name: 'Accept tool' })).toBeNull();
    await pressButton('Report problem');

    expect(screen.getByDisplayValue('Motor is dead')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'High' })).toBeChecked();
  });

  it('declines the offer after a confirmation', async () => {
    app.stubDrillRoute(DECLINE_ROUTE, NO_OFFER);

    await pressButton('Decline: Impact Drill');
    await pressButton('Yes, decline');

    expect(await screen.findByText('Handover declined')).toBeOnTheScreen();
    expect(screen.queryByText('Offered to you')).toBeNull();
  });

  it('is told when the offer is cancelled while the sheet is open', async () => {
    await pressButton('Accept: Impact Drill');

    app.updateDrill(NO_OFFER);
    await deliverServerChanges(app);

    expect(screen.getByText('No longer on offer')).toBeOnTheScreen();
  });
});
