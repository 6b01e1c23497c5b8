export { FavouriteButton } from './FavouriteButton';
export { FavouriteNote } from './FavouriteNote';
export { favouriteCollection } from './useFavourites';
