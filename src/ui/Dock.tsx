import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { motion, shadows } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { DOCK_HEIGHT, useBottomOffset } from './useBottomClearance';

// Five items take 328 points, the content width of a 360-point screen.
const ACTIVE_ITEM_WIDTH = 116;
const INACTIVE_ITEM_WIDTH = 50;
const MAX_BADGE_COUNT = 9;

export interface DockItem {
  routeName: string;
  label: string;
  icon: IconName;
  activeIcon: IconName;
  badgeCount?: number;
}

interface DockButtonProps {
  item: DockItem;
  isActive: boolean;
  onPress: () => void;
}

function DockButton({ item, isActive, onPress }: DockButtonProps): ReactElement {
  const { t } = useTranslation();
  const { label, icon, activeIcon, badgeCount = 0 } = item;
  const widthStyle = useAnimatedStyle(() => ({
    width: withSpring(isActive ? ACTIVE_ITEM_WIDTH : INACTIVE_ITEM_WIDTH, motion.spring.press),
  }));

  return (
    <Animated.View style={widthStyle}>
      <Touchable
        role="tab"
        aria-label={badgeCount > 0 ? t('unreadLabel', { label, unreadCount: badgeCount }) : label}
        aria-selected={isActive}
        onPress={onPress}
        className={`h-11 flex-row items-center justify-center gap-1.5 overflow-hidden rounded-full ${isActive ? 'bg-accent-tint' : 'bg-card'}`}
      >
        <View>
          <Icon name={isActive ? activeIcon : icon} color={isActive ? 'accent' : 'secondary'} />
          {badgeCount > 0 && (
            <View className="absolute -right-1 -top-1.5 h-4 min-w-4 items-center justify-center rounded-full bg-danger-fill px-1">
              <Text variant="overline" color="white" allowFontScaling={false}>
                {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
              </Text>
            </View>
          )}
        </View>
        {isActive && (
          <Text
            variant="footnote"
            weight="semibold"
            color="accent"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {label}
          </Text>
        )}
      </Touchable>
    </Animated.View>
  );
}

/** The floating `tabBar` of a `Tabs` navigator, for two to five `items`. */
export function Dock({
  state,
  navigation,
  items,
}: BottomTabBarProps & { items: readonly DockItem[] }): ReactElement {
  const bottom = useBottomOffset();
  const activeRouteName = state.routes[state.index]?.name;

  function selectTab(routeName: string): void {
    const route = state.routes.find(({ name }) => name === routeName);
    // Nested stacks pop to their root on `tabPress`.
    const event = navigation.emit({
      type: 'tabPress',
      target: route?.key,
      canPreventDefault: true,
    });
    if (routeName !== activeRouteName && !event.defaultPrevented) {
      navigation.navigate(routeName, route?.params);
    }
  }

  return (
    <View
      role="tablist"
      className="absolute flex-row items-center self-center rounded-full border border-border bg-card px-[5px]"
      style={{ bottom, height: DOCK_HEIGHT, boxShadow: shadows.floating }}
    >
      {items.map((item) => (
        <DockButton
          key={item.routeName}
          item={item}
          isActive={item.routeName === activeRouteName}
          onPress={() => selectTab(item.routeName)}
        />
      ))}
    </View>
  );
}
