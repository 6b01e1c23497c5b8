import { LinearGradient } from 'expo-linear-gradient';
import type { Href } from 'expo-router';
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GALLERY_HEIGHT } from '@/features/listings';
import {
  IconButton,
  LightStatusBar,
  Text,
  useBottomClearance,
  useGoBack,
  useRefreshControl,
} from '@/ui';

const HEADER_HEIGHT = 56;
const HERO_OVERLAP = 24;
const SCRIM_COLORS = ['rgba(0, 0, 0, 0.45)', 'rgba(0, 0, 0, 0)'] as const;

interface HeroLayoutProps extends PropsWithChildren {
  /** Is `GALLERY_HEIGHT` high. */
  hero: ReactNode;
  parentHref: Href;
  title?: string;
  subtitle?: string;
  renderTrailing?: (variant: 'onPhoto' | 'plain') => ReactNode;
  footer?: ReactNode;
  onRefresh?: () => unknown;
}

/** A page whose header floats over a photo, and turns solid once the photo has scrolled away. */
export function HeroLayout({
  hero,
  parentHref,
  title,
  subtitle,
  renderTrailing,
  footer,
  onRefresh,
  children,
}: HeroLayoutProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  const goBack = useGoBack(parentHref);
  const refreshControl = useRefreshControl(onRefresh);
  const [isHeroVisible, setIsHeroVisible] = useState(true);
  const heroScrollRange = GALLERY_HEIGHT - HERO_OVERLAP - HEADER_HEIGHT - insets.top;
  const buttonVariant = isHeroVisible ? 'onPhoto' : 'plain';

  return (
    <View className="flex-1 bg-page">
      <View
        className={`absolute inset-x-0 top-0 z-10 ${isHeroVisible ? '' : 'border-b border-border bg-card'}`}
        style={{ paddingTop: insets.top }}
      >
        {isHeroVisible && <LightStatusBar />}
        {isHeroVisible && <LinearGradient colors={SCRIM_COLORS} style={StyleSheet.absoluteFill} />}
        <View className="flex-row items-center gap-1 px-2" style={{ minHeight: HEADER_HEIGHT }}>
          <IconButton
            icon="chevron-back"
            variant={buttonVariant}
            label={t('back')}
            onPress={goBack}
          />
          <View className="flex-1">
            {!isHeroVisible && (
              <>
                <Text variant="heading" numberOfLines={1}>
                  {title}
                </Text>
                <Text variant="footnote" color="muted" numberOfLines={1}>
                  {subtitle}
                </Text>
              </>
            )}
          </View>
          {renderTrailing?.(buttonVariant)}
        </View>
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsHeroVisible(nativeEvent.contentOffset.y < heroScrollRange)
        }
      >
        {hero}
        <View
          className="gap-3 rounded-t-card bg-page px-4 pt-4"
          style={{ marginTop: -HERO_OVERLAP, paddingBottom: bottomClearance }}
        >
          {children}
        </View>
      </ScrollView>
      {footer}
    </View>
  );
}
