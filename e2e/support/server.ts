import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { Mail } from '../../dev/preview/backend';

/** Playwright's `webServer` sets the port from the dev server's output. */
export function getServerUrl(): string {
  return `http://127.0.0.1:${process.env.E2E_SERVER_PORT}`;
}

/** Adds a `client_id` to a JSON body, and rejects unless the server answers 2xx. */
export async function sendRequest<Result>(
  method: string,
  path: string,
  { token, body }: { token?: string; body?: object } = {},
): Promise<Result> {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(`${getServerUrl()}${path}`, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(isJson && { 'Content-Type': 'application/json' }),
    },
    body: isJson ? JSON.stringify({ client_id: randomUUID(), ...body }) : body,
  });
  if (!response.ok) {
    throw new Error(`${method} ${path} answered ${response.status}: ${await response.text()}`);
  }
  return response.json();
}

/** Email addresses are unique across organisations, and all tests share one database. */
export function createEmail(name = 'user'): string {
  const username = name.toLowerCase().match(/[a-z]+/)?.[0];
  return `${username}@${randomUUID().slice(0, 8)}.example`;
}

/** Returns what the SMTP sink received for `email`, newest first. */
export function listMails(email: string): Promise<Mail[]> {
  return sendRequest('GET', `/dev/mails?recipient=${encodeURIComponent(email)}`);
}

const returnedCodes = new Map<string, string>();

/** Waits for a mail with a code that this function has not yet returned. */
export async function readSignInCode(email: string): Promise<string> {
  let code = '';
  await expect(async () => {
    code = (await listMails(email)).find((mail) => mail.code)?.code ?? '';
    expect(code).toBeTruthy();
    expect(code).not.toBe(returnedCodes.get(email));
  }).toPass({ timeout: 15_000 });
  returnedCodes.set(email, code);
  return code;
}
