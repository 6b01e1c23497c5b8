import { zodResolver } from '@hookform/resolvers/zod';
import omit from 'lodash/omit';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SearchFilters } from '@/api';
import { useFormatter } from '@/format';
import { BottomSheet, Button } from '@/ui';

import { filterFormSchema, toFilterFormValues } from './filterForm';
import { QuestionFields } from './QuestionFields';
import { FILTER_NAMES_BY_QUESTION, type Question } from './questions';
import { ShowHomesButton } from './ShowHomesButton';
import { useMarketParams } from './useMarketParams';

interface QuestionSheetProps {
  question: Question;
  visible: boolean;
  onClose: () => void;
}

/** Edits a draft of the filters, taken at mount. Dismissing the sheet applies a valid draft too. */
export function QuestionSheet({ question, visible, onClose }: QuestionSheetProps): ReactElement {
  const { t } = useTranslation('market');
  const formatter = useFormatter();
  const { filters, view, updateFilters, setDisplay } = useMarketParams();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(filterFormSchema),
    defaultValues: toFilterFormValues(filters, formatter),
    mode: 'onTouched',
  });

  function applyDraft(draft: SearchFilters): void {
    updateFilters(draft);
    onClose();
  }

  function openMap(draft: SearchFilters): void {
    applyDraft(draft);
    setDisplay({ view: 'map' });
  }

  function resetQuestion(): void {
    reset(toFilterFormValues(omit(filters, FILTER_NAMES_BY_QUESTION[question]), formatter));
  }

  return (
    <BottomSheet
      visible={visible}
      title={t(`question.${question}`)}
      subtitle={t(`questionHint.${question}`)}
      onClose={() => void handleSubmit(applyDraft, onClose)()}
      footer={
        <View className="flex-row gap-2.5">
          <Button variant="secondary" label={t('filters.reset')} onPress={resetQuestion} />
          <ShowHomesButton control={control} onPress={handleSubmit(applyDraft)} />
        </View>
      }
    >
      <QuestionFields control={control} question={question} />
      {question === 'location' && view === 'list' && (
        <Button
          variant="tinted"
          size="medium"
          icon="pencil"
          label={t('filters.drawArea')}
          onPress={handleSubmit(openMap)}
        />
      )}
    </BottomSheet>
  );
}
