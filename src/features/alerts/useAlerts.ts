import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import {
  getPagedStatus,
  pagedApi,
  useMarkAlertReadMutation,
  useMarkAllAlertsReadMutation,
  type AlertPage,
  type ApiState,
  type PagedQueryStatus,
} from '@/api';
import { useShowToast } from '@/ui';

export type Alert = AlertPage['items'][number];

interface AlertFeed extends PagedQueryStatus {
  /** Newest first; undefined while nothing is known. */
  alerts: Alert[] | undefined;
  unreadCount: number;
}

export function useAlertFeed(): AlertFeed {
  const query = pagedApi.useGetAlertFeedInfiniteQuery();
  const { data } = query;
  return {
    alerts: data?.pages.flatMap((page) => page.items),
    unreadCount: data?.pages[0]?.unreadCount ?? 0,
    ...getPagedStatus(query),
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
