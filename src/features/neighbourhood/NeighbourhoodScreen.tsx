import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useGetListingQuery } from '@/api';
import { HomeRoute, type Home } from '@/features/homes';

import { ReportPage } from './ReportPage';
import { NoReportPage, PendingPage } from './statusPages';
import { parseSubject } from './subject';
import { SubjectSearchPage } from './SubjectSearchPage';

function HomeReport({ home }: { home: Home }): ReactElement {
  const { address, lat, lng, zoneId } = home;
  if (lat === null && !zoneId) return <NoReportPage reason="outsideCoverage" subtitle={address} />;
  const location = { zoneId: zoneId ?? undefined, lat: lat ?? undefined, lng: lng ?? undefined };
  return (
    <ReportPage location={location} origin={lat === null ? 'zone' : 'address'} subtitle={address} />
  );
}

/** Uses only the point that the listing shows, which may lie just outside its zone. */
function ListingReport({ listingId }: { listingId: string }): ReactElement {
  const { currentData: listing, error, isFetching, refetch } = useGetListingQuery({ listingId });
  if (!listing) return <PendingPage error={error} isFetching={isFetching} onRetry={refetch} />;
  return (
    <ReportPage
      location={{ zoneId: listing.zone.id, lat: listing.lat, lng: listing.lng }}
      origin={listing.showsExactLocation ? 'address' : 'approximate'}
      subtitle={listing.address ?? undefined}
    />
  );
}

export function NeighbourhoodScreen(): ReactElement {
  const subject = parseSubject(useLocalSearchParams());
  if (!subject) return <SubjectSearchPage />;
  if ('homeId' in subject) return <HomeRoute>{(home) => <HomeReport home={home} />}</HomeRoute>;
  if ('listingId' in subject) return <ListingReport listingId={subject.listingId} />;
  if ('zoneId' in subject) return <ReportPage location={subject} origin="zone" />;
  const { label, ...point } = subject;
  return <ReportPage location={point} origin="address" subtitle={label} />;
}
