import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetSignInMethodsQuery, type UserResponse } from '@/api';
import { formatIdentifier } from '@/features/auth';
import { Row, RowGroup } from '@/ui';

const METHOD_ICONS = { email: 'mail-outline', phone: 'call-outline' } as const;

export function IdentifiersGroup({ user }: { user: UserResponse }): ReactElement {
  const { t } = useTranslation('profile');
  const { data: availableMethods } = useGetSignInMethodsQuery();

  function renderRow(method: keyof typeof METHOD_ICONS): ReactElement | null {
    const identifier = user[method];
    const icon = METHOD_ICONS[method];
    if (identifier) {
      const label = t(`identifiers.${method}.label`);
      return <Row icon={icon} label={label} detail={formatIdentifier(identifier)} />;
    }
    if (!availableMethods?.[method]) return null;
    return (
      <Row
        icon={icon}
        label={t(`identifiers.${method}.add`)}
        detail={t('identifiers.addHint')}
        onPress={() => router.navigate(`/account/identifier?method=${method}`)}
      />
    );
  }

  return (
    <RowGroup title={t('identifiers.title')}>
      {renderRow('email')}
      {renderRow('phone')}
    </RowGroup>
  );
}
