import { router } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import {
  AccuracyLink,
  AppraisalBar,
  AppraisalHistory,
  AskingPriceCard,
  ComparableList,
} from '@/features/appraisal';
import { AddBillBar } from '@/features/billScan';
import { AddDocumentBar, DocumentsSection } from '@/features/documents';
import { FinancesSection } from '@/features/finances';
import { getEditHomeHref, isHomeSold, type Home } from '@/features/homes';
import { ServicesSection } from '@/features/tools';
import { ValueSection } from '@/features/value';
import type homesText from '@/i18n/en/homes.json';

import { OverviewSection } from './OverviewSection';
import { SoldOverview } from './SoldOverview';

/** The `section` route parameter, and the key of the tab's label. */
export type SectionId = keyof (typeof homesText)['section'];

export interface SectionProps {
  home: Home;
  onOpenSection: (sectionId: SectionId) => void;
}

interface Section {
  id: SectionId;
  /** Cards for the page's scroll view. */
  Content: ComponentType<SectionProps>;
  /** An `ActionBar` that stays below the content. */
  Footer?: ComponentType<SectionProps>;
}

function ValueContent({ home }: SectionProps): ReactElement {
  return (
    <ValueSection
      home={home}
      isSyncPending={home.isWaiting}
      onEditDetails={() => router.navigate(getEditHomeHref(home.id))}
      afterEstimate={<AskingPriceCard home={home} />}
      afterFactors={
        <>
          <ComparableList home={home} />
          {home.valuation && <AccuracyLink />}
          <AppraisalHistory home={home} />
        </>
      }
    />
  );
}

/** In tab order; the first is the default. */
type Sections = readonly [Section, ...Section[]];

const SECTIONS: Sections = [
  { id: 'home', Content: OverviewSection },
  { id: 'value', Content: ValueContent, Footer: AppraisalBar },
  { id: 'finances', Content: FinancesSection, Footer: AddBillBar },
  { id: 'documents', Content: DocumentsSection, Footer: AddDocumentBar },
  { id: 'services', Content: ServicesSection },
];

const SOLD_SECTIONS: Sections = [
  { id: 'home', Content: SoldOverview },
  ...SECTIONS.filter(({ id }) => id === 'finances' || id === 'documents'),
];

export function listSections(home: Home): Sections {
  return isHomeSold(home) ? SOLD_SECTIONS : SECTIONS;
}
