import type { ErrorCode, ErrorResponse } from '@/api/generated';

/** Thrown by a route, or returned by a test's override, to reply with one of the API's errors. */
export class Refusal extends Error {
  readonly body: ErrorResponse;

  constructor(
    readonly status: number,
    code: ErrorCode,
    message: string,
    details: Partial<ErrorResponse> = {},
  ) {
    super(message);
    this.body = {
      code,
      message,
      fields: null,
      holder_name: null,
      tool_id: null,
      tool_name: null,
      tools: null,
      retry_after_seconds: null,
      ...details,
    };
  }
}

export function createFieldRefusal(field: string, message: string): Refusal {
  return new Refusal(400, 'validation_failed', message, { fields: { [field]: message } });
}

export function requireRecord<Row>(record: Row | null | undefined, name: string): Row {
  if (!record) throw new Refusal(404, 'not_found', `${name} not found`);
  return record;
}
