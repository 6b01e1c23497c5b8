import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Page, Skeleton, SkeletonGroup } from '@/ui';

import { usePrefill, type Prefill } from './usePrefill';

interface PrefillGateProps {
  title: string;
  children: (prefill: Prefill) => ReactElement;
}

function InitialPrefillGate({ title, children }: PrefillGateProps): ReactElement {
  const prefill = usePrefill();
  // A later refetch must not unmount the form or change the source of its default values.
  const [initialPrefill, setInitialPrefill] = useState(prefill);
  if (prefill && !initialPrefill) setInitialPrefill(prefill);

  if (initialPrefill) return children(initialPrefill);
  return (
    <Page title={title} parentHref="/tools">
      <SkeletonGroup className="gap-3">
        <Skeleton shape="card" className="h-28" />
        <Skeleton shape="card" className="h-72" />
      </SkeletonGroup>
    </Page>
  );
}

/** Renders `children` once the route's home or listing has loaded or failed to load. */
export function PrefillGate(props: PrefillGateProps): ReactElement {
  const { homeId, listingId, price } = useLocalSearchParams();
  return <InitialPrefillGate key={String(listingId ?? homeId ?? price)} {...props} />;
}
