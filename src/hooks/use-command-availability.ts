import type { Tool } from '@/api/generated';
import { useSession } from '@/hooks/use-session';
import { getToolCommands, type ToolCommand } from '@/lib/tool-commands';

export function useIsCommandAvailable(tool: Tool, command: ToolCommand): boolean {
  const { user } = useSession();
  return getToolCommands(tool, user).all.includes(command);
}
