import type { Api } from '@/api/api';
import { hasErrorCode } from '@/api/errors';
import type { Tool } from '@/api/generated';
import { toolSchema } from '@/api/tool-schema';
import type { SyncEngine } from '@/sync/sync-engine';

export interface WriteContext {
  api: Api;
  clientId: string;
  /** Returns the media key. A retry gets the same key, so the request stays the same. */
  uploadPhoto: (uri: string) => Promise<string>;
}

/** Finds the tool in a result that is a tool, or has one as a ticket does. */
function findTools(result: unknown): Tool[] {
  const hasTool = typeof result === 'object' && result !== null && 'tool' in result;
  const { data: tool } = toolSchema.safeParse(hasTool ? result.tool : result);
  return tool ? [tool] : [];
}

/** Sends the writes of one form that needs a connection, and owns their `client_id`s. */
export class OnlineWriter {
  /** By target: the ids of a write, and of its photos, that is not known to be committed. */
  private readonly attempts = new Map<
    string,
    { clientId: string; photoIds: Map<string, string> }
  >();

  constructor(
    private readonly engine: SyncEngine,
    private readonly createUuid: () => string,
  ) {}

  /** Repeats the target's `client_id` until a write commits, so that a retry is idempotent. */
  async sendWrite<Result>(
    targetId: string,
    sendRequest: (context: WriteContext) => Promise<Result>,
  ): Promise<Result> {
    try {
      const result = await sendRequest(this.createContext(targetId));
      await this.finishWrite(targetId, findTools(result));
      return result;
    } catch (error) {
      // The form changed after a save whose reply was lost, and that save was committed.
      if (hasErrorCode(error, 'client_id_reused')) {
        await this.finishWrite(targetId, []);
        await this.engine.pullTools();
      }
      throw error;
    }
  }

  private createContext(targetId: string): WriteContext {
    const { api } = this.engine;
    const attempt = this.attempts.get(targetId) ?? {
      clientId: this.createUuid(),
      photoIds: new Map<string, string>(),
    };
    this.attempts.set(targetId, attempt);

    const uploadPhoto = async (uri: string) => {
      const photoId = attempt.photoIds.get(uri) ?? this.createUuid();
      attempt.photoIds.set(uri, photoId);
      return (await api.uploadPhoto(uri, photoId)).key;
    };
    return { api, clientId: attempt.clientId, uploadPhoto };
  }

  private finishWrite(targetId: string, tools: Tool[]): Promise<void> {
    this.attempts.delete(targetId);
    return this.engine.recordWrite(tools);
  }
}
