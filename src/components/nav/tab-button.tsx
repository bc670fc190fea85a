import type { BottomTabNavigationOptions } from 'expo-router/js-tabs';
import { Platform, View } from 'react-native';

import { SpringPressable } from '@/components/ui/spring-pressable';
import { Text } from '@/components/ui/text';
import { FIXED_COLORS, RADIUS, SIZE } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

interface TabButtonProps {
  options: BottomTabNavigationOptions;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({ options, isSelected, onPress }: TabButtonProps) {
  const theme = useTheme();
  const styles = useStyles();
  const color = isSelected ? 'blue' : 'muted';
  return (
    <SpringPressable
      role="tab"
      aria-label={options.tabBarAccessibilityLabel ?? options.title}
      aria-selected={isSelected}
      // iOS has no trait for the role, so VoiceOver would read a tab as plain text.
      aria-valuetext={Platform.OS === 'ios' ? 'tab' : undefined}
      // Six labels cannot grow with the text size, so iOS shows them enlarged on a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={options.title}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        {options.tabBarIcon?.({ focused: isSelected, color: theme.foreground[color], size: 24 })}
        {options.tabBarBadge ? (
          <View style={styles.badge}>
            <Text variant="tab" color="white" allowFontScaling={false} numberOfLines={1}>
              {options.tabBarBadge}
            </Text>
          </View>
        ) : null}
      </View>
      <Text variant="tab" color={color} allowFontScaling={false} numberOfLines={1}>
        {options.title}
      </Text>
    </SpringPressable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  tab: {
    flex: 1,
    height: SIZE.mainButton,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: 4,
  },
  badge: {
    position: 'absolute',
    top: -5,
    right: -11,
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: theme.card,
    backgroundColor: FIXED_COLORS.badge,
  },
}));
