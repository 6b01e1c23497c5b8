import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui';

import { ReportSheet } from './ReportSheet';

export function ReportListingButton({ listingId }: { listingId: string }): ReactElement {
  const { t } = useTranslation('moderation');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t('report.listing.title')}
        icon="flag-outline"
        variant="text"
        size="medium"
        onPress={() => setIsOpen(true)}
      />
      <ReportSheet
        target={isOpen ? { kind: 'listing', id: listingId } : null}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
