import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Chip, OptionRow, RowGroup } from '@/ui';

interface YearPickerProps {
  years: number[];
  selectedYear: number;
  onSelect: (year: number) => void;
}

export function YearPicker({ years, selectedYear, onSelect }: YearPickerProps): ReactElement {
  const { t } = useTranslation('statement');
  const [isOpen, setIsOpen] = useState(false);

  function selectYear(year: number): void {
    setIsOpen(false);
    onSelect(year);
  }

  return (
    <>
      <Chip
        label={String(selectedYear)}
        aria-label={t('yearPicker.label', { year: selectedYear })}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet visible={isOpen} title={t('yearPicker.title')} onClose={() => setIsOpen(false)}>
        <RowGroup variant="plain">
          {years.map((year) => (
            <OptionRow
              key={year}
              label={String(year)}
              selected={year === selectedYear}
              onPress={() => selectYear(year)}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}
