import without from 'lodash/without';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button, Card, SectionHeading } from '@/ui';

import { MAX_PAGE_COUNT, movePage } from './draft';
import { PageTile } from './PageTile';
import type { Draft } from './useDraft';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'gallery', icon: 'images-outline' },
] as const;

export function PageList({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation('documents');
  const { pages, activeSource, pickContent, setPages } = draft;
  const scrollViewRef = useRef<ScrollView>(null);
  const contentWidthRef = useRef(Infinity);
  const isFull = pages.length >= MAX_PAGE_COUNT;

  function revealAddedPage(contentWidth: number): void {
    if (contentWidth > contentWidthRef.current)
      scrollViewRef.current?.scrollToEnd({ animated: false });
    contentWidthRef.current = contentWidth;
  }

  return (
    <Card padded={false} className="gap-1 pb-3 pt-4">
      <SectionHeading
        title={t('file.pages', { count: pages.length })}
        subtitle={t(isFull ? 'pages.full' : 'pages.advice')}
        className="px-4 pb-2"
      />
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-3 px-4"
        onContentSizeChange={revealAddedPage}
      >
        {pages.map((page, index) => (
          <PageTile
            key={page.id}
            photo={page.photo}
            index={index}
            isLast={index === pages.length - 1}
            onMove={(targetIndex) => setPages(movePage(pages, page, targetIndex))}
            onRemove={() => setPages(without(pages, page))}
          />
        ))}
      </ScrollView>
      <View className="flex-row flex-wrap gap-x-2 px-4">
        {SOURCES.map(({ source, icon }) => (
          <Button
            key={source}
            variant="tinted"
            size="small"
            icon={icon}
            label={t(`pages.${source}`)}
            loading={source === activeSource}
            disabled={isFull || activeSource !== null}
            onPress={() => void pickContent(source)}
            className="grow"
          />
        ))}
      </View>
    </Card>
  );
}
