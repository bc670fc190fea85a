import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type {
  Account,
  CheckInRequest,
  CheckOutRequest,
  CreateTicketRequest,
  CreateToolRequest,
  TicketDetail,
  Tool,
  ToolDetail,
  ToolPage,
  VerifyCodeResponse,
} from '@/api/generated';

import { readSignInCode, sendRequest } from './server';

export const PHOTO_PATH = path.resolve(__dirname, '../../dev/preview/public/sample-photo.jpg');

/** A signed-in user, through whom a test arranges and reads the server's data. */
export class Member {
  constructor(
    readonly token: string,
    readonly user: Account['user'],
  ) {}

  get<Result>(url: string): Promise<Result> {
    return sendRequest('GET', url, { token: this.token });
  }

  post<Result>(url: string, body: object = {}): Promise<Result> {
    return sendRequest('POST', url, { token: this.token, body });
  }

  patch<Result>(url: string, body: object): Promise<Result> {
    return sendRequest('PATCH', url, { token: this.token, body });
  }

  /** The default is "Impact Drill", tag D-01, with a label bound. */
  createTool(fields: Partial<CreateToolRequest> = {}): Promise<Tool> {
    const defaults = {
      name: 'Impact Drill',
      asset_tag: 'D-01',
      qr_value: randomUUID().slice(0, 8),
    };
    return this.post('/tools', { ...defaults, ...fields });
  }

  getTool(tool: Pick<Tool, 'id'>): Promise<ToolDetail> {
    return this.get(`/tools/${tool.id}`);
  }

  async findTool(assetTag: string): Promise<Tool> {
    const { items } = await this.get<ToolPage>('/tools?limit=1000');
    const tool = items.find((item) => item.asset_tag === assetTag);
    if (!tool) throw new Error(`No tool has the asset tag ${assetTag}`);
    return tool;
  }

  checkOut(tool: Tool, fields: Partial<CheckOutRequest> = {}): Promise<Tool> {
    return this.post(`/tools/${tool.id}/check-out`, { condition: 'good', ...fields });
  }

  async checkIn(tool: Tool, fields: Partial<CheckInRequest> = {}): Promise<Tool> {
    const defaults = { condition: 'good', photo_keys: [await this.uploadPhoto()] };
    return this.post(`/tools/${tool.id}/check-in`, { ...defaults, ...fields });
  }

  /** The default is a High ticket, "Won't turn on". */
  reportProblem(tool: Tool, fields: Partial<CreateTicketRequest> = {}): Promise<TicketDetail> {
    return this.post('/tickets', {
      tool_id: tool.id,
      title: "Won't turn on",
      severity: 'high',
      ...fields,
    });
  }

  async uploadPhoto(): Promise<string> {
    const form = new FormData();
    form.append('client_id', randomUUID());
    form.append('file', new Blob([await readFile(PHOTO_PATH)]), 'photo.jpg');
    return (await this.post<{ key: string }>('/media', form)).key;
  }
}

export async function requestToken(email: string): Promise<VerifyCodeResponse> {
  await sendRequest('POST', '/auth/request-code', { body: { email } });
  const code = await readSignInCode(email);
  return sendRequest('POST', '/auth/verify', { body: { email, code } });
}

/** Signs in an existing or invited user. */
export async function signInMember(email: string): Promise<Member> {
  const { token, user } = await requestToken(email);
  if (!user) throw new Error(`${email} belongs to no organisation`);
  return new Member(token, user);
}
