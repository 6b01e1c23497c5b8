import { zodResolver } from '@hookform/resolvers/zod';
import type { Href } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AddressPicker } from '@/features/addresses';
import { MeasureAreaButton } from '@/features/floorArea';
import { useFormatter } from '@/format';
import { Card, Page, Row, RowGroup, useDiscardGuard, useShowToast } from '@/ui';
import { NumberField } from '@/ui/form';

import { CoverField } from './CoverField';
import { BuildingGroup, EnergyGroup, LayoutGroup } from './DetailGroups';
import { buildFormValues, type InitialHome } from './formValues';
import { SaveBar, type FormMode } from './SaveBar';
import { homeFormSchema, type HomeSubmission } from './schema';

interface HomeFormProps {
  mode: FormMode;
  homeId: string;
  subtitle: string;
  parentHref: Href;
  /** Read on mount only. */
  initialHome: InitialHome;
  coverThumbnailUrl: string | null;
  onSave: (submission: HomeSubmission) => Promise<void>;
  /** Called after `onSave` resolves, with the discard guard disabled. */
  onSaved: () => void;
  /** Renders below the fields. `allowLeave` disables the discard guard. */
  renderActions?: (allowLeave: () => void) => ReactNode;
}

export function HomeForm({
  mode,
  homeId,
  subtitle,
  parentHref,
  initialHome,
  coverThumbnailUrl,
  onSave,
  onSaved,
  renderActions,
}: HomeFormProps): ReactElement {
  const { t } = useTranslation('homeForm');
  const formatter = useFormatter();
  const showToast = useShowToast();
  const {
    control,
    handleSubmit,
    setValue,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(homeFormSchema),
    defaultValues: buildFormValues(initialHome, formatter),
    mode: 'onTouched',
  });
  const isPrefilled = initialHome.address !== undefined;
  const [areDetailsVisible, setAreDetailsVisible] = useState(isPrefilled);
  const [hasAddressQuery, setHasAddressQuery] = useState(false);
  const [measuredRoomCount, setMeasuredRoomCount] = useState(0);
  const { sheet: discardSheet, allowLeave } = useDiscardGuard(
    isDirty || hasAddressQuery || measuredRoomCount > 0,
  );

  function applyMeasuredArea(areaM2: number): void {
    setValue('areaM2', formatter.formatInput(areaM2, 'measure'), {
      shouldDirty: true,
      shouldTouch: true,
      shouldValidate: true,
    });
  }

  async function saveSubmission(submission: HomeSubmission): Promise<void> {
    try {
      await onSave(submission);
    } catch {
      showToast({ message: t('saveFailed'), tone: 'danger' });
      return;
    }
    allowLeave();
    onSaved();
  }

  return (
    <Page
      title={t(`${mode}.title`)}
      subtitle={subtitle}
      parentHref={parentHref}
      footer={<SaveBar control={control} mode={mode} onSubmit={handleSubmit(saveSubmission)} />}
    >
      <Card className="gap-2">
        <Controller
          control={control}
          name="location"
          render={({ field, fieldState }) => (
            <AddressPicker
              autoFocus={!isPrefilled}
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
              onQueryChange={(query) => setHasAddressQuery(query !== '')}
            />
          )}
        />
        <NumberField
          control={control}
          name="areaM2"
          kind="measure"
          unit="m²"
          label={t('area.label')}
          hint={t('area.hint')}
        />
        <MeasureAreaButton onApply={applyMeasuredArea} onRoomCountChange={setMeasuredRoomCount} />
      </Card>
      {areDetailsVisible ? (
        <>
          <LayoutGroup control={control} />
          <BuildingGroup control={control} />
          <EnergyGroup control={control} />
        </>
      ) : (
        <RowGroup>
          <Row
            icon="options-outline"
            label={t('details.title')}
            detail={t('details.detail')}
            onPress={() => setAreDetailsVisible(true)}
          />
        </RowGroup>
      )}
      <CoverField control={control} homeId={homeId} storedPhotoUrl={coverThumbnailUrl} />
      {renderActions?.(allowLeave)}
      {discardSheet}
    </Page>
  );
}
