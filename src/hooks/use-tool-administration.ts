import type { ChangeDueTimeRequest, Tool } from '@/api/generated';
import { useOnlineWrite, type WriteFields } from '@/hooks/use-online-write';

export function useChangeDueTime(toolId: string) {
  return useOnlineWrite((fields: WriteFields<ChangeDueTimeRequest>, { api, clientId }) =>
    api.changeDueTime(toolId, { ...fields, client_id: clientId }),
  );
}

export function useWriteOffTool(toolId: string) {
  return useOnlineWrite((note: string, { api, clientId }) =>
    api.writeOffTool(toolId, { client_id: clientId, note }),
  );
}

export function useRetireTool() {
  return useOnlineWrite(
    (tool: Tool, { api, clientId }) => api.retireTool(tool.id, { client_id: clientId }),
    (tool) => tool.id,
  );
}

export function useConfirmToolGood() {
  return useOnlineWrite(
    (tool: Tool, { api, clientId }) => api.confirmToolGood(tool.id, { client_id: clientId }),
    // A later repair of the same tool must not replay the response of an earlier confirmation.
    (tool) => `${tool.id}/${tool.revision}`,
  );
}
