import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { pagedApi, useLiftSuspensionMutation, type DecisionOption } from '@/api';
import { useFormatter } from '@/format';
import { Button, Card, EmptyView, Row } from '@/ui';

import { ACTION_STYLES } from './actionStyles';
import { DecisionSheet } from './DecisionSheet';
import { PagedListPage } from './PagedListPage';
import { ReasonPanel } from './ReasonPanel';
import { useUserName } from './useUserName';

export function SuspensionsScreen(): ReactElement {
  const { t } = useTranslation('moderation');
  const { formatDate } = useFormatter();
  const getUserName = useUserName();
  const query = pagedApi.useGetSuspensionsInfiniteQuery();
  const [liftSuspension] = useLiftSuspensionMutation();
  const [sheet, setSheet] = useState<{
    userId: string;
    option: DecisionOption;
    visible: boolean;
  }>();

  return (
    <PagedListPage
      title={t('suspensions.title')}
      query={query}
      items={query.data?.pages.flatMap((page) => page.items)}
      emptyView={
        <EmptyView scene="moderation" {...t('suspensions.empty', { returnObjects: true })} />
      }
      renderItem={({ user, options, reason, note }) => (
        <Card padded={false} className="py-1">
          <Row
            {...ACTION_STYLES.suspend_user}
            label={getUserName(user)}
            detail={t('suspensions.since', { date: formatDate(user.suspendedAt) })}
            trailing={options.map((option) => (
              <Button
                key={option.action}
                size="small"
                variant="tinted"
                label={t('decisions.lift_suspension.label')}
                onPress={() => setSheet({ userId: user.id, option, visible: true })}
              />
            ))}
          />
          {reason && (
            <View className="px-4 pb-3">
              <ReasonPanel reason={reason} note={note} />
            </View>
          )}
        </Card>
      )}
    >
      {sheet && (
        <DecisionSheet
          option={sheet.option}
          visible={sheet.visible}
          onDecide={(decisionRequest) =>
            liftSuspension({ userId: sheet.userId, decisionRequest }).unwrap()
          }
          onClose={() => setSheet({ ...sheet, visible: false })}
        />
      )}
    </PagedListPage>
  );
}
