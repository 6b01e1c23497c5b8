import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import type { RenovationPlan } from '@/api';
import type { Home } from '@/features/homes';
import { useFormatter } from '@/format';

import { estimateArea, getPresetSpaces, planSchema, PRESET_WORKS } from './plan';

/** Prefills the form from `home`. The area follows the chosen rooms until the user types one. */
export function usePlanForm(
  home: Home,
): UseFormReturn<z.input<typeof planSchema>, unknown, RenovationPlan> {
  const { formatInput } = useFormatter();
  const preset = home.condition === 'to_renovate' ? 'full' : 'refresh';
  const homeAreaText = formatInput(home.areaM2, 'amount');
  const suggestedAreaRef = useRef(homeAreaText);
  const form = useForm({
    resolver: zodResolver(planSchema),
    mode: 'onTouched',
    defaultValues: {
      ...getPresetSpaces(home, preset),
      areaM2: homeAreaText,
      works: PRESET_WORKS[preset],
      finish: 'standard',
    },
  });
  const { control, getValues, setValue, trigger } = form;
  const [rooms, bathrooms, includesKitchen, works] = useWatch({
    control,
    name: ['rooms', 'bathrooms', 'includesKitchen', 'works'],
  });
  const spaces = { rooms: rooms ?? 0, bathrooms: bathrooms ?? 0, includesKitchen };
  const suggestedArea = formatInput(estimateArea(home, spaces), 'amount');

  useEffect(() => {
    if (getValues('areaM2') === suggestedAreaRef.current) setValue('areaM2', suggestedArea);
    suggestedAreaRef.current = suggestedArea;
  }, [getValues, setValue, suggestedArea]);

  // The error of `works` depends on the other three fields.
  useEffect(() => {
    void trigger('works');
  }, [trigger, rooms, bathrooms, includesKitchen, works.length]);

  return form;
}
