import { getErrorBody } from '@/api/errors';
import type { CreateToolRequest, ErrorResponse, Tool, UpdateToolRequest } from '@/api/generated';
import { useOnlineWrite, type WriteFields } from '@/hooks/use-online-write';
import type { WriteContext } from '@/sync/online-writer';

/** Receives the `qr_value_in_use` refusal, and resolves to true to take the label from its tool. */
type ConfirmLabelMove = (refusal: ErrorResponse) => Promise<boolean>;

interface ToolWrite<Request> {
  fields: WriteFields<Request>;
  /** A local photo to upload and set as the tool's photo. */
  photoUri?: string | null;
}

async function buildRequest<Request>(
  { fields, photoUri }: ToolWrite<Request>,
  { clientId, uploadPhoto }: WriteContext,
) {
  const request = { ...fields, client_id: clientId };
  return photoUri ? { ...request, photo_key: await uploadPhoto(photoUri) } : request;
}

async function sendWithLabelMove(
  sendRequest: (labelOwnerId?: string | null) => Promise<Tool>,
  confirmLabelMove: ConfirmLabelMove,
): Promise<Tool | null> {
  try {
    return await sendRequest();
  } catch (error) {
    const refusal = getErrorBody(error);
    if (refusal?.code !== 'qr_value_in_use') throw error;
    return (await confirmLabelMove(refusal)) ? sendRequest(refusal.tool_id) : null;
  }
}

/** The mutation's result is null if the user declines to move the label; nothing is saved then. */
export function useCreateTool(confirmLabelMove: ConfirmLabelMove) {
  return useOnlineWrite(async (write: ToolWrite<CreateToolRequest>, context) => {
    const request = await buildRequest(write, context);
    return sendWithLabelMove(
      (ownerId) => context.api.createTool({ ...request, move_qr_from_tool_id: ownerId }),
      confirmLabelMove,
    );
  });
}

/** Changes only the `fields` that are present. The result is null as for `useCreateTool`. */
export function useUpdateTool(confirmLabelMove: ConfirmLabelMove) {
  return useOnlineWrite(
    async (write: ToolWrite<UpdateToolRequest> & { toolId: string }, context) => {
      const request = await buildRequest(write, context);
      return sendWithLabelMove(
        (ownerId) =>
          context.api.updateTool(write.toolId, { ...request, move_qr_from_tool_id: ownerId }),
        confirmLabelMove,
      );
    },
    (write) => write.toolId,
  );
}
