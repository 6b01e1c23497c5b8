import { Redirect, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BillCategory } from '@/api';
import type { Home } from '@/features/homes';
import { EmptyView, Page } from '@/ui';

import { BillList } from './BillList';
import { BillsFallback, BillsNotices } from './BillsStatus';
import { CATEGORY_STYLES, parseCategory } from './categories';
import { CategoryTrends } from './CategoryTrends';
import { useBills } from './collection';
import { getUtilitiesHref } from './hrefs';

interface CategoryScreenProps {
  home: Home;
  renderFooter: (category: BillCategory) => ReactNode;
}

export function CategoryScreen({ home, renderFooter }: CategoryScreenProps): ReactElement {
  const { t } = useTranslation('bills');
  const category = parseCategory(useLocalSearchParams().category);
  const query = useBills(home.id);
  const bills = useMemo(
    () => query.records?.filter((bill) => bill.category === category),
    [query.records, category],
  );
  if (!category) return <Redirect href={getUtilitiesHref(home.id)} />;

  const { color } = CATEGORY_STYLES[category];
  const pageProps = {
    title: t(`categories.${category}`),
    subtitle: home.address,
    parentHref: getUtilitiesHref(home.id),
    footer: renderFooter(category),
  };

  if (!bills) {
    return (
      <Page {...pageProps}>
        <BillsFallback query={query} />
      </Page>
    );
  }
  if (bills.length === 0) {
    return (
      <Page {...pageProps} onRefresh={query.refetch}>
        <BillsNotices query={query} />
        <EmptyView scene="bills" title={t('list.emptyTitle')} message={t('list.emptyMessage')} />
      </Page>
    );
  }
  return (
    <Page {...pageProps} scroll={false} padded={false}>
      <BillList
        homeId={home.id}
        bills={bills}
        onRefresh={query.refetch}
        header={
          <View className="gap-3 px-4 pt-1">
            <BillsNotices query={query} />
            <CategoryTrends bills={bills} color={color} />
          </View>
        }
      />
    </Page>
  );
}
