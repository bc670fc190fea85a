import type { AxiosInstance } from 'axios';

import { getResponseData } from '@/api/client';
import type {
  AcceptTransferRequest,
  EndTransferRequest,
  OfferTransferRequest,
  Tool,
} from '@/api/generated';

export function createTransferApi(http: AxiosInstance) {
  return {
    offerTransfer: (toolId: string, body: OfferTransferRequest) =>
      http.post<Tool>(`/tools/${toolId}/transfer/offer`, body).then(getResponseData),

    cancelTransfer: (toolId: string, body: EndTransferRequest) =>
      http.post<Tool>(`/tools/${toolId}/transfer/cancel`, body).then(getResponseData),

    declineTransfer: (toolId: string, body: EndTransferRequest) =>
      http.post<Tool>(`/tools/${toolId}/transfer/decline`, body).then(getResponseData),

    acceptTransfer: (toolId: string, body: AcceptTransferRequest) =>
      http.post<Tool>(`/tools/${toolId}/transfer/accept`, body).then(getResponseData),
  };
}
