import { serveCoins } from './coinFixtures';
import { createFakeServer } from './fakeServer';
import { buildListingDetail, buildListingPhoto } from './listingFixtures';

export function buildSellerListing(fields = {}) {
  const counts = { viewCount: 0, saveCount: 0, contactCount: 0 };
  return buildListingDetail({ homeId: 'home-1', soldPriceEur: null, ...counts, ...fields });
}

/** A server with the seller's routes for one listing, which is created if `listing` is omitted. */
export function createSellerServer(listing) {
  function changeListing(changes) {
    listing = { ...listing, ...changes };
    return listing;
  }

  function addPhoto() {
    const photos = [...listing.photos, buildListingPhoto(`photo-${listing.photos.length + 1}`)];
    return changeListing({ photos, photoCount: photos.length });
  }

  const emptyDraft = { status: 'draft', publishedAt: null, text: '', photos: [], photoCount: 0 };
  return serveCoins(createFakeServer())
    .on('GET /me/listings', () => ({ items: listing ? [listing] : [], nextCursor: null }))
    .on('POST /listings', ({ body }) =>
      changeListing(buildSellerListing({ ...emptyDraft, ...body })),
    )
    .on('PATCH /listings/:id', ({ body }) => changeListing(body))
    .on('POST /listings/:id/photos', addPhoto)
    .on('POST /listings/:id/photos/home-cover', addPhoto)
    .on('PUT /listings/:id/photos/order', ({ body }) =>
      changeListing({ photos: body.photoIds.map(buildListingPhoto) }),
    )
    .on('POST /listings/:id/publish', () => changeListing({ status: 'active' }))
    .on('POST /listings/:id/pause', () => changeListing({ status: 'paused' }))
    .on('POST /listings/:id/sold', ({ body }) => changeListing({ status: 'sold', ...body }))
    .on('DELETE /listings/:id', null);
}
