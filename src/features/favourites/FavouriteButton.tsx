import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '@/platform';
import { ConfirmSheet, Icon, Touchable, useShowToast } from '@/ui';

import { useFavourite, type FavouriteListing } from './useFavourites';

const VARIANTS = {
  onPhoto: {
    unsaved: { discClass: 'bg-black/55', color: 'white' },
    saved: { discClass: 'bg-white', color: 'dangerFill' },
  },
  plain: {
    unsaved: { discClass: '', color: 'foreground' },
    saved: { discClass: '', color: 'danger' },
  },
} as const;

interface FavouriteButtonProps {
  listing: FavouriteListing;
  variant?: keyof typeof VARIANTS;
}

/** Toggles a favourite. Removing one that has a note needs a confirmation. */
export function FavouriteButton({
  listing,
  variant = 'onPhoto',
}: FavouriteButtonProps): ReactElement {
  const { t } = useTranslation('buyer');
  const { haptics } = useServices();
  const showToast = useShowToast();
  const { favourite, addFavourite, removeFavourite } = useFavourite(listing);
  const [isConfirming, setIsConfirming] = useState(false);
  const { discClass, color } = VARIANTS[variant][favourite ? 'saved' : 'unsaved'];
  const hasNote = Boolean(favourite?.note);

  function showFailure(): void {
    showToast({ tone: 'danger', message: t('saveFailed') });
  }

  async function toggleFavourite(): Promise<void> {
    setIsConfirming(false);
    haptics.playImpact();
    try {
      await (favourite ? removeFavourite() : addFavourite());
    } catch {
      showFailure();
      return;
    }
    if (favourite && !hasNote) {
      const action = {
        label: t('favourites.undo'),
        onPress: () => addFavourite().catch(showFailure),
      };
      showToast({ message: t('favourites.removed'), action });
    }
  }

  return (
    <>
      <Touchable
        aria-label={t(favourite ? 'favourites.remove' : 'favourites.add')}
        onPress={() => (hasNote ? setIsConfirming(true) : toggleFavourite())}
        className="h-11 w-11 items-center justify-center"
      >
        <View className={`h-10 w-10 items-center justify-center rounded-full ${discClass}`}>
          <Icon name={favourite ? 'heart' : 'heart-outline'} size={22} color={color} />
        </View>
      </Touchable>
      {hasNote && (
        <ConfirmSheet
          destructive
          visible={isConfirming}
          icon="heart-dislike-outline"
          title={t('favourites.confirmRemoval.title')}
          message={t('favourites.confirmRemoval.message')}
          confirmLabel={t('favourites.confirmRemoval.confirm')}
          onConfirm={toggleFavourite}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
