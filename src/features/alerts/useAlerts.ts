import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import {
  pagedApi,
  useMarkAlertReadMutation,
  useMarkAllAlertsReadMutation,
  type AlertPage,
  type ApiState,
} from '@/api';
import { useShowToast } from '@/ui';

export type Alert = AlertPage['items'][number];

interface AlertFeed {
  /** Newest first; undefined while nothing is known. */
  alerts: Alert[] | undefined;
  unreadCount: number;
  error: unknown;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): void;
  refetch(): Promise<unknown>;
}

export function useAlertFeed(): AlertFeed {
  const { data, error, isFetching, isFetchingNextPage, hasNextPage, fetchNextPage, refetch } =
    pagedApi.useGetAlertFeedInfiniteQuery();
  return {
    alerts: data?.pages.flatMap((page) => page.items),
    unreadCount: data?.pages[0]?.unreadCount ?? 0,
    error,
    isFetching,
    isFetchingNextPage,
    fetchNextPage() {
      if (hasNextPage) void fetchNextPage();
    },
    refetch: () => refetch(),
  };
}

/** Each action shows at once, and is undone if its request fails. */
interface AlertActions {
  markRead(alertId: string): Promise<void>;
  markAllRead(): Promise<void>;
}

export function useAlertActions(): AlertActions {
  const { t } = useTranslation('alerts');
  const showToast = useShowToast();
  const dispatch = useDispatch<ThunkDispatch<{ api: ApiState }, unknown, UnknownAction>>();
  const [markAlertRead] = useMarkAlertReadMutation();
  const [markAllAlertsRead] = useMarkAllAlertsReadMutation();

  function updateCachedPages(updatePage: (page: AlertPage) => void): { undo(): void } {
    return dispatch(
      pagedApi.util.updateQueryData('getAlertFeed', undefined, ({ pages }) =>
        pages.forEach(updatePage),
      ),
    );
  }

  return {
    async markRead(alertId) {
      const patch = updateCachedPages((page) => {
        page.unreadCount = Math.max(0, page.unreadCount - 1);
        const alert = page.items.find(({ id }) => id === alertId);
        if (alert) alert.read = true;
      });
      const { error } = await markAlertRead({ alertId });
      if (error) patch.undo();
    },

    async markAllRead() {
      const patch = updateCachedPages((page) => {
        page.unreadCount = 0;
        for (const alert of page.items) alert.read = true;
      });
      const { error } = await markAllAlertsRead();
      if (!error) return;
      patch.undo();
      showToast({ tone: 'danger', message: t('markAllReadFailed') });
    },
  };
}
