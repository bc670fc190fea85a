import type { Tool } from '@/api/generated';
import {
  type ActionDetails,
  getTicketFields,
  isActionFailed,
  type PendingAction,
} from '@/lib/pending-action';
import type { ToolIndex } from '@/lib/tool-index';
import { type ActionQueue, NOT_ATTEMPTED } from '@/sync/action-queue';
import type { FailureNotifier } from '@/sync/failure-notifier';
import { findLinkedActions, getReason } from '@/sync/queue-items';
import type { Replayer } from '@/sync/replayer';
import type { SyncStore } from '@/sync/sync-store';

export type ActionInput = ActionDetails & {
  toolId: string;
  /** For a check-in. */
  returnPhotoUris?: readonly string[];
  /** For a problem report, or the ticket of a check-in. */
  ticketPhotoUris?: readonly string[];
};

export type SubmitOutcome =
  | { status: 'synced'; tool: Tool }
  /** `tool` is the prediction, and `actionId` the queued action's `client_id`. */
  | { status: 'pending'; tool: Tool; actionId: string }
  /** An action with photos or a ticket stays in the queue as failed, under `keptActionId`. */
  | { status: 'refused'; message: string; keptActionId: string | null }
  | { status: 'not_stored'; message: string };

export interface SubmitContext {
  user: PendingAction['user'];
  /** The `keptActionId` of this form's previous, refused submission, which this one replaces. */
  replacedActionId?: string;
  /** Aborted when the form closes; a refusal then goes to the queue and is announced. */
  formSignal?: AbortSignal;
}

interface SubmitterOptions {
  queue: ActionQueue;
  replayer: Replayer;
  notifier: FailureNotifier;
  store: SyncStore;
  tools: ToolIndex;
  createUuid: () => string;
}

interface Submission {
  inputText: string;
  outcome: Promise<SubmitOutcome>;
  /** On the clock of `performance.now`. */
  expiresAt: number;
}

const REPLY_TIMEOUT_MS = 1500;

// Long enough to deduplicate the taps that arrive while a sheet is closing.
const REPEAT_WINDOW_MS = 2000;

const NOT_STORED_MESSAGE = "Couldn't save this on your phone. Free up some space and try again.";

export function isAccepted(
  outcome: SubmitOutcome,
): outcome is Extract<SubmitOutcome, { tool: Tool }> {
  return outcome.status === 'synced' || outcome.status === 'pending';
}

/** The one write path of field work, online or not: store the action, then send it. */
export class Submitter {
  private readonly latestSubmissions = new Map<string, Submission>();

  constructor(private readonly options: SubmitterOptions) {}

  /** Never rejects. An immediate repeat of a tool's latest input shares that input's outcome. */
  async submitAction(input: ActionInput, context: SubmitContext): Promise<SubmitOutcome> {
    const inputText = JSON.stringify(input);
    const latest = this.latestSubmissions.get(input.toolId);
    if (latest?.inputText === inputText && performance.now() < latest.expiresAt) {
      return latest.outcome;
    }

    const submission = {
      inputText,
      outcome: this.storeAndSend(input, context),
      expiresAt: Infinity,
    };
    this.latestSubmissions.set(input.toolId, submission);
    const outcome = await submission.outcome;
    submission.expiresAt = isAccepted(outcome) ? performance.now() + REPEAT_WINDOW_MS : 0;
    return outcome;
  }

  private async storeAndSend(input: ActionInput, context: SubmitContext): Promise<SubmitOutcome> {
    const { tools, notifier, queue } = this.options;
    const tool = tools.getTool(input.toolId);
    if (!tool) return { status: 'not_stored', message: "This tool isn't on your phone yet." };

    let clientId: string;
    try {
      clientId = await this.storeAction(input, tool, context);
    } catch (error) {
      console.warn(`Could not store the ${input.kind} action for tool ${tool.id}`, error);
      return { status: 'not_stored', message: NOT_STORED_MESSAGE };
    }

    notifier.mutedIds.add(clientId);
    await this.waitForReplay(context.formSignal);
    notifier.mutedIds.delete(clientId);

    const action = queue.findAction(clientId);
    if (action && isActionFailed(action, queue.getActions())) {
      return this.settleRefusal(action, context.formSignal);
    }
    const currentTool = tools.getTool(tool.id) ?? tool;
    if (action) return { status: 'pending', tool: currentTool, actionId: clientId };
    return { status: 'synced', tool: currentTool };
  }

  private async storeAction(
    { toolId, returnPhotoUris = [], ticketPhotoUris = [], ...details }: ActionInput,
    { name, asset_tag, category, checkout_id, holder_id, holder_name }: Tool,
    { user, replacedActionId }: SubmitContext,
  ): Promise<string> {
    const { queue, createUuid } = this.options;
    const actions = queue.getActions();
    const replacedAction = actions.find(
      (other) => other.client_id === replacedActionId && isActionFailed(other, actions),
    );
    const action: PendingAction = {
      ...details,
      ...NOT_ATTEMPTED,
      client_id: replacedAction?.client_id ?? createUuid(),
      sequence: replacedAction?.sequence ?? queue.allocateSequence(),
      occurred_at: new Date().toISOString(),
      user: { id: user.id, display_name: user.display_name, role: user.role },
      tool: { id: toolId, name, asset_tag, category, checkout_id, holder_id, holder_name },
      photos: [
        ...(await queue.photos.savePhotos(returnPhotoUris, 'return')),
        ...(await queue.photos.savePhotos(ticketPhotoUris, 'ticket')),
      ],
    };
    await queue.saveAction(action);
    return action.client_id;
  }

  /** Waits briefly when online, so that a refusal can show in the form that caused it. */
  private async waitForReplay(formSignal?: AbortSignal): Promise<void> {
    const { isOnline } = this.options.store.getState();
    const replay = this.options.replayer.replayActions();
    if (!isOnline || formSignal?.aborted) return;
    await new Promise<void>((resolve) => {
      function stopWaiting(): void {
        clearTimeout(timer);
        formSignal?.removeEventListener('abort', stopWaiting);
        resolve();
      }
      const timer = setTimeout(stopWaiting, REPLY_TIMEOUT_MS);
      formSignal?.addEventListener('abort', stopWaiting);
      void replay.then(stopWaiting);
    });
  }

  private async settleRefusal(
    action: PendingAction,
    formSignal?: AbortSignal,
  ): Promise<SubmitOutcome> {
    const { queue, notifier } = this.options;
    const hasEvidence = action.photos.length > 0 || getTicketFields(action) !== undefined;
    const isLinked = findLinkedActions(action, queue.getActions()).length > 1;
    if (formSignal?.aborted) {
      notifier.announceAction(action);
    } else if (!hasEvidence && !isLinked) {
      await queue.removeAction(action).catch((error: unknown) => {
        console.warn(`Could not delete the refused action ${action.client_id}`, error);
      });
    }
    const keptActionId = queue.findAction(action.client_id)?.client_id ?? null;
    return {
      status: 'refused',
      message: getReason(action, queue.getActions()) ?? '',
      keptActionId,
    };
  }
}
