import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { FakeReply, FakeRequest } from './server';

export type FakeOutcome = FakeReply | 'network_error' | 'timeout';

function parseBody(data: unknown): FakeRequest['body'] {
  if (data instanceof FormData) return Object.fromEntries(data.entries());
  return typeof data === 'string' ? JSON.parse(data) : {};
}

function createRequest({
  method,
  url,
  params,
  data,
  headers,
}: InternalAxiosRequestConfig): FakeRequest {
  return {
    line: `${method?.toUpperCase()} ${url}`,
    query: params ?? {},
    body: parseBody(data),
    token: String(headers.get('Authorization') ?? '').replace('Bearer ', ''),
    deviceTime: Date.parse(String(headers.get('X-Device-Time'))),
  };
}

/** Replies in JSON text, as a network would, so that the app shares no object with the fake. */
export function createAdapter(
  sendRequest: (request: FakeRequest) => Promise<FakeOutcome>,
): AxiosAdapter {
  return async (config) => {
    const outcome = await sendRequest(createRequest(config));
    if (outcome === 'network_error') throw new AxiosError(outcome, AxiosError.ERR_NETWORK, config);
    if (outcome === 'timeout') throw new AxiosError(outcome, AxiosError.ETIMEDOUT, config);
    const { status, body } = outcome;
    const data = typeof body === 'string' ? body : JSON.stringify(body);
    return { status, statusText: '', headers: {}, data, config };
  };
}
