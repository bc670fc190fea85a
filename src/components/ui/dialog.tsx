import { useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { create } from 'zustand';

import { Backdrop } from '@/components/ui/backdrop';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import type { IconName } from '@/components/ui/icon';
import { Overlay } from '@/components/ui/overlay';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tile';
import { RADIUS, SHADOW, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

interface DialogOptions {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  /** Null leaves only the confirm button, for a notice. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

interface OpenDialog extends DialogOptions {
  resolve: (isConfirmed: boolean) => void;
}

const useDialogStore = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

function closeDialog(isConfirmed: boolean): void {
  useDialogStore.getState().dialog?.resolve(isConfirmed);
  useDialogStore.setState({ dialog: null });
}

/** Resolves to true if the user confirms, and to false if the dialog closes in any other way. */
export function showDialog(options: DialogOptions): Promise<boolean> {
  closeDialog(false);
  return new Promise((resolve) => useDialogStore.setState({ dialog: { ...options, resolve } }));
}

/** Renders the dialog that `showDialog` opened. Mounted once, in the root layout. */
export function DialogHost() {
  const styles = useStyles();
  const { dialog } = useDialogStore();
  useEffect(() => () => closeDialog(false), []);
  if (!dialog) return null;

  const { icon, title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = dialog;
  const cancelDialog = () => closeDialog(false);
  return (
    <Overlay label={title} onClose={cancelDialog}>
      <View style={styles.container}>
        <Backdrop onPress={cancelDialog} />
        <View style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <IconTile icon={icon} tone={isDestructive ? 'red' : 'blue'} size={52} isRound />
            <Text role="heading" variant="heading" align="center" style={styles.text}>
              {title}
            </Text>
            <Text color="secondary" align="center" style={styles.text}>
              {message}
            </Text>
          </ScrollView>
          <ButtonRow>
            {cancelLabel !== null && (
              <Button label={cancelLabel} variant="neutral" size="regular" onPress={cancelDialog} />
            )}
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              size="regular"
              onPress={() => closeDialog(true)}
            />
          </ButtonRow>
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((theme) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  dialog: {
    width: '100%',
    maxWidth: 340,
    maxHeight: '85%',
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.sheet,
    backgroundColor: theme.card,
    boxShadow: SHADOW.floating,
  },
  content: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.sm },
  text: { alignSelf: 'stretch' },
}));
