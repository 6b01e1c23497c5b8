import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import isEqual from 'lodash/isEqual';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  useDeleteMatchProfileMutation,
  useErrorMessage,
  useSetMatchProfileMutation,
  type MatchProfileRequest,
  type MatchProfileResponse,
  type SearchFilters,
} from '@/api';
import { AREA_RULES, PRICE_RULES } from '@/features/homeAttributes';
import { FILTER_AMENITIES, getSearchHref, LocationPicker } from '@/features/searchFilters';
import { useFormatter } from '@/format';
import {
  ActionBar,
  Button,
  Card,
  DeleteButton,
  Notice,
  Page,
  Text,
  useDiscardGuard,
  useGoBack,
  useShowToast,
} from '@/ui';
import { MultiChoiceField, NumberField } from '@/ui/form';

import {
  convertFiltersToProfile,
  hasCriteria,
  profileFormSchema,
  toProfileFormValues,
} from './profileForm';

interface MatchProfileFormProps {
  profile: MatchProfileResponse | null;
  /** The search from which the form was opened. */
  filters: SearchFilters;
}

export function MatchProfileForm({ profile, filters }: MatchProfileFormProps): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const formatter = useFormatter();
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage();
  const goBack = useGoBack('/market');
  const [setProfile] = useSetMatchProfileMutation();
  const [deleteProfile] = useDeleteMatchProfileMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: toProfileFormValues(profile ?? convertFiltersToProfile(filters), formatter),
    mode: 'onTouched',
  });
  const { field: location } = useController({ control, name: 'location' });
  const discardGuard = useDiscardGuard(formState.isDirty);
  const { drawnArea } = filters;

  async function saveProfile(matchProfileRequest: MatchProfileRequest): Promise<void> {
    if (!hasCriteria(matchProfileRequest)) {
      showToast({ tone: 'danger', message: t('profile.empty') });
      return;
    }
    const { error } = await setProfile({ matchProfileRequest });
    if (error) {
      showToast({ tone: 'danger', message: getErrorMessage(error) });
      return;
    }
    showToast({ message: t('profile.saved') });
    discardGuard.allowLeave();
    if (profile) goBack();
    else router.dismissTo(getSearchHref(filters, 'match'));
  }

  return (
    <Page
      title={t('profile.title')}
      parentHref="/market"
      footer={
        <ActionBar>
          <Button
            label={t(profile ? 'common:save' : 'profile.save')}
            loading={formState.isSubmitting}
            onPress={handleSubmit(saveProfile)}
            className="flex-1"
          />
        </ActionBar>
      }
    >
      <Notice tone="accent" icon="sparkles" message={t('profile.introduction')} />
      <Card padded={false} className="flex-row gap-3 px-4 pt-4">
        <NumberField
          control={control}
          name="budgetMax"
          kind={PRICE_RULES.kind}
          unit="€"
          label={t('profile.budget')}
          className="flex-1"
        />
        <NumberField
          control={control}
          name="minAreaM2"
          kind={AREA_RULES.kind}
          unit="m²"
          label={t('filters.minArea')}
          className="flex-1"
        />
      </Card>
      <Card className="gap-2">
        <Text variant="label" weight="medium">
          {t('profile.location')}
        </Text>
        <LocationPicker value={location.value} onChange={location.onChange} />
        {drawnArea && !isEqual(drawnArea, location.value.drawnArea) && (
          <Button
            variant="tinted"
            size="medium"
            icon="pencil"
            label={t('profile.useDrawnArea')}
            onPress={() => location.onChange({ ...location.value, drawnArea })}
          />
        )}
        {!drawnArea && !location.value.drawnArea && <Notice message={t('profile.drawHint')} />}
      </Card>
      <Card padded={false} className="px-4 pt-4">
        <MultiChoiceField
          control={control}
          name="needs"
          label={t('profile.needs')}
          options={FILTER_AMENITIES.map((value) => ({ value, label: t(`amenity.${value}`) }))}
        />
      </Card>
      {profile && (
        <DeleteButton
          texts={t('profile.delete', { returnObjects: true })}
          onBeforeDelete={() => {
            discardGuard.allowLeave();
            goBack();
          }}
          onDelete={async () => void (await deleteProfile().unwrap())}
        />
      )}
      {discardGuard.sheet}
    </Page>
  );
}
