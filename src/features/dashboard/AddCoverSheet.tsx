import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoSourceSheet, useHomeActions, type Home } from '@/features/homes';

interface AddCoverSheetProps {
  home: Home;
  visible: boolean;
  onClose: () => void;
}

export function AddCoverSheet({ home, ...sheetProps }: AddCoverSheetProps): ReactElement {
  const { t } = useTranslation('homes');
  const { setCover } = useHomeActions();
  return (
    <PhotoSourceSheet
      title={t('cover.title')}
      subtitle={home.address}
      onPick={(photo) => setCover(home.id, photo)}
      {...sheetProps}
    />
  );
}
