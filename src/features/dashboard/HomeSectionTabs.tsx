import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Home } from '@/features/homes';
import { SectionTabs } from '@/ui';

import { listSections, type SectionId } from './sections';

interface HomeSectionTabsProps {
  home: Home;
  value: SectionId;
  onChange: (sectionId: SectionId) => void;
}

export function HomeSectionTabs({ home, ...props }: HomeSectionTabsProps): ReactElement {
  const { t } = useTranslation('homes');
  const options = listSections(home).map(({ id }) => ({ value: id, label: t(`section.${id}`) }));
  return <SectionTabs label={t('sectionsLabel')} options={options} {...props} />;
}
