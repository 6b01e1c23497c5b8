import type { CreateFavouriteRequest, FavouriteResponse, UpdateFavouriteRequest } from '@/api';
import { i18n } from '@/i18n';
import { defineCollection } from '@/offline';

export type FavouriteListing = FavouriteResponse['listing'];

type NewFavourite = CreateFavouriteRequest & { listing: FavouriteListing };

/** The `id` of a favourite is that of its listing. */
export const favouriteCollection = defineCollection<
  FavouriteResponse,
  NewFavourite,
  UpdateFavouriteRequest
>({
  getPath: () => '/favourites',
  localFields: ['listing'],
  buildRecord: ({ id, listing }, queuedAt) => ({ id, listing, note: null, createdAt: queuedAt }),
  describeRecord: ({ listing }) =>
    i18n.t('buyer:favourites.recordName', { zone: listing.zoneName }),
});

interface FavouriteControls {
  favourite: FavouriteResponse | undefined;
  addFavourite(): Promise<void>;
  removeFavourite(): Promise<void>;
  /** Also adds the listing to the favourites. */
  saveNote(note: string | null): Promise<void>;
}

export function useFavourite(listing: FavouriteListing): FavouriteControls {
  const { id } = listing;
  const favourite = favouriteCollection.useRecords().records?.find((record) => record.id === id);
  const { create, update, remove } = favouriteCollection.useActions();

  return {
    favourite,
    addFavourite: () => create({ id, listing }),
    removeFavourite: () => remove(id),
    async saveNote(note) {
      if (!favourite) await create({ id, listing });
      await update(id, { note });
    },
  };
}
