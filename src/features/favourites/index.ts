export { FavouriteButton } from './FavouriteButton';
export { FavouriteNote } from './FavouriteNote';
export { FavouritesScreen } from './FavouritesScreen';
export { favouriteCollection } from './useFavourites';
