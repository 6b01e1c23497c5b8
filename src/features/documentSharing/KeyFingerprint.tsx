import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetVaultKeysQuery } from '@/api';
import { formatKeyFingerprint, useVaultStatus } from '@/features/vault';
import { Icon, Text } from '@/ui';

interface KeyFingerprintProps {
  publicKey: string;
  label: string;
  hint: string;
}

export function KeyFingerprint({ publicKey, label, hint }: KeyFingerprintProps): ReactElement {
  return (
    <View accessible className="flex-row gap-2.5 p-1">
      <Icon name="key-outline" size={17} color="muted" />
      <View className="flex-1 gap-0.5">
        <Text variant="footnote" color="muted">
          {label}
        </Text>
        <Text variant="callout" weight="semibold" tabular>
          {formatKeyFingerprint(publicKey)}
        </Text>
        <Text variant="footnote" color="muted">
          {hint}
        </Text>
      </View>
    </View>
  );
}

/** Shown only if this phone holds the private key, so a key that the server swapped never matches. */
export function OwnKeyFingerprint(): ReactElement | null {
  const { t } = useTranslation('documentSharing');
  const publicKey = useGetVaultKeysQuery().data?.publicKey;
  const vaultStatus = useVaultStatus();
  const hasPrivateKey = vaultStatus === 'ready' || vaultStatus === 'needsRecoveryCode';

  if (!publicKey || !hasPrivateKey) return null;
  return (
    <KeyFingerprint
      publicKey={publicKey}
      label={t('fingerprint.own')}
      hint={t('fingerprint.ownHint')}
    />
  );
}
