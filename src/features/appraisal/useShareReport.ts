import { useTranslation } from 'react-i18next';

import type { Home } from '@/features/homes';
import { buildFileName, useSharePdf } from '@/features/sharing';

interface ReportSharing {
  shareReport: (valuationId: string) => Promise<void>;
  isSharing: boolean;
}

export function useShareReport(home: Home): ReportSharing {
  const { t } = useTranslation('appraisal');
  const { sharePdf, isSharing } = useSharePdf();
  const fileName = buildFileName(home.address, t('report.fileName'));

  return {
    shareReport: (valuationId) =>
      sharePdf(`/homes/${home.id}/valuations/${valuationId}/report`, fileName),
    isSharing,
  };
}
