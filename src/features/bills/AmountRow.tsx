import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/format';
import { Badge, Text, Touchable } from '@/ui';

import type { CategoryStyle } from './categories';
import { CategoryDisc } from './CategoryDisc';

const ROW_CLASS = 'flex-row items-center gap-3 px-4 py-2.5';

interface AmountRowProps {
  categoryStyle?: CategoryStyle;
  label: string;
  detail: string;
  euros: number | null;
  isIncome?: boolean;
  isWaiting?: boolean;
  onPress?: () => void;
}

/** A row for a `RowGroup`. Income is green and has a plus sign; a cost has no sign. */
export function AmountRow({
  categoryStyle,
  label,
  detail,
  euros,
  isIncome = false,
  isWaiting = false,
  onPress,
}: AmountRowProps): ReactElement {
  const { t } = useTranslation('bills');
  const { formatEuros } = useFormatter();
  const content = (
    <>
      {categoryStyle && <CategoryDisc {...categoryStyle} />}
      <View className="flex-1">
        <Text variant="callout" weight="semibold" numberOfLines={2}>
          {label}
        </Text>
        <Text variant="footnote" color="muted">
          {detail}
        </Text>
        {isWaiting && (
          <Badge tone="warning" icon="time-outline" label={t('waiting')} className="mt-1" />
        )}
      </View>
      <Text
        variant="callout"
        weight="semibold"
        color={isIncome ? 'success' : 'foreground'}
        className="max-w-[45%] text-right"
      >
        {formatEuros(euros, { cents: true, signed: isIncome })}
      </Text>
    </>
  );

  return onPress ? (
    <Touchable feedback="row" onPress={() => onPress()} className={ROW_CLASS}>
      {content}
    </Touchable>
  ) : (
    <View accessible className={ROW_CLASS}>
      {content}
    </View>
  );
}
