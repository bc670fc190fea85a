import { act } from '@testing-library/react-native';

import { useEvents, useToolEvents } from '@/hooks/use-events';
import { useSubmitAction } from '@/hooks/use-submit-action';
import { useToolDetail } from '@/hooks/use-tools';

import { advanceTime } from '../support/render-app';
import {
  buildCheckOut,
  buildFaultyCheckIn,
  buildProblemReport,
  CHECK_OUT_ROUTE,
  TICKET,
} from '../sync/scenario';

import { createHookScenario } from './render-data-hook';

it('puts pending events above the history, with their local photos', async () => {
  const { database, drill, maya, renderDataHook, setOnline } = await createHookScenario();
  database.addEvent(drill, maya, { type: 'tool_created' });
  const { result } = await renderDataHook(() => ({
    ...useSubmitAction(),
    ...useToolEvents(drill.id),
  }));
  await setOnline(false);

  await act(() => result.current.submitAction(buildCheckOut(drill)));
  await act(() => result.current.submitAction(buildFaultyCheckIn(drill)));

  expect(result.current.events).toMatchObject([
    { type: 'ticket_opened', is_pending: true, ticket_title: TICKET.title },
    { type: 'check_in', is_pending: true, local_photo_uris: [expect.stringMatching(/^file:/)] },
    { type: 'check_out', is_pending: true, holder_name: 'Maya Chen' },
    { type: 'tool_created' },
  ]);
});

it('shows an event once while its reply is lost', async () => {
  const { fakeApi, drill, renderDataHook } = await createHookScenario();
  const { result } = await renderDataHook(() => ({
    ...useSubmitAction(),
    ...useToolEvents(drill.id),
  }));
  fakeApi.overrideRoute(CHECK_OUT_ROUTE, (_, runRoute) => {
    runRoute();
    return 'timeout';
  });

  await act(() => result.current.submitAction(buildCheckOut(drill)));
  await advanceTime(100);

  expect(result.current.events).toEqual(fakeApi.database.events);
});

it('applies the filter to pending events', async () => {
  const { drill, luis, renderDataHook, setOnline } = await createHookScenario();
  const { result } = await renderDataHook(() => ({
    ...useSubmitAction(),
    ...useEvents({ user: luis.id }),
  }));
  await setOnline(false);

  const payload = { condition: 'good', holder: luis } as const;
  await act(() => result.current.submitAction(buildProblemReport(drill)));
  await act(() => result.current.submitAction({ ...buildCheckOut(drill), payload }));

  expect(result.current.events).toMatchObject([{ type: 'check_out' }]);
});

it("lists a pending report among a tool's open tickets", async () => {
  const { drill, renderDataHook, setOnline } = await createHookScenario();
  const { result } = await renderDataHook(() => ({
    ...useSubmitAction(),
    ...useToolDetail(drill.id),
  }));
  await setOnline(false);

  await act(() => result.current.submitAction(buildProblemReport(drill)));

  expect(result.current.openTickets).toMatchObject([{ title: TICKET.title, is_pending: true }]);
});

it('loads the next page on request', async () => {
  const { database, drill, maya, renderDataHook } = await createHookScenario();
  while (database.events.length < 60) database.addEvent(drill, maya, { type: 'tool_edited' });
  const { result } = await renderDataHook(() => useToolEvents(drill.id));

  await act(async () => result.current.loadMore());
  await advanceTime(10);

  expect(result.current.events).toHaveLength(60);
  expect(result.current.hasNextPage).toBe(false);
});

it('keeps the last-seen history through two restarts offline', async () => {
  const { database, drill, maya, renderDataHook, setOnline } = await createHookScenario();
  database.addEvent(drill, maya, { type: 'tool_created' });
  async function loadEventsAndUnmount() {
    const { result, unmount } = await renderDataHook(() => useToolEvents(drill.id));
    await advanceTime(5000);
    unmount();
    return result.current.events;
  }
  await loadEventsAndUnmount();
  await setOnline(false);
  await loadEventsAndUnmount();

  const events = await loadEventsAndUnmount();

  expect(events).toMatchObject([{ type: 'tool_created' }]);
});

it('refetches a failed query when the network returns', async () => {
  const { drill, renderDataHook, setOnline } = await createHookScenario();
  const { result } = await renderDataHook(() => useToolEvents(drill.id));
  await setOnline(false);
  await act(() => result.current.refetch());

  await setOnline(true);
  await advanceTime(10);

  expect(result.current.isError).toBe(false);
});

it('refetches nothing when a poll finds no change', async () => {
  const { fakeApi, drill, renderDataHook } = await createHookScenario();
  await renderDataHook(() => useToolEvents(drill.id));
  const countRequests = () =>
    ['GET /me', 'GET /tools/{tool_id}/events'].map((route) => fakeApi.listRequests(route).length);
  const requestCounts = countRequests();

  await advanceTime(180_000);

  expect(countRequests()).toEqual(requestCounts);
});
