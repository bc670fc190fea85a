import { useSyncStatus } from '@/hooks/use-sync-status';
import { useIsToolPending, useTool, useTools } from '@/hooks/use-tools';

import { advanceTime } from '../support/render-app';

import { createHookScenario } from './render-data-hook';

it('keeps the identity of every tool but the changed one', async () => {
  const { fakeApi, database, drill, renderDataHook } = await createHookScenario();
  while (database.tools.size < 20) database.addTool();
  const { result } = await renderDataHook(() => useTools());
  const previousTools = result.current;

  database.saveTool({ ...drill, location: 'Van 2' });
  fakeApi.announceChange();
  await advanceTime(100);

  const newTools = result.current.filter((tool) => !previousTools.includes(tool));
  expect(newTools).toMatchObject([{ id: drill.id, location: 'Van 2' }]);
});

it('does not render the reader of one tool when another tool changes', async () => {
  const { fakeApi, database, drill, renderDataHook } = await createHookScenario();
  const onRender = jest.fn();
  await renderDataHook(() => onRender(useTool(drill.id), useIsToolPending(drill.id)));
  onRender.mockClear();

  database.addTool();
  fakeApi.announceChange();
  await advanceTime(100);

  expect(onRender).not.toHaveBeenCalled();
});

it('reports why the first load failed, until a pull succeeds', async () => {
  const { renderDataHook, setOnline } = await createHookScenario();
  await setOnline(false);
  const { result } = await renderDataHook(useSyncStatus);
  expect(result.current).toMatchObject({ isFirstLoad: true, loadError: { code: 'network_error' } });

  await setOnline(true);
  await advanceTime(10);

  expect(result.current).toMatchObject({ isOnline: true, isFirstLoad: false, loadError: null });
});
