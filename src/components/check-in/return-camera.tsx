import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Tool } from '@/api/generated';
import { CameraPanel } from '@/components/camera/camera-panel';
import { PhotoCamera } from '@/components/camera/photo-camera';
import { RETURN_PHOTO_HINT } from '@/components/check-in/check-in-fields';
import type { CheckInDraft } from '@/components/check-in/use-check-in-draft';
import { ConditionTiles } from '@/components/tools/condition-choice';
import { ToolTile } from '@/components/tools/tool-tile';
import { Button } from '@/components/ui/button';
import { RowContent } from '@/components/ui/row';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { describeReturnLocation } from '@/lib/custody-text';
import { joinDetails } from '@/lib/text';

interface ReturnCameraProps {
  /** The position in the flow: "Tool 2 of 5". */
  title: string;
  tool: Tool;
  draft: CheckInDraft;
  /** The main action, shown once there is a photo. */
  footer: ReactNode;
  onSkip?: () => void;
  onClose: () => void;
}

/** One tool's photo and condition in Return all. The camera stays on from tool to tool. */
export function ReturnCamera({ title, tool, draft, footer, onSkip, onClose }: ReturnCameraProps) {
  const insets = useSafeAreaInsets();
  const [photoUri] = draft.photoUris;
  useAnnouncement(`${title}: ${tool.name}`);
  return (
    <PhotoCamera
      title={title}
      hint={RETURN_PHOTO_HINT}
      review={photoUri ? { uri: photoUri, onRetake: () => draft.setPhotoUris([]) } : undefined}
      onCapture={(uri) => draft.setPhotoUris([uri])}
      onClose={onClose}
    >
      <CameraPanel>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.panel, { paddingBottom: insets.bottom + SPACING.md }]}
        >
          <RowContent
            leading={<ToolTile tool={tool} tone="blue" />}
            title={tool.name}
            subtitle={joinDetails(tool.asset_tag, describeReturnLocation(tool))}
            trailing={
              onSkip && <Button label="Skip" variant="plain" size="regular" onPress={onSkip} />
            }
          />
          {photoUri !== undefined && (
            <>
              <ConditionTiles value={draft.condition} onChange={draft.selectCondition} />
              {footer}
            </>
          )}
        </ScrollView>
      </CameraPanel>
    </PhotoCamera>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
});
