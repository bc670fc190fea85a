import { act } from '@testing-library/react-native';

import { getErrorMessage } from '@/api/errors';
import { useToolEvents } from '@/hooks/use-events';
import { useOnlineWrite } from '@/hooks/use-online-write';
import { useTools } from '@/hooks/use-tools';

import { advanceTime } from '../support/render-app';

import { createHookScenario } from './render-data-hook';

async function renderToolForm() {
  const scenario = await createHookScenario();
  const { result } = await scenario.renderDataHook(() => ({
    saws: useTools({ query: 'saw' }),
    write: useOnlineWrite(async (tag: string, { api, clientId, uploadPhoto }) =>
      api.createTool({
        client_id: clientId,
        name: 'Saw',
        asset_tag: tag,
        photo_key: await uploadPhoto('file:///cache/saw.jpg'),
      }),
    ),
  }));

  async function saveForm(tag: string) {
    await act(async () => result.current.write.mutate(tag));
    await advanceTime(10);
  }

  async function saveFormAndLoseReply(tag: string) {
    const restoreRoute = scenario.fakeApi.overrideRoute('POST /tools', (_, runRoute) => {
      runRoute();
      return 'timeout';
    });
    await saveForm(tag);
    restoreRoute();
  }

  return { ...scenario, result, saveForm, saveFormAndLoseReply };
}

it('caches the returned tool without waiting for a pull', async () => {
  const { fakeApi, result, saveForm } = await renderToolForm();
  fakeApi.overrideRoute('GET /tools', 'timeout');

  await saveForm('S-01');

  expect(result.current.saws).toMatchObject([{ asset_tag: 'S-01' }]);
});

it('fails at once when offline', async () => {
  const { result, saveForm, setOnline } = await renderToolForm();
  await setOnline(false);

  await saveForm('S-01');

  expect(getErrorMessage(result.current.write.error)).toContain("Can't reach the server");
});

it('writes once when the same form is saved again after a lost reply', async () => {
  const { result, saveForm, saveFormAndLoseReply } = await renderToolForm();
  await saveFormAndLoseReply('S-01');

  await saveForm('S-01');

  expect(result.current.write.isSuccess).toBe(true);
  expect(result.current.saws).toHaveLength(1);
});

it('says that the first save was committed when a changed form follows a lost reply', async () => {
  const { result, saveForm, saveFormAndLoseReply } = await renderToolForm();
  await saveFormAndLoseReply('S-01');

  await saveForm('S-02');

  expect(getErrorMessage(result.current.write.error)).toContain('earlier change was saved');
  expect(result.current.saws).toMatchObject([{ asset_tag: 'S-01' }]);
});

it('accepts the changed form once the user has been told', async () => {
  const { result, saveForm, saveFormAndLoseReply } = await renderToolForm();
  await saveFormAndLoseReply('S-01');
  await saveForm('S-02');

  await saveForm('S-02');

  expect(result.current.saws).toHaveLength(2);
});

it('uses a new client_id after a success', async () => {
  const { result, saveForm } = await renderToolForm();
  await saveForm('S-01');

  await saveForm('S-02');

  expect(result.current.saws).toHaveLength(2);
});

it('gives simultaneous writes to different targets their own client_id', async () => {
  const { database, drill, renderDataHook } = await createHookScenario();
  const saw = database.addTool();
  const { result } = await renderDataHook(() =>
    useOnlineWrite(
      (toolId: string, { api, clientId }) => api.retireTool(toolId, { client_id: clientId }),
      (toolId) => toolId,
    ),
  );

  await act(async () => [drill, saw].forEach((tool) => result.current.mutate(tool.id)));
  await advanceTime(10);

  expect([...database.tools.values()].map((tool) => tool.status)).toEqual(['retired', 'retired']);
});

it('refetches the queries on screen, also when no pull gets through', async () => {
  const { fakeApi, drill, renderDataHook } = await createHookScenario();
  const { result } = await renderDataHook(() => ({
    events: useToolEvents(drill.id).events,
    write: useOnlineWrite((_, { api, clientId }) =>
      api.retireTool(drill.id, { client_id: clientId }),
    ),
  }));
  fakeApi.overrideRoute('GET /tools', 'timeout');

  await act(async () => result.current.write.mutate());
  await advanceTime(10);

  expect(result.current.events).toMatchObject([{ type: 'tool_retired' }]);
});
