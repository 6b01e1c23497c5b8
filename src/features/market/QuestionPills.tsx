import pick from 'lodash/pick';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFilterLabels } from '@/features/searchFilters';
import { Chip } from '@/ui';

import { CityPill } from './CityPill';
import { FILTER_NAMES_BY_QUESTION, QUESTIONS, QUICK_PICKS, type Question } from './questions';
import { QuestionSheet } from './QuestionSheet';
import { ScrollRow } from './ScrollRow';
import { useMarketParams } from './useMarketParams';

interface SheetState {
  question: Question;
  visible: boolean;
  /** The sheet's key: each opening starts a new draft. */
  openCount: number;
}

export const QuestionPills = memo(function QuestionPills(): ReactElement {
  const { t } = useTranslation('market');
  const getFilterLabels = useFilterLabels();
  const { filters, view, updateFilters } = useMarketParams();
  const [sheet, setSheet] = useState<SheetState>({
    question: 'location',
    visible: false,
    openCount: 0,
  });
  // The map has no quick pick cards, so the active ones become pills.
  const quickPickPills = view === 'map' ? QUICK_PICKS.filter(({ name }) => filters[name]) : [];

  function renderPill(question: Question): ReactElement {
    const title = t(`question.${question}`);
    const labels = getFilterLabels(pick(filters, FILTER_NAMES_BY_QUESTION[question]));
    const [firstLabel = title, ...otherLabels] = labels;
    return (
      <Chip
        key={question}
        label={otherLabels.length > 0 ? `${firstLabel} +${otherLabels.length}` : firstLabel}
        aria-label={`${title} ${labels.join(', ')}`.trim()}
        selected={labels.length > 0}
        trailingIcon="chevron-down"
        onPress={() => setSheet({ question, visible: true, openCount: sheet.openCount + 1 })}
      />
    );
  }

  return (
    <>
      <ScrollRow>
        <CityPill />
        {quickPickPills.map(({ name }) => (
          <Chip
            key={name}
            selected
            label={t(`flag.${name}`)}
            aria-label={t('filters.remove', { label: t(`flag.${name}`) })}
            trailingIcon="close"
            onPress={() => updateFilters({ [name]: false })}
          />
        ))}
        {QUESTIONS.map(renderPill)}
      </ScrollRow>
      <QuestionSheet
        key={sheet.openCount}
        question={sheet.question}
        visible={sheet.visible}
        onClose={() => setSheet({ ...sheet, visible: false })}
      />
    </>
  );
});
