import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DecisionOption, DecisionRequest, ModerationAction } from '@/api';
import { ReasonSheet } from '@/features/reports';

import { ACTION_STYLES } from './actionStyles';

/** The actions that a case can offer. */
export type DecisionAction = Exclude<ModerationAction, 'uphold_report' | 'view_passport_image'>;

interface DecisionSheetProps {
  option: DecisionOption;
  visible: boolean;
  onDecide: (decision: DecisionRequest) => Promise<unknown>;
  onClose: () => void;
}

export function DecisionSheet({
  option,
  onDecide,
  ...sheetProps
}: DecisionSheetProps): ReactElement {
  const { t } = useTranslation('moderation');
  const action = option.action as DecisionAction;
  return (
    <ReasonSheet
      {...sheetProps}
      {...ACTION_STYLES[action]}
      texts={{
        title: t(`decisions.${action}.title`),
        message: t(`decisions.${action}.message`),
        noteLabel: t('decisions.noteLabel'),
        confirm: t(`decisions.${action}.label`),
        done: t(`outcomes.${action}`),
      }}
      reasons={option.reasons}
      onSubmit={(values) => onDecide({ action, ...values })}
    />
  );
}
