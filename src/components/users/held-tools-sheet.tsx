import { useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import type { Tool, User } from '@/api/generated';
import { CheckboxRow } from '@/components/forms/checkbox-row';
import { OverlaySheet } from '@/components/nav/sheet';
import { ToolTile } from '@/components/tools/tool-tile';
import { ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tile';
import { showToast } from '@/components/ui/toast';
import { triggerErrorHaptic } from '@/device/haptics';
import { useCheckInAndDeactivate } from '@/hooks/use-users';
import { formatCount, joinDetails } from '@/lib/text';

interface HeldToolsSheetProps {
  user: User;
  tools: readonly Tool[];
  onClose: () => void;
}

/** Refuses to deactivate a holder of `tools`, and offers to check them all in first. */
export function HeldToolsSheet({ user, tools, onClose }: HeldToolsSheetProps) {
  const { mutateAsync, isPending, error } = useCheckInAndDeactivate(user.id);
  const [isReturnedById, setIsReturnedById] = useState<Record<string, boolean>>({});
  const returnedIds = tools.map((tool) => tool.id).filter((id) => isReturnedById[id]);

  function closeWithToast() {
    const missingCount = tools.length - returnedIds.length;
    const message = joinDetails(
      `${formatCount(tools.length, 'tool')} checked in`,
      missingCount > 0 && `${missingCount} marked missing`,
    );
    onClose();
    showToast({ kind: 'success', title: `${user.display_name} deactivated`, message });
  }

  // The last check-in unmounts this sheet, and `mutate` runs no callback after an unmount.
  function deactivateUser() {
    const note = `Checked in when ${user.display_name} was deactivated`;
    mutateAsync({ note, returned_tool_ids: returnedIds }).then(closeWithToast, triggerErrorHaptic);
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
        To deactivate them, check everything in as admin. Tick what you have back.
      </Text>
      <RowGroup>
        {tools.map((tool) => (
          <HeldToolRow
            key={tool.id}
            tool={tool}
            isReturned={isReturnedById[tool.id] ?? false}
            onChange={(isReturned) =>
              setIsReturnedById({ ...isReturnedById, [tool.id]: isReturned })
            }
          />
        ))}
      </RowGroup>
    </OverlaySheet>
  );
}

interface HeldToolRowProps {
  tool: Tool;
  isReturned: boolean;
  onChange: (isReturned: boolean) => void;
}

function HeldToolRow({ tool, isReturned, onChange }: HeldToolRowProps) {
  const tone = isReturned ? 'green' : 'red';
  return (
    <CheckboxRow
      leading={<ToolTile tool={tool} tone={tone} />}
      title={tool.name}
      subtitle={joinDetails(tool.asset_tag, isReturned ? "it's back" : 'will be marked missing')}
      subtitleTone={tone}
      isChecked={isReturned}
      onChange={onChange}
    />
  );
}
