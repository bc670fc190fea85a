import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';

import { FontScaleLimit } from '@/components/ui/font-scale';
import type { IconName } from '@/components/ui/icon';
import { RowContent } from '@/components/ui/row';
import { IconTile } from '@/components/ui/tile';
import { CONTENT_COLUMN, RADIUS, SHADOW, SIZE, SPACING, type Tone } from '@/constants/theme';
import { triggerErrorHaptic, triggerSuccessHaptic } from '@/device/haptics';
import { createThemedStyles } from '@/hooks/use-theme';

const TOAST_KINDS = {
  success: { icon: 'checkmark-circle', tone: 'green', durationMs: 3000 },
  pending: { icon: 'cloud-upload', tone: 'violet', durationMs: 3000 },
  info: { icon: 'information-circle', tone: 'blue', durationMs: 6000 },
  error: { icon: 'alert-circle', tone: 'red', durationMs: 6000 },
} as const satisfies Record<string, { icon: IconName; tone: Tone; durationMs: number }>;

/** Clears both the tab bar and a screen's footer. */
const BOTTOM_OFFSET = SIZE.mainButton + 3 * SPACING.md;

interface ToastContent {
  kind: keyof typeof TOAST_KINDS;
  title: string;
  message?: string;
}

/** Reports a result on screen, by haptics and to the screen reader. A sheet route covers toasts. */
export function showToast(content: ToastContent): void {
  Toast.show({ props: content, visibilityTime: TOAST_KINDS[content.kind].durationMs });
  AccessibilityInfo.announceForAccessibility(`${content.title}. ${content.message ?? ''}`);
  if (content.kind === 'error') triggerErrorHaptic();
  else triggerSuccessHaptic();
}

function ToastCard({ kind, title, message }: ToastContent) {
  const styles = useStyles();
  const { icon, tone } = TOAST_KINDS[kind];
  return (
    <View style={styles.column}>
      <View role="status" style={styles.card}>
        <FontScaleLimit>
          <RowContent
            leading={<IconTile icon={icon} tone={tone} />}
            title={title}
            subtitle={message}
          />
        </FontScaleLimit>
      </View>
    </View>
  );
}

/** Renders the toast that `showToast` opened. Mounted once, in the root layout. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.host}>
      <ToastManager
        useModal={false}
        showProgressBar={false}
        position="bottom"
        bottomOffset={insets.bottom + BOTTOM_OFFSET}
        config={{ default: ({ props }: { props: ToastContent }) => <ToastCard {...props} /> }}
      />
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((theme) => ({
  host: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  column: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg },
  card: {
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.divider,
    backgroundColor: theme.card,
    boxShadow: SHADOW.floating,
  },
}));
