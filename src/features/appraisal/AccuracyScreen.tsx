import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback, useGetAppraisalAccuracyQuery } from '@/api';
import { Page, Row, RowGroup, Skeleton, SkeletonGroup } from '@/ui';

import { AccuracyFigures } from './AccuracyFigures';

const METHOD_ROWS = [
  { name: 'base', icon: 'map-outline' },
  { name: 'factors', icon: 'home-outline' },
  { name: 'test', icon: 'checkmark-done-outline' },
] as const;

const LIMIT_ROWS = [
  { name: 'askingPrices', icon: 'pricetag-outline' },
  { name: 'coverage', icon: 'calendar-outline' },
  { name: 'inspection', icon: 'eye-off-outline' },
] as const;

function AccuracyContent(): ReactElement {
  const { t } = useTranslation('appraisal', { keyPrefix: 'accuracy' });
  const { data: accuracy, ...query } = useGetAppraisalAccuracyQuery();

  if (!accuracy) {
    return (
      <QueryFallback query={query} errorTitle={t('loadFailed')}>
        <SkeletonGroup className="gap-3">
          <Skeleton shape="card" className="h-56" />
          <Skeleton shape="card" className="h-40" />
          <Skeleton shape="card" className="h-56" />
        </SkeletonGroup>
      </QueryFallback>
    );
  }

  const year = accuracy.dataYear;
  return (
    <>
      <AccuracyFigures accuracy={accuracy} />
      <RowGroup title={t('method.title')}>
        {METHOD_ROWS.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            label={t(`method.${name}.title`)}
            detail={t(`method.${name}.detail`, { year })}
          />
        ))}
      </RowGroup>
      <RowGroup title={t('limits.title')}>
        {LIMIT_ROWS.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            tone="warning"
            label={t(`limits.${name}.title`, { year })}
            detail={t(`limits.${name}.detail`)}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function AccuracyScreen(): ReactElement {
  const { t } = useTranslation('appraisal');
  return (
    <Page title={t('accuracy.title')} parentHref="/">
      <AccuracyContent />
    </Page>
  );
}
