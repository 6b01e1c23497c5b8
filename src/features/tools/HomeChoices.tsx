import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HomesErrorView, useHomeSummary, useOwnedHomes, type Home } from '@/features/homes';
import { Row, RowGroup, Skeleton, SkeletonGroup } from '@/ui';

import type { OwnerTool } from './tools';

function HomeRow({ home, onPress }: { home: Home; onPress: () => void }): ReactElement {
  const summary = useHomeSummary(home);
  return <Row icon="home" label={home.address} detail={summary} onPress={onPress} />;
}

interface HomeChoicesProps {
  tool: OwnerTool;
  onNavigate: (href: Href) => void;
}

export function HomeChoices({ tool, onNavigate }: HomeChoicesProps): ReactElement {
  const { t } = useTranslation('tools');
  const { records: homes, error, isFetching, refetch } = useOwnedHomes();

  if (homes) {
    return (
      <RowGroup variant="plain">
        {homes.map((home) => (
          <HomeRow key={home.id} home={home} onPress={() => onNavigate(tool.getHref(home.id))} />
        ))}
        {homes.length === 0 && (
          <Row
            icon="add"
            label={t('addHome')}
            detail={t('addHomeDetail')}
            onPress={() => onNavigate('/homes/new')}
          />
        )}
      </RowGroup>
    );
  }
  if (error) return <HomesErrorView error={error} retrying={isFetching} onRetry={refetch} />;
  return (
    <SkeletonGroup>
      <Skeleton shape="card" className="h-28" />
    </SkeletonGroup>
  );
}
