import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCurrentCity } from '@/features/searchFilters';
import { SellerListings } from '@/features/selling';
import { useTheme } from '@/theme';
import { SearchField, Text, useSystemBack } from '@/ui';

import { ModeSwitch } from './ModeSwitch';
import { PlaceSuggestions } from './PlaceSuggestions';
import { QuestionPills } from './QuestionPills';
import { ResultList } from './ResultList';
import { ResultMap } from './ResultMap';
import { ShowMapButton } from './ShowMapButton';
import { useMarketParams, useSyncCurrentCity } from './useMarketParams';

const MAX_QUERY_LENGTH = 100;

export function MarketScreen(): ReactElement {
  const { t } = useTranslation('market');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { mode, view, filters } = useMarketParams();
  const { city } = useCurrentCity();
  const [query, setQuery] = useState('');
  const [headerHeight, setHeaderHeight] = useState(0);
  const isBuying = mode === 'buy';
  const isSuggesting = isBuying && query.trim() !== '';
  const isMapVisible = isBuying && view === 'map' && city !== undefined;
  useSyncCurrentCity(filters);
  useSystemBack(isSuggesting, closeSuggestions);

  function closeSuggestions(): void {
    setQuery('');
    Keyboard.dismiss();
  }

  function renderContent(): ReactElement {
    if (!isBuying) return <SellerListings />;
    return isMapVisible ? <ResultMap city={city} topInset={headerHeight} /> : <ResultList />;
  }

  return (
    <View className="flex-1 bg-page">
      <View
        className="z-10 gap-1 pb-1"
        style={{ paddingTop: insets.top + 8 }}
        onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
      >
        {isMapVisible && (
          // Fades the map's labels, which would show between the controls.
          <LinearGradient
            colors={[colors.page, `${colors.page}D9`, `${colors.page}00`]}
            locations={[0, 0.8, 1]}
            style={[StyleSheet.absoluteFill, { bottom: -12, pointerEvents: 'none' }]}
          />
        )}
        <View className="flex-row items-center gap-2 px-4">
          {isBuying ? (
            <SearchField
              placeholder={t('search.placeholder')}
              value={query}
              maxLength={MAX_QUERY_LENGTH}
              onChangeText={setQuery}
              className="flex-1"
            />
          ) : (
            <Text role="heading" variant="title" maxFontSizeMultiplier={1.4} className="flex-1">
              {t('sellTitle')}
            </Text>
          )}
          {!isSuggesting && <ModeSwitch />}
        </View>
        {isBuying && (
          <View className="flex-row items-center">
            <View className="flex-1">
              <QuestionPills />
            </View>
            {view === 'list' && !isSuggesting && <ShowMapButton />}
          </View>
        )}
      </View>
      <View aria-hidden={isSuggesting} className={isMapVisible ? 'absolute inset-0' : 'flex-1'}>
        {renderContent()}
      </View>
      {isSuggesting && (
        <View className="absolute inset-0 bg-page" style={{ paddingTop: headerHeight }}>
          <PlaceSuggestions query={query} onSelected={closeSuggestions} />
        </View>
      )}
    </View>
  );
}
