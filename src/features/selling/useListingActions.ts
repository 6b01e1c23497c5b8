import {
  api,
  sendApiRequest,
  upsertItem,
  type CreateListingRequest,
  type ListingPhoto,
  type SellerListing,
  type UpdateHomeRequest,
  type UpdateListingRequest,
} from '@/api';
import type { FileContent } from '@/platform';
import { useAppDispatch } from '@/store';

import { OWN_LISTINGS_QUERY } from './useOwnListings';

export type UploadKind = 'photo' | 'floorPlan';

export interface ImageUpload {
  /** A UUID that stays the same on retry, so that the server adds a photo once. */
  id: string;
  kind: UploadKind;
  file: FileContent;
}

/** Each action needs a connection, caches the server's answer and rejects with an `ApiError`. */
interface ListingActions {
  createDraft: (request: CreateListingRequest) => Promise<SellerListing>;
  deleteDraft: (listingId: string) => Promise<void>;
  updateListing: (listingId: string, changes: UpdateListingRequest) => Promise<SellerListing>;
  /** Bypasses the edit queue, so that a following publication sees the changes. */
  updateEnergyData: (homeId: string, changes: UpdateHomeRequest) => Promise<void>;
  publishListing: (listingId: string) => Promise<SellerListing>;
  pauseListing: (listingId: string) => Promise<SellerListing>;
  markSold: (listingId: string, soldPriceEur: number) => Promise<SellerListing>;
  undoSale: (homeId: string) => Promise<void>;
  copyHomeCover: (listingId: string) => Promise<SellerListing>;
  uploadImage: (listingId: string, upload: ImageUpload) => Promise<SellerListing>;
  reorderPhotos: (listing: SellerListing, photos: ListingPhoto[]) => Promise<SellerListing>;
  removePhoto: (listingId: string, photoId: string) => Promise<SellerListing>;
  removeFloorPlan: (listingId: string) => Promise<SellerListing>;
}

export function useListingActions(): ListingActions {
  const dispatch = useAppDispatch();
  const { endpoints, util } = api;

  function cacheListing(listing: SellerListing): { undo: () => void } {
    return dispatch(
      util.updateQueryData('listOwnListings', OWN_LISTINGS_QUERY, ({ items }) =>
        upsertItem(items, listing),
      ),
    );
  }

  function refetchHomes(): void {
    dispatch(util.invalidateTags([{ type: 'collection', id: '/homes' }]));
  }

  async function cacheResult(request: {
    unwrap(): Promise<SellerListing>;
  }): Promise<SellerListing> {
    const listing = await request.unwrap();
    cacheListing(listing);
    return listing;
  }

  return {
    createDraft: (createListingRequest) =>
      cacheResult(dispatch(endpoints.createListing.initiate({ createListingRequest }))),
    updateListing: (listingId, updateListingRequest) =>
      cacheResult(dispatch(endpoints.updateListing.initiate({ listingId, updateListingRequest }))),
    publishListing: (listingId) =>
      cacheResult(dispatch(endpoints.publishListing.initiate({ listingId }))),
    pauseListing: (listingId) =>
      cacheResult(dispatch(endpoints.pauseListing.initiate({ listingId }))),
    copyHomeCover: (listingId) =>
      cacheResult(dispatch(endpoints.addHomeCoverToListing.initiate({ listingId }))),
    removePhoto: (listingId, photoId) =>
      cacheResult(dispatch(endpoints.removeListingPhoto.initiate({ listingId, photoId }))),
    removeFloorPlan: (listingId) =>
      cacheResult(dispatch(endpoints.removeFloorPlan.initiate({ listingId }))),

    async markSold(listingId, soldPriceEur) {
      const markSoldRequest = { soldPriceEur };
      const listing = await cacheResult(
        dispatch(endpoints.markListingSold.initiate({ listingId, markSoldRequest })),
      );
      refetchHomes();
      return listing;
    },

    async undoSale(homeId) {
      await dispatch(endpoints.undoHomeSale.initiate({ homeId })).unwrap();
      refetchHomes();
    },

    async deleteDraft(listingId) {
      await dispatch(endpoints.deleteListing.initiate({ listingId })).unwrap();
      dispatch(
        util.updateQueryData('listOwnListings', OWN_LISTINGS_QUERY, (page) => {
          page.items = page.items.filter(({ id }) => id !== listingId);
        }),
      );
    },

    async updateEnergyData(homeId, updateHomeRequest) {
      await dispatch(endpoints.updateHome.initiate({ homeId, updateHomeRequest })).unwrap();
      refetchHomes();
    },

    async uploadImage(listingId, { id, kind, file }) {
      const route =
        kind === 'photo'
          ? { method: 'POST', url: `/listings/${listingId}/photos`, body: { uploadId: id } }
          : { method: 'PUT', url: `/listings/${listingId}/floor-plan` };
      const { data, error } = await dispatch(sendApiRequest({ ...route, file }));
      if (error) throw error;
      const listing = data as SellerListing;
      cacheListing(listing);
      dispatch(util.invalidateTags(['listings']));
      return listing;
    },

    async reorderPhotos(listing, photos) {
      const { undo } = cacheListing({ ...listing, photos });
      const photoOrderRequest = { photoIds: photos.map(({ id }) => id) };
      try {
        return await cacheResult(
          dispatch(
            endpoints.reorderListingPhotos.initiate({ listingId: listing.id, photoOrderRequest }),
          ),
        );
      } catch (error) {
        undo();
        throw error;
      }
    },
  };
}
