import isEmpty from 'lodash/isEmpty';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/offline';
import { ActionBar, Button } from '@/ui';

import type { HomeControlProps } from './schema';

export type FormMode = 'add' | 'edit';

interface SaveBarProps extends HomeControlProps {
  mode: FormMode;
  onSubmit: () => void;
}

/** Promises an estimate only if the phone is online and the chosen address has a zone price. */
export function SaveBar({ control, mode, onSubmit }: SaveBarProps): ReactElement {
  const { t } = useTranslation('homeForm');
  const { errors, isSubmitting } = useFormState({ control });
  const location = useWatch({ control, name: 'location' });
  const isOnline = useIsOnline();
  const isEstimateExpected = isOnline && (location === null || Boolean(location.medianEurM2));

  function getCaption(): string | undefined {
    if (!isEmpty(errors)) return t('invalidCaption');
    if (!isOnline) return t('offlineCaption');
    return isEstimateExpected ? t(`${mode}.caption`) : undefined;
  }

  return (
    <ActionBar caption={getCaption()}>
      <Button
        className="flex-1"
        label={t(
          mode === 'add' && !isEstimateExpected ? 'add.submitWithoutEstimate' : `${mode}.submit`,
        )}
        loading={isSubmitting}
        onPress={onSubmit}
      />
    </ActionBar>
  );
}
