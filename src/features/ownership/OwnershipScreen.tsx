import { zodResolver } from '@hookform/resolvers/zod';
import isEmpty from 'lodash/isEmpty';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getHomeHref, useHomeActions, type Home } from '@/features/homes';
import { useFormatter } from '@/format';
import { pickChangedFields, useEditToCorrect, useRejectedEdits } from '@/offline';
import { ActionBar, Button, Page, useDiscardGuard, useGoBack, useShowToast } from '@/ui';

import { ImuFields, PurchaseFields } from './OwnershipFields';
import { buildFormValues, ownershipSchema, type Ownership } from './schema';

export function OwnershipScreen({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation(['finances', 'homeForm']);
  const formatter = useFormatter();
  const showToast = useShowToast();
  const { updateHome } = useHomeActions();
  const { discardRejectedEdit } = useRejectedEdits();
  const rejectedEdit = useEditToCorrect();
  const parentHref = getHomeHref(home.id, 'finances');
  const goBack = useGoBack(parentHref);
  // A diff against the live `home` would revert edits that arrive from another device.
  const [originalHome] = useState(home);
  const {
    control,
    handleSubmit,
    formState: { errors, isDirty, isSubmitting },
  } = useForm({
    resolver: zodResolver(ownershipSchema),
    defaultValues: buildFormValues({ ...originalHome, ...rejectedEdit?.input }, formatter),
    mode: 'onTouched',
  });
  const { sheet: discardSheet, allowLeave } = useDiscardGuard(isDirty);

  async function saveOwnership(ownership: Ownership): Promise<void> {
    const changes = pickChangedFields(originalHome, ownership);
    try {
      if (!isEmpty(changes)) await updateHome(home.id, changes);
      if (rejectedEdit) await discardRejectedEdit(rejectedEdit.id);
    } catch {
      showToast({ message: t('homeForm:saveFailed'), tone: 'danger' });
      return;
    }
    allowLeave();
    showToast({ message: t('ownership.saved'), tone: 'success' });
    goBack();
  }

  return (
    <Page
      title={t('ownership.title')}
      subtitle={home.address}
      parentHref={parentHref}
      footer={
        <ActionBar caption={isEmpty(errors) ? undefined : t('homeForm:invalidCaption')}>
          <Button
            className="flex-1"
            label={t('ownership.save')}
            loading={isSubmitting}
            onPress={handleSubmit(saveOwnership)}
          />
        </ActionBar>
      }
    >
      <PurchaseFields control={control} home={home} />
      <ImuFields control={control} home={home} />
      {discardSheet}
    </Page>
  );
}
