import { router } from 'expo-router';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHomeActions, type Home } from '@/features/homes';
import { getToday, useFormatter } from '@/format';
import { Button, Card, Icon, Notice, Text, Touchable } from '@/ui';
import { Ring } from '@/ui/charts';

import { formatRate } from './formatRate';
import { getMortgageHref } from './hrefs';
import { getEquity, getLoanStatus, type LoanStatus } from './loanStatus';
import { useSaveEdit } from './useSaveEdit';

function EquityRing({ home, equity }: { home: Home; equity: number | null }): ReactElement {
  const { t } = useTranslation('mortgage');
  const { formatPercent } = useFormatter();
  const fraction =
    home.valuation && equity !== null ? Math.max(0, equity / home.valuation.value) : null;
  // Any debt keeps the label below 100%.
  const percent = formatPercent(fraction && fraction < 1 ? Math.min(fraction, 0.99) : fraction, {
    fractionDigits: 0,
  });
  const caption = t((home.ownershipSharePct ?? 100) < 100 ? 'equity.debtFree' : 'equity.yours');

  return (
    <Ring
      fraction={fraction}
      label={fraction === null ? t('equity.shareUnknown') : `${percent} ${caption}`}
    >
      <Text variant="heading" maxFontSizeMultiplier={1.3}>
        {percent}
      </Text>
      <Text variant="caption" color="muted" maxFontSizeMultiplier={1.2}>
        {caption}
      </Text>
    </Ring>
  );
}

function MortgageLink({ homeId, children }: PropsWithChildren<{ homeId: string }>): ReactElement {
  return (
    <Touchable
      feedback="row"
      onPress={() => router.navigate(getMortgageHref(homeId))}
      className="min-h-12 flex-row items-center gap-2 rounded-b-card px-4 py-3"
    >
      <Text variant="footnote" color="muted" className="flex-1">
        {children}
      </Text>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
}

function PaymentSummary({ status }: { status: LoanStatus | null }): ReactElement {
  const { t } = useTranslation('mortgage');
  const formatter = useFormatter();

  if (!status) {
    return (
      <Text variant="callout" weight="semibold" color="accent">
        {t('equity.add')}
      </Text>
    );
  }
  const { nextInstalment, paymentsLeft, balance, endDate } = status;
  if (!nextInstalment) {
    return (
      <Text variant="callout" weight="semibold" color="foreground">
        {t(balance > 0 ? 'endsOn' : 'paidOffOn', { date: formatter.formatDate(endDate) })}
      </Text>
    );
  }
  return (
    <>
      <Text variant="callout" weight="semibold" color="foreground">
        {formatter.formatEuros(nextInstalment.amount, { cents: true })}
      </Text>{' '}
      {t('perMonth')} · {formatRate(nextInstalment.annualRatePct, formatter)} ·{' '}
      {t('equity.paymentsLeft', { count: paymentsLeft })}
    </>
  );
}

function MortgageQuestion({ homeId }: { homeId: string }): ReactElement {
  const { t } = useTranslation('mortgage');
  const { updateHome } = useHomeActions();
  const saveEdit = useSaveEdit();

  return (
    <View className="gap-2.5 px-4 pb-4 pt-3">
      <Text variant="callout" weight="semibold">
        {t('equity.question')}
      </Text>
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          className="grow"
          size="medium"
          variant="tinted"
          label={t('equity.add')}
          onPress={() => router.navigate(getMortgageHref(homeId))}
        />
        <Button
          className="grow"
          size="medium"
          variant="secondary"
          label={t('haveNone')}
          onPress={() => saveEdit(updateHome(homeId, { hasNoMortgage: true }))}
        />
      </View>
    </View>
  );
}

export function EquityCard({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation('mortgage');
  const { formatEuros } = useFormatter();
  const today = getToday();
  const { mortgage, valuation } = home;
  const status = useMemo(() => mortgage && getLoanStatus(mortgage, today), [mortgage, today]);
  const equity = useMemo(
    () => getEquity({ mortgage, valuation }, today),
    [mortgage, valuation, today],
  );
  const isNegative = equity !== null && Math.round(equity) < 0;

  return (
    <Card padded={false}>
      <View className="gap-3 p-4">
        <View className="flex-row items-center gap-4">
          <EquityRing home={home} equity={equity} />
          <View accessible className="flex-1 gap-0.5">
            <Text variant="footnote" color="muted">
              {t('equity.title')}
            </Text>
            <Text
              variant="figure"
              color={isNegative ? 'danger' : 'foreground'}
              adjustsFontSizeToFit
              numberOfLines={1}
            >
              {formatEuros(equity)}
            </Text>
            <Text variant="footnote" color="muted">
              {status
                ? t('equity.debt', { amount: formatEuros(status.balance) })
                : t(home.hasNoMortgage ? 'equity.noMortgage' : 'equity.unanswered')}
            </Text>
          </View>
        </View>
        {isNegative && <Notice tone="warning" message={t('equity.negative')} />}
        {equity === null && <Notice message={t('equity.noValuation')} />}
      </View>
      <View className="mx-4 h-px bg-track" />
      {status || home.hasNoMortgage ? (
        <MortgageLink homeId={home.id}>
          <PaymentSummary status={status} />
        </MortgageLink>
      ) : (
        <MortgageQuestion homeId={home.id} />
      )}
    </Card>
  );
}
