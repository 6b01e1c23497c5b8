import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IdentityDocumentType } from '@/api';
import { Row, RowGroup } from '@/ui';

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
    </PassportPage>
  );
}
