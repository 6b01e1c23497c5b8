import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/features/bills';
import { useFormatter } from '@/format';
import { Button, RowGroup } from '@/ui';

import { getCategoryName, isIncomeCategory, STATEMENT_CATEGORY_STYLES } from './categories';
import type { LineSource, StatementLine } from './lines';
import { describeSource } from './lineText';

const PAGE_SIZE = 15;

interface LineListProps {
  lines: StatementLine[];
  onOpenSource: (source: LineSource) => void;
}

function isSourceWaiting(source: LineSource): boolean {
  if (source.kind === 'bill') return source.bill.isWaiting;
  return source.kind === 'entry' && source.entry.isWaiting;
}

export function LineList({ lines, onOpenSource }: LineListProps): ReactElement {
  const { t } = useTranslation('statement');
  const formatter = useFormatter();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  return (
    <RowGroup variant="plain">
      {lines.slice(0, visibleCount).map(({ category, cents, source }, index) => (
        <AmountRow
          key={index}
          categoryStyle={STATEMENT_CATEGORY_STYLES[category]}
          label={(source.kind === 'entry' && source.entry.label) || getCategoryName(category)}
          detail={describeSource(source, formatter)}
          euros={cents / 100}
          isIncome={isIncomeCategory(category)}
          isWaiting={isSourceWaiting(source)}
          onPress={() => onOpenSource(source)}
        />
      ))}
      {lines.length > visibleCount && (
        <Button
          variant="text"
          size="medium"
          label={t('line.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}
