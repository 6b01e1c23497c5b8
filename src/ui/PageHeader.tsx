import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useGoBack } from './useGoBack';

export interface PageHeaderProps {
  title?: string;
  /** A small mark after the title. */
  titleBadge?: ReactNode;
  titleLineCount?: number;
  subtitle?: string;
  /** Shows the back button, which opens this route when there is no history. */
  parentHref?: Href;
  trailing?: ReactNode;
}

function BackButton({ parentHref }: { parentHref: Href }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack(parentHref);
  return <IconButton icon="chevron-back" label={t('back')} onPress={goBack} className="-ml-3" />;
}

export function PageHeader({
  title,
  titleBadge,
  titleLineCount = 2,
  subtitle,
  parentHref,
  trailing,
}: PageHeaderProps): ReactElement {
  return (
    <View className="min-h-[60px] flex-row items-center px-4 py-2">
      {parentHref ? <BackButton parentHref={parentHref} /> : null}
      <View className="flex-1">
        {title ? (
          <View className="flex-row items-center gap-1.5">
            <Text
              className="shrink"
              role="heading"
              variant={parentHref ? 'title' : 'figure'}
              numberOfLines={titleLineCount}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </Text>
            {titleBadge}
          </View>
        ) : null}
        {subtitle ? (
          <Text variant="footnote" color="muted" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ? <View className="ml-2 flex-row items-center gap-1">{trailing}</View> : null}
    </View>
  );
}
