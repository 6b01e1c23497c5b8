import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatRate, type ScheduleEntry } from '@/features/mortgage';
import { useFormatter } from '@/format';
import { Card, Row, RowGroup, SectionHeading, SegmentedControl } from '@/ui';

import { computeRateRise } from './loanOffer';

const RISE_POINTS = [1, 2, 3];
const DELAY_YEARS = [0, 2, 5, 10];

export function RateRiseCard({ schedule }: { schedule: ScheduleEntry[] }): ReactElement {
  const { t } = useTranslation('simulator');
  const formatter = useFormatter();
  const { formatEuros } = formatter;
  const [chosenDelay, setChosenDelay] = useState(2);
  const delays = DELAY_YEARS.filter((years) => years * 12 < schedule.length);
  const delayYears = delays.includes(chosenDelay) ? chosenDelay : 0;

  return (
    <Card className="gap-2">
      <SectionHeading title={t('rateRise.title')} subtitle={t('rateRise.subtitle')} />
      <SegmentedControl
        label={t('rateRise.delay')}
        options={delays.map((years) => ({
          value: years,
          label: years === 0 ? t('rateRise.now') : t('rateRise.years', { years }),
        }))}
        value={delayYears}
        onChange={setChosenDelay}
      />
      <RowGroup variant="plain">
        {RISE_POINTS.map((points) => {
          const rise = computeRateRise(schedule, delayYears * 12, points);
          return (
            rise && (
              <Row
                key={points}
                label={t('rateRise.rate', {
                  count: points,
                  rate: formatRate(rise.annualRatePct, formatter),
                })}
                detail={t('rateRise.effect', {
                  payment: formatEuros(rise.extraPayment, { signed: true }),
                  interest: formatEuros(rise.extraInterest, { signed: true }),
                })}
                value={formatEuros(rise.payment, { cents: true })}
              />
            )
          );
        })}
      </RowGroup>
    </Card>
  );
}
