import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE } from '@/components/ui/font-scale';
import { Icon, type IconName } from '@/components/ui/icon';
import { RADIUS, SIZE, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

export interface TextBoxProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  icon?: IconName;
  /** A plain `IconButton` inside the border. */
  trailing?: ReactNode;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A bordered text input without a visible label. */
export function TextBox({
  label,
  icon,
  trailing,
  isInvalid = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextBoxProps) {
  const theme = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {icon && <Icon name={icon} color="muted" />}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={theme.foreground.muted}
        cursorColor={theme.accent}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, style]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 14,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: theme.fieldBorder,
    backgroundColor: theme.card,
  },
  focused: { borderColor: theme.accent, boxShadow: `inset 0 0 0 1px ${theme.accent}` },
  invalid: {
    borderColor: theme.foreground.red,
    boxShadow: `inset 0 0 0 1px ${theme.foreground.red}`,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touchTarget,
    maxHeight: 160,
    paddingLeft: 0,
    paddingRight: SPACING.md,
    paddingVertical: 14,
    fontSize: TYPOGRAPHY.subheading.fontSize,
    color: theme.foreground.primary,
    // The box's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
