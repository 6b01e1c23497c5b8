import compact from 'lodash/compact';
import intersection from 'lodash/intersection';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { pagedApi } from '@/api';
import { useFormatter } from '@/format';
import { Card, EmptyView, IconDisc, Text } from '@/ui';

import { ACTION_STYLES } from './actionStyles';
import { groupAuditEntries, type AuditGroup } from './groupAuditEntries';
import { PagedListPage } from './PagedListPage';
import { ReasonPanel } from './ReasonPanel';
import { useUserName } from './useUserName';

/** In display order; the log has them in the order of their downloads. */
const IMAGE_KINDS = ['front', 'back', 'selfie'] as const;

function AuditCard({ entry }: { entry: AuditGroup }): ReactElement {
  const { t } = useTranslation('moderation');
  const { formatInstant } = useFormatter();
  const getUserName = useUserName();
  const imageLabel = intersection(IMAGE_KINDS, entry.imageKinds)
    .map((kind) => t(`passport.images.${kind}`))
    .join(', ');
  return (
    <Card accessible className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconDisc {...ACTION_STYLES[entry.action]} />
        <View className="flex-1">
          <Text variant="callout" weight="semibold">
            {t(`outcomes.${entry.action}`)}
          </Text>
          <Text variant="footnote" color="secondary">
            {compact([getUserName(entry.subject), imageLabel]).join(' · ')}
          </Text>
          <Text variant="caption" color="muted">
            {t('audit.author', {
              name: getUserName(entry.moderator),
              time: formatInstant(entry.createdAt),
            })}
          </Text>
        </View>
      </View>
      <ReasonPanel reason={entry.reason} note={entry.note} />
    </Card>
  );
}

export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation('moderation');
  const query = pagedApi.useGetAuditLogInfiniteQuery();
  return (
    <PagedListPage
      title={t('audit.title')}
      query={query}
      items={query.data && groupAuditEntries(query.data.pages.flatMap((page) => page.items))}
      emptyView={<EmptyView scene="documents" {...t('audit.empty', { returnObjects: true })} />}
      renderItem={(entry) => <AuditCard entry={entry} />}
    />
  );
}
