import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/ui';

import { getNeighbourhoodHref } from './hrefs';
import type { NeighbourhoodSubject } from './subject';

interface ReportLinkRowProps {
  subject: NeighbourhoodSubject;
  /** Replaces the generic label with one that names the zone. */
  zoneName?: string;
  /** Called before the navigation, for example to close a sheet. */
  onOpen?: () => void;
}

/** A link to the report, for a card or a sheet that has its own padding. */
export function ReportLinkRow({ subject, zoneName, onOpen }: ReportLinkRowProps): ReactElement {
  const { t } = useTranslation('neighbourhood');
  return (
    <RowGroup variant="plain">
      <Row
        icon="compass"
        label={zoneName ? t('link.zone', { zone: zoneName }) : t('title')}
        detail={t('link.detail')}
        onPress={() => {
          onOpen?.();
          router.push(getNeighbourhoodHref(subject));
        }}
      />
    </RowGroup>
  );
}
