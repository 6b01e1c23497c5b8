import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnreadMessageCount } from '@/features/chat';
import { Dock, type DockItem } from '@/ui';

export default function TabsLayout(): ReactElement {
  const { t } = useTranslation(['homes', 'chat', 'market', 'profile', 'tools']);
  const unreadMessageCount = useUnreadMessageCount();
  const items: DockItem[] = [
    { routeName: 'index', label: t('tab'), icon: 'home-outline', activeIcon: 'home' },
    { routeName: 'market', label: t('market:tab'), icon: 'search-outline', activeIcon: 'search' },
    { routeName: 'tools', label: t('tools:title'), icon: 'grid-outline', activeIcon: 'grid' },
    {
      routeName: 'chats',
      label: t('chat:title'),
      icon: 'chatbubbles-outline',
      activeIcon: 'chatbubbles',
      badgeCount: unreadMessageCount,
    },
    {
      routeName: 'profile',
      label: t('profile:title'),
      icon: 'person-outline',
      activeIcon: 'person',
    },
  ];

  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <Dock {...props} items={items} />}
    >
      {items.map(({ routeName, label }) => (
        <Tabs.Screen key={routeName} name={routeName} options={{ title: label }} />
      ))}
    </Tabs>
  );
}
