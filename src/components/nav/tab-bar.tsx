import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

import { TabButton } from '@/components/nav/tab-button';
import { SPRING } from '@/constants/motion';
import { CONTENT_COLUMN, RADIUS } from '@/constants/theme';
import { triggerSelectionHaptic } from '@/device/haptics';
import { createThemedStyles } from '@/hooks/use-theme';

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const selectedIndex = state.index;
  const markerIndex = useDerivedValue(() => withSpring(selectedIndex, SPRING.tabMarker));
  const markerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${markerIndex.get() * 100}%` }],
  }));

  function selectTab({ name, params }: (typeof state.routes)[number]) {
    triggerSelectionHaptic();
    navigation.navigate(name, params);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        <Animated.View
          style={[styles.markerSlot, { width: `${100 / state.routes.length}%` }, markerStyle]}
        >
          <View style={styles.marker} />
        </Animated.View>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            options={descriptors[route.key]?.options ?? {}}
            isSelected={index === selectedIndex}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  bar: { backgroundColor: theme.card, borderTopWidth: 1, borderTopColor: theme.divider },
  tabs: { ...CONTENT_COLUMN, flexDirection: 'row' },
  markerSlot: { position: 'absolute', alignItems: 'center' },
  marker: {
    width: 28,
    height: 3,
    borderRadius: RADIUS.round,
    backgroundColor: theme.foreground.blue,
  },
}));
