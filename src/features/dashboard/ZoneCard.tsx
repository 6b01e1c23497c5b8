import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ZoneSummary } from '@/api';
import { ReportLinkRow } from '@/features/neighbourhood';
import { useFormatter } from '@/format';
import { Card, Row, RowGroup, SectionHeading, Text } from '@/ui';

import { YearChangeBadge } from './YearChangeBadge';

export function ZoneCard({ homeId, zone }: { homeId: string; zone: ZoneSummary }): ReactElement {
  const { t } = useTranslation('homes');
  const { formatEuros, formatSemester } = useFormatter();
  return (
    <Card className="gap-1">
      <SectionHeading
        title={zone.name}
        subtitle={t('zone.caption', { code: zone.code })}
        trailing={zone.growth12mPct !== null && <YearChangeBadge ratio={zone.growth12mPct / 100} />}
      />
      {zone.medianEurM2 !== null && (
        <RowGroup variant="plain">
          <Row label={t('zone.median')} value={formatEuros(zone.medianEurM2)} />
          {zone.minEurM2 !== null && (
            <Row
              label={t('zone.range')}
              value={t('zone.rangeValue', {
                min: formatEuros(zone.minEurM2),
                max: formatEuros(zone.maxEurM2),
              })}
            />
          )}
          {zone.monthlyRentEurM2 !== null && (
            <Row
              label={t('zone.rent')}
              value={formatEuros(zone.monthlyRentEurM2, { cents: true })}
            />
          )}
        </RowGroup>
      )}
      <Text variant="caption" color="muted">
        {t('zone.source', { semester: formatSemester(zone.semester) })}
      </Text>
      <View className="-mb-2 mt-2 border-t border-border pt-1">
        <ReportLinkRow subject={{ homeId }} />
      </View>
    </Card>
  );
}
