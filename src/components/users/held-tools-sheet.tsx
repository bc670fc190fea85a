import { useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import type { Tool, User } from '@/api/generated';
import { OverlaySheet } from '@/components/nav/sheet';
import { ToolTile } from '@/components/tools/tool-tile';
import { ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tile';
import { showToast } from '@/components/ui/toast';
import { triggerSelectionHaptic } from '@/device/haptics';
import { useCheckInAndDeactivate } from '@/hooks/use-users';
import { formatCount, joinDetails } from '@/lib/text';

interface HeldToolsSheetProps {
  user: User;
  tools: readonly Tool[];
  onClose: () => void;
}

/** Refuses to deactivate a holder of `tools`, and offers to check them all in first. */
export function HeldToolsSheet({ user, tools, onClose }: HeldToolsSheetProps) {
  const { mutate, isPending, error } = useCheckInAndDeactivate(user.id);
  const [isBackById, setIsBackById] = useState<Record<string, boolean>>({});
  const returnedIds = tools.map((tool) => tool.id).filter((id) => isBackById[id]);
  const missingCount = tools.length - returnedIds.length;

  function deactivateUser() {
    const note = `Checked in when ${user.display_name} was deactivated`;
    const message = joinDetails(
      `${formatCount(tools.length, 'tool')} checked in`,
      missingCount > 0 && `${missingCount} marked missing`,
    );
    mutate(
      { note, returned_tool_ids: returnedIds },
      {
        onSuccess: () => {
          onClose();
          showToast({ kind: 'success', title: `${user.display_name} deactivated`, message });
        },
      },
    );
  }

  return (
    <OverlaySheet
      title={`User holds ${formatCount(tools.length, 'tool')}`}
      subtitle={`${user.display_name} is still active`}
      leading={<IconTile icon="briefcase" tone="amber" />}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner message={error && getErrorMessage(error)} />
          <Button
            label="Check in and deactivate"
            variant="destructive"
            isLoading={isPending}
            onPress={deactivateUser}
          />
        </>
      }
    >
      <Text color="secondary">
        Every tool must be checked in first, and you can do that for them. Tick what you have back.
      </Text>
      <RowGroup>
        {tools.map((tool) => (
          <HeldToolRow
            key={tool.id}
            tool={tool}
            isBack={isBackById[tool.id] ?? false}
            onChange={(isBack) => setIsBackById({ ...isBackById, [tool.id]: isBack })}
          />
        ))}
      </RowGroup>
    </OverlaySheet>
  );
}

interface HeldToolRowProps {
  tool: Tool;
  isBack: boolean;
  onChange: (isBack: boolean) => void;
}

function HeldToolRow({ tool, isBack, onChange }: HeldToolRowProps) {
  const tone = isBack ? 'green' : 'red';
  return (
    <Row
      role="checkbox"
      aria-checked={isBack}
      leading={<ToolTile tool={tool} tone={tone} />}
      title={tool.name}
      subtitle={joinDetails(tool.asset_tag, isBack ? 'is back' : 'will be marked missing')}
      subtitleTone={tone}
      trailing={
        <Icon
          name={isBack ? 'checkbox' : 'square-outline'}
          size={26}
          color={isBack ? 'blue' : 'muted'}
        />
      }
      onPress={() => {
        triggerSelectionHaptic();
        onChange(!isBack);
      }}
    />
  );
}
