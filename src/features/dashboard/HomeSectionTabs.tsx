import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionTabs } from '@/ui';

import { SECTIONS, type SectionId } from './sections';

interface HomeSectionTabsProps {
  value: SectionId;
  onChange: (sectionId: SectionId) => void;
}

export function HomeSectionTabs(props: HomeSectionTabsProps): ReactElement {
  const { t } = useTranslation('homes');
  const options = SECTIONS.map(({ id }) => ({ value: id, label: t(`section.${id}`) }));
  return <SectionTabs label={t('sectionsLabel')} options={options} {...props} />;
}
