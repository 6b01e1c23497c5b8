import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSession } from '@/store';
import { Card, Page, Text, type IconName } from '@/ui';

import { SummaryPanel } from './SummaryPanel';

interface LegalPageProps {
  document: 'terms' | 'privacy';
  icon: IconName;
}

function LegalPage({ document, icon }: LegalPageProps): ReactElement {
  const { t } = useTranslation('legal');
  const { userId } = useSession();
  const sections = Object.values(t(`${document}.sections`, { returnObjects: true }));

  return (
    <Page title={t(`${document}.title`)} parentHref={userId ? '/profile' : '/welcome'}>
      <SummaryPanel icon={icon} summary={t(`${document}.summary`)} />
      <Card className="gap-5">
        {sections.map(({ title, body }) => (
          <View key={title} className="gap-1">
            <Text role="heading" weight="semibold">
              {title}
            </Text>
            <Text selectable variant="callout" color="secondary">
              {body}
            </Text>
          </View>
        ))}
      </Card>
    </Page>
  );
}

export function TermsScreen(): ReactElement {
  return <LegalPage document="terms" icon="document-text-outline" />;
}

export function PrivacyScreen(): ReactElement {
  return <LegalPage document="privacy" icon="shield-checkmark-outline" />;
}
