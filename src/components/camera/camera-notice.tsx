import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tile';
import { CONTENT_COLUMN, SIZE, SPACING, type Tone } from '@/constants/theme';
import { useServices } from '@/context/services';
import type { CameraProblem } from '@/hooks/use-camera';

const PERMISSION_RATIONALE = 'Pegboard needs the camera to scan labels and photograph tools.';

const NOTICES: Record<CameraProblem, { title: string; message: string; tone: Tone }> = {
  undetermined: { title: 'Turn on the camera', message: PERMISSION_RATIONALE, tone: 'blue' },
  denied: { title: 'Camera access is off', message: PERMISSION_RATIONALE, tone: 'amber' },
  blocked: { title: 'Camera access is off', message: PERMISSION_RATIONALE, tone: 'amber' },
  failed: {
    title: "The camera didn't start",
    message: 'Close any other app that is using it, then try again.',
    tone: 'red',
  },
};

interface CameraNoticeProps {
  problem: CameraProblem;
  onStart: () => void;
}

/** Says why there is no preview and offers the remedy. `children` are the fallback controls. */
export function CameraNotice({ problem, onStart, children }: PropsWithChildren<CameraNoticeProps>) {
  const { openSettings } = useServices();
  const { title, message, tone } = NOTICES[problem];
  const isBlocked = problem === 'blocked';
  return (
    <KeyboardAwareScrollView
      bottomOffset={SIZE.row}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <Card>
        <View style={styles.explanation}>
          <IconTile icon="camera" tone={tone} size={SIZE.mainButton} isRound />
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          <Text color="secondary" align="center">
            {message}
          </Text>
        </View>
        <ButtonRow>
          {(isBlocked || problem === 'denied') && (
            <Button
              label="Open Settings"
              variant={isBlocked ? 'primary' : 'neutral'}
              size="regular"
              onPress={openSettings}
            />
          )}
          {!isBlocked && (
            <Button
              label={problem === 'failed' ? 'Try again' : 'Allow camera'}
              size="regular"
              onPress={onStart}
            />
          )}
        </ButtonRow>
        {children}
      </Card>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1 },
  content: { ...CONTENT_COLUMN, flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
  explanation: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.xs },
});
