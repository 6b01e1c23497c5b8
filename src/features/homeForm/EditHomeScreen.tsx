import isEmpty from 'lodash/isEmpty';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getHomeHref, useHomeActions, type Home } from '@/features/homes';
import { useRejectedEdits, useEditToCorrect } from '@/offline';
import { useGoBack, useShowToast } from '@/ui';

import { DeleteHomeButton } from './DeleteHomeButton';
import { getChangedFields } from './formValues';
import { HomeForm } from './HomeForm';
import type { HomeSubmission } from './schema';

export function EditHomeScreen({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation('homeForm');
  const { updateHome, setCover, removeCover } = useHomeActions();
  const { discardRejectedEdit } = useRejectedEdits();
  const rejectedEdit = useEditToCorrect();
  const showToast = useShowToast();
  const parentHref = getHomeHref(home.id);
  const goBack = useGoBack(parentHref);
  // A diff against the live `home` would revert edits that arrive from another device.
  const [originalHome] = useState(home);
  const rejectedInput = rejectedEdit?.input ?? {};
  const zone = 'lat' in rejectedInput ? null : originalHome.zone;

  async function saveChanges({ fields, cover }: HomeSubmission): Promise<void> {
    const changes = getChangedFields(originalHome, fields);
    if (!isEmpty(changes)) await updateHome(home.id, changes);
    if (cover === 'remove') await removeCover(home.id);
    else if (cover !== 'keep') await setCover(home.id, cover);
    if (rejectedEdit) await discardRejectedEdit(rejectedEdit.id);
  }

  function closeForm(): void {
    showToast({ message: t('edit.saved'), tone: 'success' });
    goBack();
  }

  return (
    <HomeForm
      mode="edit"
      homeId={home.id}
      subtitle={home.address}
      parentHref={parentHref}
      initialHome={{ ...originalHome, ...rejectedInput, zone }}
      coverThumbnailUrl={home.coverThumbnailUrl}
      onSave={saveChanges}
      onSaved={closeForm}
      renderActions={(allowLeave) => <DeleteHomeButton home={home} onBeforeLeave={allowLeave} />}
    />
  );
}
