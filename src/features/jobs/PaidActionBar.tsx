import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useGetWalletQuery } from '@/api';
import { PAID_ACTION_ICONS } from '@/features/coins';
import { useIsOnline } from '@/offline';
import { ActionBar, Button, type Action } from '@/ui';

import type { PaidAction } from './usePaidAction';

/** Below this width in points, two buttons have no room for an icon. */
const MIN_WIDTH_FOR_ICON = 390;

interface PaidActionBarProps {
  action: PaidAction;
  /** The cost is appended to it. */
  label: string;
  /** By default the cost sheet opens with no input. */
  onPress?: () => void;
  /** Stays enabled offline. */
  secondaryAction?: Action;
  /** Disables the paid action and replaces the caption. */
  disabledReason?: string;
}

/** A `Page.footer` that states the cost and the balance, and renders the sheet of `action`. */
export function PaidActionBar({
  action,
  label,
  onPress = action.open,
  secondaryAction,
  disabledReason,
}: PaidActionBarProps): ReactElement {
  const { t } = useTranslation('jobs');
  const isOnline = useIsOnline();
  const { data: wallet } = useGetWalletQuery();
  const { width, fontScale } = useWindowDimensions();
  const hasIcon = !secondaryAction || width / fontScale >= MIN_WIDTH_FOR_ICON;
  const notice = isOnline ? disabledReason : t('offline');
  const caption = wallet ? t('bar.caption', { count: wallet.balance }) : t('sheet.guarantee');

  return (
    <>
      <ActionBar caption={notice ?? caption}>
        {secondaryAction && (
          <Button variant="secondary" className="max-w-[43%]" {...secondaryAction} />
        )}
        <Button
          className="flex-1"
          icon={hasIcon ? PAID_ACTION_ICONS[action.kind] : undefined}
          label={wallet ? t('bar.label', { label, count: wallet.costs[action.kind] }) : label}
          disabled={notice !== undefined}
          onPress={onPress}
        />
      </ActionBar>
      {action.sheet}
    </>
  );
}
