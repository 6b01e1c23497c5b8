import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RenovationWork } from '@/api';
import { FieldFrame, Icon, SegmentedControl, Text, Touchable } from '@/ui';

import { PRESET_WORKS, PRESETS, type PlanControl, type Preset } from './plan';
import { GROUP_STYLES, WORKS } from './works';

interface WorkTileProps {
  work: RenovationWork;
  isChecked: boolean;
  onToggle: () => void;
}

function WorkTile({ work, isChecked, onToggle }: WorkTileProps): ReactElement {
  const { t } = useTranslation('renovation');
  const color = isChecked ? 'accent' : 'foreground';
  const fillClass = isChecked ? 'border-accent-graphic bg-accent-tint' : 'border-border-strong';

  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={t(`groups.${work}`)}
      className={`min-h-11 min-w-[49%] flex-row items-center gap-1.5 rounded-control border py-1 pl-2 pr-1 ${fillClass}`}
      onPress={onToggle}
    >
      <Icon
        name={isChecked ? 'checkmark-circle' : GROUP_STYLES[work].icon}
        size={16}
        color={color}
      />
      <Text variant="label" weight="medium" color={color} className="shrink">
        {t(`groups.${work}`)}
      </Text>
    </Touchable>
  );
}

interface WorksFieldProps {
  control: PlanControl;
  onSelectPreset: (preset: Preset) => void;
}

export function WorksField({ control, onSelectPreset }: WorksFieldProps): ReactElement {
  const { t } = useTranslation('renovation');
  const { field, fieldState } = useController({ control, name: 'works' });

  return (
    <View className="gap-4">
      <SegmentedControl
        label={t('form.preset')}
        options={PRESETS.map((value) => ({ value, label: t(`presets.${value}`) }))}
        value={PRESETS.find((preset) => xor(PRESET_WORKS[preset], field.value).length === 0)}
        onChange={onSelectPreset}
      />
      <FieldFrame label={t('form.works')} error={fieldState.error?.message}>
        <View className="flex-row flex-wrap justify-between gap-y-1.5">
          {WORKS.map((work) => (
            <WorkTile
              key={work}
              work={work}
              isChecked={field.value.includes(work)}
              onToggle={() => field.onChange(xor(field.value, [work]))}
            />
          ))}
        </View>
      </FieldFrame>
    </View>
  );
}
