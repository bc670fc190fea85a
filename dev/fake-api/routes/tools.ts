import type * as Schema from '@/api/generated';

import type { FakeDatabase } from '../database';
import { buildTool } from '../records';
import { Refusal } from '../refusal';
import { defineRoute } from '../route';

export function getToolDetail(database: FakeDatabase, toolId: string): Schema.ToolDetail {
  const openTickets = database.tickets.filter(
    ({ tool_id, status }) => tool_id === toolId && (status === 'open' || status === 'in_progress'),
  );
  return { ...database.getTool(toolId), open_tickets: openTickets.reverse() };
}

/** Returns null unless the tool needs repair and has no open ticket. */
export function confirmGood(
  database: FakeDatabase,
  toolId: string,
  admin: Schema.CurrentUser,
): Schema.Tool | null {
  const { open_tickets, ...tool } = getToolDetail(database, toolId);
  if (tool.status !== 'needs_repair' || open_tickets.length > 0) return null;
  database.addEvent(tool, admin, { type: 'condition', condition: 'good' });
  const status = tool.holder_id ? 'checked_out' : 'available';
  return database.saveTool({ ...tool, status, last_condition: 'good' });
}

function saveToolForm(
  database: FakeDatabase,
  tool: Schema.Tool,
  labelSourceId?: string | null,
): Schema.Tool {
  const otherTools = [...database.tools.values()].filter((other) => other.id !== tool.id);
  const tag = tool.asset_tag.toLowerCase();
  const tagOwner = otherTools.find((other) => other.asset_tag.toLowerCase() === tag);
  if (tagOwner) {
    const message = `Tag ${tagOwner.asset_tag} is already used by ${tagOwner.name}`;
    const details = { tool_id: tagOwner.id, tool_name: tagOwner.name };
    throw new Refusal(409, 'asset_tag_in_use', message, details);
  }

  const labelOwner = otherTools.find((other) => other.qr_value && other.qr_value === tool.qr_value);
  if (labelOwner && labelOwner.id !== labelSourceId) {
    const message = `This label is already on ${labelOwner.name}`;
    const details = { tool_id: labelOwner.id, tool_name: labelOwner.name };
    throw new Refusal(409, 'qr_value_in_use', message, details);
  }
  if (labelOwner) database.saveTool({ ...labelOwner, qr_value: null });
  return database.saveTool(tool);
}

export const toolRoutes = [
  defineRoute<Schema.ListToolsData, Schema.ToolPage>(
    'GET /tools',
    ({ database, query: { cursor, limit = 50 }, requireUser }) => {
      requireUser();
      const seenRevision = Number(cursor ?? 0);
      if (Number.isNaN(seenRevision) || seenRevision > database.revision) {
        throw new Refusal(400, 'invalid_cursor', 'Invalid cursor');
      }
      const tools = [...database.tools.values()].filter((tool) => tool.revision > seenRevision);
      const items = tools.slice(0, limit);
      return {
        items,
        next_cursor: String(items.at(-1)?.revision ?? seenRevision),
        has_more: tools.length > limit,
        revision: database.revision,
      };
    },
  ),

  defineRoute<Schema.GetToolData, Schema.ToolDetail>(
    'GET /tools/{tool_id}',
    ({ database, path, requireUser }) => {
      requireUser();
      return getToolDetail(database, path.tool_id);
    },
  ),

  defineRoute<Schema.CreateToolData, Schema.Tool>(
    'POST /tools',
    ({ database, body: { client_id, move_qr_from_tool_id, ...fields }, requireAdmin }) => {
      const admin = requireAdmin();
      const newTool = buildTool({ ...fields, id: database.createId() });
      const tool = saveToolForm(database, newTool, move_qr_from_tool_id);
      database.addEvent(tool, admin, { type: 'tool_created', client_id });
      return tool;
    },
    201,
  ),

  defineRoute<Schema.UpdateToolData, Schema.Tool>(
    'PATCH /tools/{tool_id}',
    ({ database, path, body: { client_id, move_qr_from_tool_id, ...fields }, requireAdmin }) => {
      const admin = requireAdmin();
      const oldTool = database.getTool(path.tool_id);
      const name = fields.name ?? oldTool.name;
      const asset_tag = fields.asset_tag ?? oldTool.asset_tag;
      const editedTool = { ...oldTool, ...fields, name, asset_tag };
      const tool = saveToolForm(database, editedTool, move_qr_from_tool_id);
      database.addEvent(tool, admin, { type: 'tool_edited', client_id });
      return tool;
    },
  ),

  defineRoute<Schema.RetireToolData, Schema.Tool>(
    'POST /tools/{tool_id}/retire',
    ({ database, path, body, requireAdmin }) => {
      const admin = requireAdmin();
      const tool = database.getTool(path.tool_id);
      if (tool.holder_id) {
        throw new Refusal(409, 'invalid_transition', 'Check this tool in before retiring it');
      }
      database.addEvent(tool, admin, { ...body, type: 'tool_retired' });
      return database.saveTool({ ...tool, status: 'retired' });
    },
  ),

  defineRoute<Schema.ConfirmToolGoodData, Schema.Tool>(
    'POST /tools/{tool_id}/confirm-good',
    ({ database, path, requireAdmin }) => {
      const tool = confirmGood(database, path.tool_id, requireAdmin());
      if (!tool) throw new Refusal(409, 'invalid_transition', 'Resolve the open tickets first');
      return tool;
    },
  ),
];
