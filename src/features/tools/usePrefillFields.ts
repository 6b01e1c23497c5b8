import type { Href } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getEditHomeHref, useFloorName, type Home } from '@/features/homes';
import { getOwnershipHref } from '@/features/ownership';
import { useFormatter } from '@/format';
import type toolsText from '@/i18n/en/tools.json';

export type PrefillFieldName = keyof (typeof toolsText)['field'];

interface PrefillField {
  /** Null if the home lacks the value. */
  text: string | null;
  editHref: Href;
}

function formatKnown<Value>(value: Value | null, format: (value: Value) => string): string | null {
  return value === null ? null : format(value);
}

export function usePrefillFields(home: Home): Record<PrefillFieldName, PrefillField> {
  const { t } = useTranslation(['tools', 'homes', 'common']);
  const { formatArea, formatDate, formatEuros } = useFormatter();
  const getFloorName = useFloorName();
  const formatBoolean = (value: boolean): string => t(value ? 'common:yes' : 'common:no');

  function buildDetailField(text: string | null): PrefillField {
    return { text, editHref: getEditHomeHref(home.id) };
  }

  function buildOwnershipField(text: string | null): PrefillField {
    return { text, editHref: getOwnershipHref(home.id) };
  }

  return {
    address: buildDetailField(home.address),
    area: buildDetailField(formatArea(home.areaM2)),
    rooms: buildDetailField(formatKnown(home.rooms, String)),
    bathrooms: buildDetailField(formatKnown(home.bathrooms, String)),
    floor: buildDetailField(formatKnown(home.floor, getFloorName)),
    lift: buildDetailField(formatKnown(home.lift, formatBoolean)),
    year: buildDetailField(formatKnown(home.year, String)),
    condition: buildDetailField(home.condition && t(`homes:condition.${home.condition}`)),
    energyClass: buildDetailField(home.energyClass),
    cadastralCategory: buildOwnershipField(home.cadastralCategory),
    cadastralIncome: buildOwnershipField(
      formatKnown(home.cadastralIncomeEur, (euros) => formatEuros(euros, { cents: true })),
    ),
    purchaseDate: buildOwnershipField(formatKnown(home.purchaseDate, formatDate)),
    mainResidence: buildOwnershipField(formatKnown(home.isMainResidence, formatBoolean)),
  };
}
