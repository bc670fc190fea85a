import { Tabs, type BottomTabNavigationOptions } from 'expo-router/js-tabs';

import { TabBar } from '@/components/nav/tab-bar';
import { Icon } from '@/components/ui/icon';
import { useQueueCounts } from '@/hooks/use-queue';
import { useSession } from '@/hooks/use-session';
import { useTools } from '@/hooks/use-tools';

type TabIconName = 'hammer' | 'scan' | 'briefcase' | 'construct' | 'shield-checkmark' | 'grid';

function createTabOptions(
  title: string,
  icon: TabIconName,
  badgeCount = 0,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarBadge: badgeCount,
    tabBarAccessibilityLabel: badgeCount > 0 ? `${title}, ${badgeCount} to look at` : title,
    tabBarIcon: ({ focused, size }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={size}
        color={focused ? 'blue' : 'muted'}
      />
    ),
  };
}

export default function TabsLayout() {
  const { user, isAdmin } = useSession();
  const overdueCount = useTools({ holderId: user.id, isOverdue: true }).length;
  const offerCount = useTools({ recipientId: user.id }).length;
  const { attentionCount } = useQueueCounts();
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="index" options={createTabOptions('Tools', 'hammer')} />
      <Tabs.Screen name="scan" options={createTabOptions('Scan', 'scan')} />
      <Tabs.Screen
        name="my-tools"
        options={createTabOptions('My Tools', 'briefcase', overdueCount + offerCount)}
      />
      <Tabs.Screen name="tickets" options={createTabOptions('Tickets', 'construct')} />
      <Tabs.Protected guard={isAdmin}>
        <Tabs.Screen name="admin" options={createTabOptions('Admin', 'shield-checkmark')} />
      </Tabs.Protected>
      <Tabs.Screen name="more" options={createTabOptions('More', 'grid', attentionCount)} />
    </Tabs>
  );
}
