import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/context/services';
import { useSyncEngine } from '@/hooks/use-sync-engine';
import { OnlineWriter, type WriteContext } from '@/sync/online-writer';

export type WriteFields<Request> = Omit<Request, 'client_id'>;

/**
 * The mutation for every write that needs a connection. It fails at once when offline. On success
 * it caches a returned tool and refetches the queries on screen.
 *
 * Pass `getTargetId` when one component writes to several records, such as the rows of a list, so
 * that each has its own `client_id`.
 */
export function useOnlineWrite<Result, Input = void>(
  sendRequest: (input: Input, context: WriteContext) => Promise<Result>,
  getTargetId?: (input: Input) => string,
): UseMutationResult<Result, Error, Input> {
  const engine = useSyncEngine();
  const { createUuid } = useServices();
  const [writer] = useState(() => new OnlineWriter(engine, createUuid));
  return useMutation({
    mutationFn: (input) =>
      writer.sendWrite(getTargetId?.(input) ?? '', (context) => sendRequest(input, context)),
  });
}
