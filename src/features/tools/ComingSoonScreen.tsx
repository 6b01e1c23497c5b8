import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HomesErrorView, useOwnedHomes, type Home } from '@/features/homes';
import { MISSING_VALUE } from '@/format';
import {
  Badge,
  Button,
  Card,
  Chip,
  Notice,
  Page,
  Row,
  RowGroup,
  SectionHeading,
  Skeleton,
  SkeletonGroup,
  Text,
} from '@/ui';
import { SceneIllustration } from '@/ui/illustrations';

import { UPCOMING_SERVICES, type UpcomingService } from './upcomingServices';
import { usePrefillFields } from './usePrefillFields';

interface ServiceProps {
  service: UpcomingService;
  homeId?: string;
}

function HomeFields({ service, home }: { service: UpcomingService; home: Home }): ReactElement {
  const { t } = useTranslation('tools');
  const fields = usePrefillFields(home);
  return (
    <RowGroup>
      {service.fieldNames.map((name) => {
        const { text, editHref } = fields[name];
        return (
          <Row
            key={name}
            label={t(`field.${name}`)}
            value={text ?? MISSING_VALUE}
            {...(text === null && {
              trailing: <Badge icon="add" label={t('comingSoon.add')} />,
              onPress: () => router.push(editHref),
            })}
          />
        );
      })}
    </RowGroup>
  );
}

function PrefillPreview({ service, homeId }: ServiceProps): ReactElement {
  const { t } = useTranslation('tools');
  const { records: homes, error, isFetching, refetch } = useOwnedHomes();
  const [selectedId, setSelectedId] = useState(homeId);

  if (!homes) {
    if (error) return <HomesErrorView error={error} retrying={isFetching} onRetry={refetch} />;
    return (
      <SkeletonGroup>
        <Skeleton shape="card" className="h-48" />
      </SkeletonGroup>
    );
  }
  const home = homes.find(({ id }) => id === selectedId) ?? homes[0];
  if (!home) {
    return (
      <>
        <SectionHeading
          title={t('comingSoon.noHomeTitle')}
          subtitle={t('comingSoon.noHomeSubtitle')}
          className="mt-2"
        />
        <RowGroup>
          {service.fieldNames.map((name) => (
            <Row key={name} label={t(`field.${name}`)} value={MISSING_VALUE} />
          ))}
        </RowGroup>
        <Button
          variant="tinted"
          icon="add"
          label={t('addHome')}
          onPress={() => router.push('/homes/new')}
        />
      </>
    );
  }
  return (
    <>
      <SectionHeading
        title={t('comingSoon.prefillTitle')}
        subtitle={t('comingSoon.prefillSubtitle')}
        className="mt-2"
      />
      {homes.length > 1 && (
        <View role="radiogroup" aria-label={t('chooseHome')} className="flex-row flex-wrap gap-2">
          {homes.map(({ id, address }) => (
            <Chip
              key={id}
              role="radio"
              label={address}
              selected={id === home.id}
              onPress={() => setSelectedId(id)}
            />
          ))}
        </View>
      )}
      <HomeFields service={service} home={home} />
    </>
  );
}

export function ComingSoon({ service, homeId }: ServiceProps): ReactElement {
  const { t } = useTranslation('tools');
  return (
    <Page title={t(`services.${service.id}.title`)} parentHref="/tools">
      <Card className="items-center gap-3 py-6">
        <SceneIllustration scene={service.scene} />
        <View>
          <Badge tone="warning" icon="time" label={t('comingSoon.title')} />
        </View>
        <Text variant="heading" className="text-center">
          {t(`services.${service.id}.description`)}
        </Text>
      </Card>
      <PrefillPreview service={service} homeId={homeId} />
      <Notice icon="lock-closed-outline" message={t('comingSoon.note')} />
    </Page>
  );
}

export function ComingSoonScreen(): ReactElement {
  const { serviceId, homeId } = useLocalSearchParams<{ serviceId?: string; homeId?: string }>();
  const service = UPCOMING_SERVICES.find(({ id }) => id === serviceId);
  return service ? <ComingSoon service={service} homeId={homeId} /> : <Redirect href="/tools" />;
}
