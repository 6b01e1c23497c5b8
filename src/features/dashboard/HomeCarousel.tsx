import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { getHomeHref, type Home } from '@/features/homes';

import { HomeCard } from './HomeCard';

const GUTTER = 16;
const CARD_GAP = 4;
const CARD_WIDTH_RATIO = 0.82;

interface HomeCarouselProps {
  homes: readonly Home[];
  selectedIndex: number;
  /** Receives the index of the nearest snap point, which overscroll can put out of range. */
  onSelect: (index: number) => void;
}

/** The scroll position selects a home. Pressing the selected card opens it. */
export function HomeCarousel({ homes, selectedIndex, onSelect }: HomeCarouselProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();
  const hasSeveralHomes = homes.length > 1;
  const cardWidth = hasSeveralHomes
    ? Math.round(windowWidth * CARD_WIDTH_RATIO)
    : windowWidth - 2 * GUTTER;
  const snapInterval = cardWidth + CARD_GAP;

  function handleCardPress(home: Home, index: number): void {
    if (index === selectedIndex) router.navigate(getHomeHref(home.id));
    else scrollViewRef.current?.scrollTo({ x: index * snapInterval });
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      ref={scrollViewRef}
      testID="home-carousel"
      horizontal
      scrollEnabled={hasSeveralHomes}
      showsHorizontalScrollIndicator={false}
      snapToInterval={snapInterval}
      decelerationRate="fast"
      disableIntervalMomentum
      scrollEventThrottle={16}
      onScroll={(event) => onSelect(Math.round(event.nativeEvent.contentOffset.x / snapInterval))}
      onContentSizeChange={() =>
        scrollViewRef.current?.scrollTo({ x: selectedIndex * snapInterval, animated: false })
      }
      className="-mx-4 grow-0"
      contentContainerStyle={{ gap: CARD_GAP, paddingHorizontal: GUTTER }}
    >
      {homes.map((home, index) => (
        <HomeCard
          key={home.id}
          home={home}
          width={cardWidth}
          isSelected={index === selectedIndex}
          isSelectable={hasSeveralHomes}
          onPress={() => handleCardPress(home, index)}
        />
      ))}
    </ScrollView>
  );
}
