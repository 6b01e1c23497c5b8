import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PRICE_RULES } from '@/features/homeAttributes';
import type { Home } from '@/features/homes';
import { Card } from '@/ui';
import { NumberField } from '@/ui/form';

import { PriceGuide } from '../PriceGuide';
import type { ListingControl } from './schema';

export function PriceStep({
  home,
  control,
}: {
  home: Home;
  control: ListingControl;
}): ReactElement {
  const { t } = useTranslation('selling');
  const priceText = useWatch({ control, name: 'priceEur' });
  return (
    <Card className="gap-3">
      <NumberField
        control={control}
        name="priceEur"
        kind={PRICE_RULES.kind}
        unit="€"
        label={t('price.label')}
        className="-mb-2"
      />
      <PriceGuide home={home} priceText={priceText} />
    </Card>
  );
}
