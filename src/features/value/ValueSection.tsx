import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/format';
import { Notice } from '@/ui';

import { DetailsInvitation } from './DetailsInvitation';
import { EstimateCard } from './EstimateCard';
import { FactorsCard } from './FactorsCard';
import type { LocalHome } from './localHome';
import { NoValuationCard } from './NoValuationCard';

interface ValueSectionProps {
  home: LocalHome;
  /** Whether `home` includes edits that the server has not yet valued. */
  isSyncPending?: boolean;
  onEditDetails: () => void;
  afterEstimate?: ReactNode;
  afterFactors?: ReactNode;
}

export function ValueSection({
  home,
  isSyncPending = false,
  onEditDetails,
  afterEstimate,
  afterFactors,
}: ValueSectionProps): ReactElement {
  const { t } = useTranslation('value');
  const { formatSemester } = useFormatter();
  const { valuation } = home;
  const hasServerResult = valuation !== null || home.noValuationReason !== null;

  return (
    <View key={home.id} className="gap-3">
      {isSyncPending && hasServerResult && (
        <Notice tone="warning" icon="cloud-upload-outline" message={t('syncPending')} />
      )}
      {valuation ? (
        <>
          <EstimateCard valuation={valuation} history={home.valueHistory} />
          {afterEstimate}
          <FactorsCard valuation={valuation} valuedHome={isSyncPending ? null : home} />
          <DetailsInvitation home={home} onEditDetails={onEditDetails} />
          {afterFactors}
          <Notice message={t('source', { semester: formatSemester(valuation.semester) })} />
        </>
      ) : (
        <>
          <NoValuationCard home={home} onEditDetails={onEditDetails} />
          {afterFactors}
        </>
      )}
    </View>
  );
}
