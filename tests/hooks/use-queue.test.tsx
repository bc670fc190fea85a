import { act, render, screen } from '@testing-library/react-native';
import { Pressable } from 'react-native';

import {
  useFailureNotices,
  useQueue,
  useQueueCounts,
  useSendAsProblemReport,
} from '@/hooks/use-queue';
import { useSubmitAction } from '@/hooks/use-submit-action';

import { advanceTime, pressButton } from '../support/render-app';
import { buildCheckOut, buildFaultyCheckIn, CHECK_OUT_ROUTE } from '../sync/scenario';

import { createHookScenario } from './render-data-hook';

it('delivers the notice of an action that failed before any screen had mounted', async () => {
  const { fakeApi, drill, luis, renderDataHook, setOnline } = await createHookScenario();
  const form = await renderDataHook(useSubmitAction);
  await setOnline(false);
  await act(() => form.result.current.submitAction(buildCheckOut(drill)));
  form.unmount();
  fakeApi.applyAction({ ...buildCheckOut(drill), user: luis });
  fakeApi.switches.isOffline = false;
  const onFailure = jest.fn();

  await renderDataHook(() => useFailureNotices(onFailure));

  expect(onFailure.mock.calls).toMatchObject([
    [{ title: 'Check out Impact Drill', reason: 'Already checked out by Luis Ortega' }],
  ]);
});

it('keeps one failed action when a refused form is saved again', async () => {
  const { drill, renderDataHook } = await createHookScenario();
  const { result } = await renderDataHook(() => ({ ...useSubmitAction(), ...useQueueCounts() }));

  await act(() => result.current.submitAction(buildFaultyCheckIn(drill)));
  await act(() => result.current.submitAction(buildFaultyCheckIn(drill)));

  expect(result.current).toMatchObject({ unsentCount: 1, attentionCount: 1 });
});

it('sends a converted action at once', async () => {
  const { database, drill, renderDataHook } = await createHookScenario();
  const { result } = await renderDataHook(() => ({
    ...useSubmitAction(),
    queue: useQueue(),
    sendAsReport: useSendAsProblemReport().mutate,
  }));
  await act(() => result.current.submitAction(buildFaultyCheckIn(drill)));

  await act(async () => result.current.sendAsReport(result.current.queue[0]!.action.client_id));
  await advanceTime(10);

  expect(database.tickets).toHaveLength(1);
  expect(result.current.queue).toEqual([]);
});

it('announces a refusal that arrives just after the user has dismissed the form', async () => {
  const { fakeApi, drill, luis, Providers } = await createHookScenario();
  const onFailure = jest.fn();
  function Form() {
    const { submitAction } = useSubmitAction();
    return (
      <Pressable
        role="button"
        aria-label="Confirm"
        onPress={() => submitAction(buildCheckOut(drill))}
      />
    );
  }
  function App({ isFormOpen }: { isFormOpen: boolean }) {
    useFailureNotices(onFailure);
    return isFormOpen && <Form />;
  }
  render(<App isFormOpen />, { wrapper: Providers });
  await advanceTime(100);
  fakeApi.applyAction({ ...buildCheckOut(drill), user: luis });
  fakeApi.overrideRoute(
    CHECK_OUT_ROUTE,
    (_, runRoute) => new Promise((resolve) => setTimeout(() => resolve(runRoute()), 1000)),
  );
  await pressButton('Confirm');

  screen.rerender(<App isFormOpen={false} />);
  await advanceTime(1000);

  expect(onFailure).toHaveBeenCalledTimes(1);
});
