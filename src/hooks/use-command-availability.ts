import type { Tool } from '@/api/generated';
import { getToolCommands, type ToolCommand } from '@/lib/tool-commands';

import { useSession } from '@/hooks/use-session';

export function useIsCommandAvailable(tool: Tool, command: ToolCommand): boolean {
  const { user } = useSession();
  return getToolCommands(tool, user).all.includes(command);
}
