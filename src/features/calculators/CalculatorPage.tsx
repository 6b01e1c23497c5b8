import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useListingText } from '@/features/listings';
import { Notice, Page } from '@/ui';

import type { Prefill } from './usePrefill';

interface CalculatorPageProps extends PropsWithChildren {
  title: string;
  prefill: Prefill;
  /** A `ResultCard`. It is pinned under the header, where the keyboard cannot cover it. */
  result: ReactNode;
  footer?: ReactNode;
}

export function CalculatorPage({
  title,
  prefill: { home, listing, isMissing },
  result,
  footer,
  children,
}: CalculatorPageProps): ReactElement {
  const { t } = useTranslation('calculators');
  const { getTitle } = useListingText();
  const subtitle = listing ? `${getTitle(listing)} · ${listing.zoneName}` : home?.address;

  return (
    <Page
      title={title}
      subtitle={subtitle}
      parentHref="/tools"
      pinned={<View className="pb-1">{result}</View>}
      footer={footer}
    >
      {isMissing && <Notice tone="warning" message={t('prefillMissing')} />}
      {children}
    </Page>
  );
}
