import type { AcceptTransferRequest } from '@/api/generated';
import { useOnlineWrite, type WriteFields } from '@/hooks/use-online-write';

interface EndTransferInput {
  operation: 'cancelTransfer' | 'declineTransfer';
  toolId: string;
  offerId: string;
}

export function useOfferTransfer(toolId: string) {
  return useOnlineWrite((recipientId: string, { api, clientId }) =>
    api.offerTransfer(toolId, { client_id: clientId, recipient_id: recipientId }),
  );
}

export function useAcceptTransfer(toolId: string) {
  return useOnlineWrite((fields: WriteFields<AcceptTransferRequest>, { api, clientId }) =>
    api.acceptTransfer(toolId, { ...fields, client_id: clientId }),
  );
}

/** Ends an offer without a change of holder: the holder cancels it or the recipient declines. */
export function useEndTransfer() {
  return useOnlineWrite(
    ({ operation, toolId, offerId }: EndTransferInput, { api, clientId }) =>
      api[operation](toolId, { client_id: clientId, offer_id: offerId }),
    ({ offerId }) => offerId,
  );
}
