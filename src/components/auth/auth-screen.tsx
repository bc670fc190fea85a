import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from '@/components/forms/form-scroll-view';
import { Logo } from '@/components/ui/logo';
import { PegboardBackground } from '@/components/ui/pegboard-background';
import { Text } from '@/components/ui/text';
import { CONTENT_COLUMN, FIXED_COLORS, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

const MIN_HEIGHT_FOR_TAGLINE = 740;

interface AuthScreenProps {
  title: string;
  message: string;
}

/** The frame of every sign-in step: the brand above a panel that holds the form. */
export function AuthScreen({ title, message, children }: PropsWithChildren<AuthScreenProps>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <StatusBar style="light" />
      <PegboardBackground />
      <BrandHeader />
      <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
        <FormScrollView contentStyle={styles.form}>
          <View style={styles.introduction}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text color="secondary">{message}</Text>
          </View>
          {children}
        </FormScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

function BrandHeader() {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  if (isKeyboardVisible || height / fontScale < MIN_HEIGHT_FOR_TAGLINE) {
    return (
      <View style={[styles.brand, styles.compactBrand]}>
        <Logo size={44} />
        <Text variant="title" color="white">
          Pegboard
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.brand}>
      <Logo size={76} />
      <View style={styles.introduction}>
        <Text variant="display" color="white">
          Pegboard
        </Text>
        <Text variant="heading" color="white" style={styles.tagline}>
          {"Know who has every tool,\nand what shape it's in."}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: FIXED_COLORS.brand },
  brand: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
  },
  compactBrand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.md,
  },
  tagline: { fontWeight: '400' },
  panel: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: theme.card,
  },
  form: { gap: SPACING.lg, padding: SPACING.xl, paddingBottom: SPACING.lg },
  introduction: { gap: SPACING.sm },
}));
