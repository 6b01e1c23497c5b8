import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/format';
import { Row } from '@/ui';

import { QUEUE_ICONS, type ModerationCase } from './queues';
import { useUserName } from './useUserName';

const REPORT_ICONS = {
  message: 'chatbubble-outline',
  user: 'person-outline',
  listing: 'home-outline',
} as const;

export function CaseRow({ moderationCase }: { moderationCase: ModerationCase }): ReactElement {
  const { t } = useTranslation(['moderation', 'passport']);
  const { formatEuros, formatRelativeTime } = useFormatter();
  const userName = useUserName()(moderationCase.user);

  function openCase(): void {
    router.push(`/moderation/cases/${moderationCase.id}`);
  }

  if ('imageKinds' in moderationCase) {
    const { documentType, submittedAt } = moderationCase;
    return (
      <Row
        icon={QUEUE_ICONS.passports}
        label={userName}
        detail={`${t(`passport:documents.${documentType}`)} · ${formatRelativeTime(submittedAt)}`}
        onPress={openCase}
      />
    );
  }
  if ('snapshot' in moderationCase) {
    return (
      <Row
        icon={REPORT_ICONS[moderationCase.kind]}
        tone="danger"
        label={t(`reasons.${moderationCase.reason}`)}
        detail={`${userName} · ${formatRelativeTime(moderationCase.createdAt)}`}
        onPress={openCase}
      />
    );
  }
  const { listing, heldAt } = moderationCase;
  return (
    <Row
      icon={QUEUE_ICONS.listings}
      tone="warning"
      label={`${formatEuros(listing.priceEur)} · ${listing.zoneName}`}
      detail={`${userName} · ${formatRelativeTime(heldAt)}`}
      onPress={openCase}
    />
  );
}
