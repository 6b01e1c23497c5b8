import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, Text, Touchable } from '@/ui';

import { NoteSheet } from './NoteSheet';
import { useFavourite, type FavouriteListing } from './useFavourites';

/** Shows the user's private note on `listing`, or offers to add one. */
export function NoteRow({ listing }: { listing: FavouriteListing }): ReactElement {
  const { t } = useTranslation('buyer');
  const { favourite, saveNote } = useFavourite(listing);
  const [isEditing, setIsEditing] = useState(false);
  const note = favourite?.note ?? '';

  return (
    <>
      <Touchable
        feedback="row"
        accessibilityHint={note ? t('note.editHint') : undefined}
        onPress={() => setIsEditing(true)}
        className="min-h-12 flex-row items-center gap-3 px-4 py-3"
      >
        <Icon name="create-outline" size={20} color="accent" />
        {note ? (
          <View className="flex-1">
            <Text variant="caption" color="muted">
              {t('note.title')}
            </Text>
            <Text variant="callout" numberOfLines={4}>
              {note}
            </Text>
          </View>
        ) : (
          <Text variant="callout" weight="semibold" color="accent" className="flex-1">
            {t('note.add')}
          </Text>
        )}
      </Touchable>
      <NoteSheet
        visible={isEditing}
        note={note}
        onSave={saveNote}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}

export function FavouriteNote({ listing }: { listing: FavouriteListing }): ReactElement {
  return (
    <Card padded={false}>
      <NoteRow listing={listing} />
    </Card>
  );
}
