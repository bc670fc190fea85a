import type { Tool } from '@/api/generated';
import { COMMAND_APPEARANCES } from '@/components/tools/command-appearance';
import { useCommandRunner } from '@/components/tools/use-command-runner';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import type { ToolCommand } from '@/lib/tool-commands';

interface CommandButtonsProps {
  tool: Tool;
  /** The last one is the main command. */
  commands: readonly ToolCommand[];
  size: 'large' | 'regular';
}

export function CommandButtons({ tool, commands, size }: CommandButtonsProps) {
  const isCompact = useCompactLayout();
  const { runCommand, savingCommand } = useCommandRunner(tool);
  return (
    <ButtonRow>
      {commands.map((command) => {
        const { label, icon } = COMMAND_APPEARANCES[command];
        const isMain = command === commands.at(-1);
        const hasRoomForIcon = !isCompact && (isMain || size === 'regular');
        return (
          <Button
            key={command}
            label={label}
            // Regular buttons repeat on every card of a list.
            accessibilityLabel={size === 'regular' ? `${label}: ${tool.name}` : label}
            icon={hasRoomForIcon ? icon : undefined}
            variant={isMain && command !== 'report_problem' ? 'primary' : 'neutral'}
            size={size}
            isLoading={command === savingCommand}
            onPress={() => runCommand(command)}
          />
        );
      })}
    </ButtonRow>
  );
}
