import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetAccountQuery } from '@/api';
import { NotificationsRow } from '@/features/notificationPermission';
import { usePreferences } from '@/store';
import { RowGroup } from '@/ui';

import { MessageEmailsRow } from './MessageEmailsRow';
import { PreferenceRow } from './PreferenceRow';

export function PreferencesGroup(): ReactElement {
  const { t } = useTranslation('profile');
  const { language, theme, setLanguage, setTheme } = usePreferences();
  const { data: user } = useGetAccountQuery();
  return (
    <RowGroup title={t('preferences')}>
      <PreferenceRow
        icon="language-outline"
        label={t('language.label')}
        options={['system', 'it', 'en']}
        value={language}
        getOptionLabel={(option) => t(`language.${option}`)}
        onChange={setLanguage}
      />
      <PreferenceRow
        icon="contrast-outline"
        label={t('theme.label')}
        options={['system', 'light', 'dark']}
        value={theme}
        getOptionLabel={(option) => t(`theme.${option}`)}
        onChange={setTheme}
      />
      <NotificationsRow />
      {user?.email ? <MessageEmailsRow isEnabled={user.unreadMessageEmails} /> : null}
    </RowGroup>
  );
}
