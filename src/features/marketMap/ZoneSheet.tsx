import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCountListingsQuery, type ZoneResponse, type SearchFilters } from '@/api';
import { ReportLinkRow } from '@/features/neighbourhood';
import { useListingCountFormatter } from '@/features/searchFilters';
import { useFormatter } from '@/format';
import { BottomSheet, Button, Notice, Text } from '@/ui';

import { ZoneHistory } from './ZoneHistory';
import { ZonePrices } from './ZonePrices';

interface ZoneSheetProps {
  zone: ZoneResponse;
  /** The current search, with `zone` as its location. */
  zoneFilters: SearchFilters;
  visible: boolean;
  onChangeFilters: (filters: SearchFilters) => void;
  onClose: () => void;
}

export function ZoneSheet({
  zone,
  zoneFilters,
  visible,
  onChangeFilters,
  onClose,
}: ZoneSheetProps): ReactElement {
  const { t } = useTranslation('map');
  const { formatSemester } = useFormatter();
  const formatListingCount = useListingCountFormatter();
  const count = useCountListingsQuery({ searchFilters: zoneFilters }).currentData?.total;

  function searchZone(): void {
    onChangeFilters(zoneFilters);
    onClose();
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title={zone.name}
      subtitle={t('zone.code', { code: zone.code })}
      footer={
        count === 0 ? (
          <>
            <Text variant="label" color="secondary" className="text-center">
              {t('zone.noHomes')}
            </Text>
            <Button variant="tinted" label={t('zone.search')} onPress={searchZone} />
          </>
        ) : (
          <Button
            label={
              count
                ? t('zone.homes', { count, total: formatListingCount(count) })
                : t('zone.search')
            }
            onPress={searchZone}
          />
        )
      }
    >
      {zone.medianEurM2 === null ? (
        <Notice tone="accent" title={t('zone.noPriceTitle')} message={t('zone.noPrice')} />
      ) : (
        <>
          <ZonePrices zone={zone} />
          <ZoneHistory zoneId={zone.id} />
        </>
      )}
      <ReportLinkRow subject={{ zoneId: zone.id }} onOpen={onClose} />
      <Text variant="caption" color="muted">
        {t('zone.source', { semester: formatSemester(zone.semester) })}
      </Text>
    </BottomSheet>
  );
}
