import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice, RetryNotice, Row, RowGroup } from '@/ui';

import type { FailedAddressSearch } from './useAddressSearch';

interface FreeTextOfferProps {
  search: FailedAddressSearch;
  text: string;
  onAccept?: () => void;
  onPlacePin: () => void;
}

function SearchFailureNotice({ search }: { search: FailedAddressSearch }): ReactElement {
  const { t } = useTranslation('addresses');
  switch (search.status) {
    case 'noMatch':
      return <Notice tone="accent" icon="search" message={t('search.noMatch')} />;
    case 'unknownLocality':
      return (
        <Notice
          tone="accent"
          message={t('search.unknownLocality', { locality: search.locality })}
        />
      );
    case 'offline':
      return <Notice tone="warning" icon="cloud-offline-outline" message={t('search.offline')} />;
    case 'error':
      return <RetryNotice tone="danger" message={t('search.error')} onRetry={search.retry} />;
  }
}

/** Says why there are no suggestions, and offers a pin, or `text` as an address without coordinates. */
export function FreeTextOffer({
  search,
  text,
  onAccept,
  onPlacePin,
}: FreeTextOfferProps): ReactElement {
  const { t } = useTranslation('addresses');
  return (
    <View className="gap-1">
      <SearchFailureNotice search={search} />
      <RowGroup variant="plain">
        {(search.status === 'noMatch' || search.status === 'unknownLocality') && (
          <Row
            icon="map-outline"
            label={t('pin.action')}
            detail={search.status === 'noMatch' ? t('pin.benefit') : undefined}
            onPress={onPlacePin}
          />
        )}
        {onAccept && (
          <Row
            icon="create-outline"
            tone="neutral"
            label={t('freeText.action', { text })}
            detail={t('freeText.consequence')}
            onPress={onAccept}
          />
        )}
      </RowGroup>
    </View>
  );
}
