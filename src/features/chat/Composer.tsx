import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/format';
import { ActionBar, GrowingInput, IconButton, Notice, useDiscardGuard, useShowToast } from '@/ui';

import { MAX_MESSAGE_LENGTH } from './chatRules';

interface ComposerProps {
  leading: ReactNode;
  /** Shown instead of the input, whose text is kept. */
  replacement: ReactElement | null;
  /** If it rejects, `body` returns to the input. */
  onSend: (body: string) => Promise<void>;
}

export function Composer({ leading, replacement, onSend }: ComposerProps): ReactElement {
  const { t } = useTranslation('chat');
  const { formatNumber } = useFormatter();
  const showToast = useShowToast();
  const [text, setText] = useState('');
  const body = text.trim();
  const discardGuard = useDiscardGuard(body !== '' && !replacement);
  // The server counts code points, not UTF-16 units.
  const characterCount = [...body].length;
  const isTooLong = characterCount > MAX_MESSAGE_LENGTH;

  function sendMessage(): void {
    setText('');
    onSend(body).catch(() => {
      setText((laterText) => `${body}\n${laterText}`.trim());
      showToast({ tone: 'danger', message: t('composer.saveFailed') });
    });
  }

  if (replacement) return replacement;
  return (
    <ActionBar>
      <View className="-mx-1 flex-1 gap-2">
        {isTooLong && (
          <Notice
            tone="warning"
            message={t('composer.tooLong', {
              length: formatNumber(characterCount),
              limit: formatNumber(MAX_MESSAGE_LENGTH),
            })}
          />
        )}
        <View className="flex-row items-end gap-1.5">
          {leading}
          <GrowingInput
            aria-label={t('composer.label')}
            placeholder={t('composer.label')}
            value={text}
            onChangeText={setText}
          />
          <IconButton
            icon="arrow-up"
            variant="primary"
            label={t('composer.send')}
            disabled={body === '' || isTooLong}
            onPress={sendMessage}
          />
        </View>
      </View>
      {discardGuard.sheet}
    </ActionBar>
  );
}
