import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { NeighbourhoodReport } from '@/api';
import { useFormatter } from '@/format';
import { Notice } from '@/ui';

import { useReportText } from './useReportText';

interface ReportSourcesProps {
  report: NeighbourhoodReport;
  hasPlaces: boolean;
}

export function ReportSources({ report, hasPlaces }: ReportSourcesProps): ReactElement {
  const { t } = useTranslation('neighbourhood');
  const { formatSemester } = useFormatter();
  const { formatDistance } = useReportText();
  const paragraphs = [t('sources.prices', { semester: formatSemester(report.zone.semester) })];
  if (hasPlaces) {
    const radius = formatDistance(report.walkingRadiusM);
    const total = report.prices.rankedZoneCount;
    paragraphs.push(t('sources.method', { radius, total }), t('sources.places'));
  }
  return (
    <Notice
      title={t('sources.title')}
      message={paragraphs.join('\n\n')}
      action={{ label: t('sources.action'), onPress: () => router.push('/sources') }}
    />
  );
}
