import { zodResolver } from '@hookform/resolvers/zod';
import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useFormatter } from '@/format';

import type { OwnListingProps } from '../OwnListingCard';
import { useListingActions } from '../useListingActions';
import { buildFormValues, listingSchema, type ListingFields, type ListingValues } from './schema';

const HOME_FIELDS = ['energyClass', 'energyPerformanceIndex'] as const;

interface ListingForm {
  form: UseFormReturn<ListingValues, unknown, ListingFields>;
  /** Sends the changed ones of `fields` to the home and the listing. */
  saveFields: (fields: ListingFields) => Promise<void>;
}

export function useListingForm({ home, listing }: OwnListingProps): ListingForm {
  const { updateListing, updateEnergyData } = useListingActions();
  const form = useForm({
    resolver: zodResolver(listingSchema),
    defaultValues: buildFormValues({ home, listing }, useFormatter()),
    mode: 'onTouched',
  });
  const { defaultValues } = form.formState;

  async function saveFields(fields: ListingFields): Promise<void> {
    const values = { ...form.getValues() };
    const names = listingSchema.keyof().options;
    const changes = pick(
      fields,
      names.filter((name) => values[name] !== defaultValues?.[name]),
    );
    const homeChanges = pick(changes, HOME_FIELDS);
    if (!isEmpty(homeChanges)) await updateEnergyData(home.id, homeChanges);
    // Even an empty patch returns the listing with the home's new energy data.
    if (!isEmpty(changes)) await updateListing(listing.id, omit(changes, HOME_FIELDS));
    form.reset(values, { keepValues: true });
  }

  return { form, saveFields };
}
