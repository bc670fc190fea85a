import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Tool } from '@/api/generated';
import { CameraPanel } from '@/components/camera/camera-panel';
import { BindStatus } from '@/components/labels/bind-status';
import type { BindQueue } from '@/components/labels/use-bind-queue';
import { ToolTile } from '@/components/tools/tool-tile';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { RowContent } from '@/components/ui/row';
import { SPACING } from '@/constants/theme';
import { formatNumber, joinDetails } from '@/lib/text';

interface BindPanelProps {
  queue: BindQueue;
  tool: Tool;
  onChangeTool: () => void;
}

/** Lies under the scanner, and shows the tool that the next scan binds. */
export function BindPanel({ queue, tool, onChangeTool }: BindPanelProps) {
  const insets = useSafeAreaInsets();
  const { boundCount, waitingCount, isSaving } = queue;
  const progressText = joinDetails(
    `${formatNumber(boundCount)} labelled`,
    `${formatNumber(waitingCount)} to go`,
  );
  return (
    <CameraPanel>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}
      >
        <BindStatus queue={queue} />
        <ProgressBar
          label={isSaving ? 'Saving…' : progressText}
          fraction={boundCount / (boundCount + waitingCount)}
        />
        <RowContent
          leading={<ToolTile tool={tool} tone="blue" />}
          title={tool.name}
          subtitle={joinDetails(tool.asset_tag, tool.location, tool.serial_number)}
        />
        <ButtonRow>
          <Button
            label="Other tool"
            icon="search"
            variant="neutral"
            size="regular"
            isDisabled={isSaving}
            onPress={onChangeTool}
          />
          <Button
            label="Skip"
            icon="play-skip-forward"
            variant="tinted"
            size="regular"
            isDisabled={isSaving}
            onPress={queue.skipTool}
          />
        </ButtonRow>
      </ScrollView>
    </CameraPanel>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
});
