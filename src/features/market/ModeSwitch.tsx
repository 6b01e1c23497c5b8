import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/ui';

import { useMarketParams } from './useMarketParams';

const MODES = ['buy', 'sell'] as const;

export const ModeSwitch = memo(function ModeSwitch(): ReactElement {
  const { t } = useTranslation('market');
  const { mode, setDisplay } = useMarketParams();
  return (
    <SegmentedControl
      label={t('mode.label')}
      options={MODES.map((value) => ({ value, label: t(`mode.${value}`) }))}
      value={mode}
      onChange={(value) => setDisplay({ mode: value })}
      className="min-h-[50px] min-w-[124px] px-1.5"
    />
  );
});
