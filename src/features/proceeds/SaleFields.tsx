import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/features/calculators';
import { Card, Text } from '@/ui';
import { NumberField } from '@/ui/form';

import type { SaleControl } from './schema';

export function SaleFields({ control }: { control: SaleControl }): ReactElement {
  const { t } = useTranslation('proceeds', { keyPrefix: 'fields' });
  const amountProps = { control, kind: 'amount', unit: '€' } as const;
  return (
    <Card className="gap-2">
      <FieldRow>
        <NumberField {...amountProps} name="price" label={t('price')} />
        <NumberField {...amountProps} name="debt" placeholder="0" label={t('debt')} />
      </FieldRow>
      <FieldRow>
        <NumberField {...amountProps} name="sellingCosts" placeholder="0" label={t('costs')} />
        <NumberField
          control={control}
          name="sharePct"
          kind="rate"
          unit="%"
          placeholder="100"
          label={t('share')}
        />
      </FieldRow>
      <Text variant="footnote" color="muted">
        {t('saleHint')}
      </Text>
    </Card>
  );
}
