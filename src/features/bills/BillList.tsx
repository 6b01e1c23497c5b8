import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import compact from 'lodash/compact';
import orderBy from 'lodash/orderBy';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/format';
import { Text, useRefreshControl } from '@/ui';

import { AmountRow } from './AmountRow';
import { formatPeriod, formatQuantity } from './billText';
import type { Bill } from './collection';
import { getBillHref } from './hrefs';
import { countDays } from './spreading';

/** The bills that end in one year form one card. */
interface ListItem {
  bill: Bill;
  isFirstOfYear: boolean;
  isLastOfYear: boolean;
}

function getBillYear(bill: Bill | undefined): string | undefined {
  return bill?.periodEnd.slice(0, 4);
}

function buildItems(bills: Bill[]): ListItem[] {
  const sortedBills = orderBy(bills, ['periodEnd', 'createdAt'], ['desc', 'desc']);
  return sortedBills.map((bill, index) => ({
    bill,
    isFirstOfYear: getBillYear(bill) !== getBillYear(sortedBills[index - 1]),
    isLastOfYear: getBillYear(bill) !== getBillYear(sortedBills[index + 1]),
  }));
}

const BillRow = memo(function BillRow({
  homeId,
  bill,
  isFirstOfYear,
  isLastOfYear,
}: ListItem & { homeId: string }): ReactElement {
  const { t } = useTranslation('bills');
  const formatter = useFormatter();
  const details = compact([
    bill.isCreditNote ? t('list.creditNote') : t('dayCount', { count: countDays(bill) }),
    bill.consumption !== null && formatQuantity(bill.consumption, bill.unit, formatter),
    bill.method === 'scan' && t('list.scanned'),
  ]);

  return (
    <View className="px-4">
      {isFirstOfYear && (
        <Text
          role="heading"
          variant="label"
          weight="semibold"
          color="secondary"
          className="px-1 pb-2 pt-5"
        >
          {getBillYear(bill)}
        </Text>
      )}
      <View
        className={`bg-card ${isFirstOfYear ? 'rounded-t-card pt-1' : ''} ${isLastOfYear ? 'rounded-b-card pb-1' : ''}`}
      >
        {!isFirstOfYear && <View className="mx-4 h-px bg-track opacity-80" />}
        <AmountRow
          label={formatPeriod(bill, formatter)}
          detail={details.join(' · ')}
          euros={bill.amount}
          isIncome={bill.isCreditNote}
          isWaiting={bill.isWaiting}
          onPress={() => router.navigate(getBillHref(homeId, bill.id))}
        />
      </View>
    </View>
  );
});

interface BillListProps {
  homeId: string;
  bills: Bill[];
  header: ReactElement;
  onRefresh: () => unknown;
}

export function BillList({ homeId, bills, header, onRefresh }: BillListProps): ReactElement {
  const items = useMemo(() => buildItems(bills), [bills]);
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      data={items}
      keyExtractor={({ bill }) => bill.id}
      getItemType={({ isFirstOfYear }) => (isFirstOfYear ? 'rowWithHeading' : 'row')}
      renderItem={({ item }) => <BillRow homeId={homeId} {...item} />}
      ListHeaderComponent={header}
      // Anchoring to the first row would scroll the header away when a newer bill is added.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: 24 }}
      refreshControl={refreshControl}
    />
  );
}
