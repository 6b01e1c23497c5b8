import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ColorName } from '@/theme';
import { Text, Touchable } from '@/ui';

const DOCUMENTS = ['terms', 'privacy'] as const;

export function LegalLinks({ prefix, color }: { prefix: string; color: ColorName }): ReactElement {
  const { t } = useTranslation('legal');
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-3">
      <Text variant="footnote" color={color} className="shrink text-center">
        {prefix}
      </Text>
      <View className="flex-row gap-3">
        {DOCUMENTS.map((document) => (
          <Touchable
            key={document}
            role="link"
            onPress={() => router.navigate(`/legal/${document}`)}
            className="min-h-11 min-w-11 items-center justify-center"
          >
            <Text variant="footnote" weight="medium" color={color} className="underline">
              {t(`${document}.shortTitle`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
