import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from './ChoiceField';
import type { FieldProps } from './fieldProps';

/** The form value is true, false, or null for unknown. */
export function YesNoField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation(['common', 'forms']);
  const options = [
    { value: true, label: t('yes') },
    { value: false, label: t('no') },
    { value: null, label: t('forms:unknown') },
  ];

  return <ChoiceField {...props} options={options} />;
}
