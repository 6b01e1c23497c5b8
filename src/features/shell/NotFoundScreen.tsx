import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/store';
import { EmptyView, Page } from '@/ui';
import { HousesIllustration } from '@/ui/illustrations';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation('shell');
  const isSignedIn = useSession().userId !== null;
  const startHref = isSignedIn ? '/' : '/welcome';
  return (
    <Page parentHref={startHref}>
      <EmptyView
        illustration={<HousesIllustration />}
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{
          label: t(isSignedIn ? 'notFound.openHomes' : 'notFound.openSignIn'),
          onPress: () => router.dismissTo(startHref),
        }}
      />
    </Page>
  );
}
