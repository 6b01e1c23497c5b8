import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/theme';
import { IconButton, Row, RowGroup } from '@/ui';

import { PageList } from './PageList';
import type { Draft } from './useDraft';

const SOURCES = [
  { source: 'pdf', icon: 'document-text-outline' },
  { source: 'gallery', icon: 'images-outline' },
  { source: 'camera', icon: 'scan-outline' },
] as const;

/** The picked PDF or pages, or the sources while `draft` is empty. */
export function DraftContent({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation('documents');
  const { colors } = useTheme();

  if (draft.pages.length > 0) return <PageList draft={draft} />;
  if (draft.importedPdf) {
    return (
      <RowGroup>
        <Row
          icon="checkmark"
          tone="success"
          label={t('source.pdfReady')}
          detail={t('file.pages', { count: draft.importedPdf.pageCount })}
          trailing={
            <IconButton
              icon="close"
              variant="card"
              label={t('source.removePdf')}
              onPress={draft.removePdf}
            />
          }
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      {SOURCES.map(({ source, icon }) => (
        <Row
          key={source}
          icon={icon}
          label={t(`source.${source}`)}
          disabled={draft.activeSource !== null}
          trailing={
            source === draft.activeSource ? <ActivityIndicator color={colors.accent} /> : null
          }
          onPress={() => void draft.pickContent(source)}
        />
      ))}
    </RowGroup>
  );
}
