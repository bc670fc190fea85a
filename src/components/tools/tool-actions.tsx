import type { Tool } from '@/api/generated';
import { MenuButton } from '@/components/nav/menu-button';
import { COMMAND_APPEARANCES, describeCommand } from '@/components/tools/command-appearance';
import { CommandButtons } from '@/components/tools/command-buttons';
import { useCommandRunner } from '@/components/tools/use-command-runner';
import { ScreenFooter } from '@/components/ui/screen';
import type { ToolCommand } from '@/lib/tool-commands';

interface ToolActionsProps {
  tool: Tool;
  commands: readonly ToolCommand[];
}

export function ToolFooter({ tool, commands }: ToolActionsProps) {
  if (commands.length === 0) return null;
  return (
    <ScreenFooter>
      <CommandButtons tool={tool} commands={commands} size="large" />
    </ScreenFooter>
  );
}

export function ToolMenu({ tool, commands }: ToolActionsProps) {
  const { runCommand, savingCommand } = useCommandRunner(tool);
  const items = commands.map((command) => ({
    ...COMMAND_APPEARANCES[command],
    description: describeCommand(command, tool),
    onSelect: () => runCommand(command),
  }));
  return <MenuButton title={tool.name} items={items} isBusy={savingCommand !== null} />;
}
