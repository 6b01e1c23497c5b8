import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IdentityDocumentType } from '@/api';
import { Notice, Row, RowGroup } from '@/ui';

import { CaptureGuide } from './CaptureGuide';
import { Heading, PassportPage } from './PassportPage';

const DOCUMENTS = [
  { type: 'identity_card', icon: 'id-card' },
  { type: 'driving_licence', icon: 'car' },
  { type: 'passport', icon: 'globe' },
] as const;

interface DocumentPageProps {
  onSelect: (documentType: IdentityDocumentType) => void;
}

export function DocumentPage({ onSelect }: DocumentPageProps): ReactElement {
  const { t } = useTranslation('passport');
  return (
    <PassportPage>
      <Heading title={t('choice.title')} message={t('choice.message')} />
      <View className="h-44 overflow-hidden rounded-card bg-brand-navy">
        <CaptureGuide subject="front" />
      </View>
      <RowGroup>
        {DOCUMENTS.map(({ type, icon }) => (
          <Row
            key={type}
            icon={icon}
            label={t(`documents.${type}`)}
            detail={t(type === 'passport' ? 'choice.onePage' : 'choice.twoSides')}
            onPress={() => onSelect(type)}
          />
        ))}
      </RowGroup>
      <Notice icon="lock-closed-outline" message={t('review.retention')} />
    </PassportPage>
  );
}
