import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Page, Text, useAnnouncement } from '@/ui';

export function PassportPage(props: ComponentProps<typeof Page>): ReactElement {
  const { t } = useTranslation('passport');
  return <Page title={t('title')} parentHref="/profile" {...props} />;
}

/** Announces `title`, because steps and statuses change without a navigation. */
export function Heading({ title, message }: { title: string; message: string }): ReactElement {
  useAnnouncement(title);
  return (
    <View className="gap-1 px-1 py-1">
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text variant="callout" color="secondary">
        {message}
      </Text>
    </View>
  );
}
