import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DecisionOption } from '@/api';
import { ActionBar, Button, Page, Row, RowGroup, useGoBack } from '@/ui';

import { ACTION_STYLES } from './actionStyles';
import { DecisionSheet, type DecisionAction } from './DecisionSheet';
import { HoldEvidence } from './ListingEvidence';
import { PassportEvidence } from './PassportEvidence';
import type { ModerationCase } from './queues';
import { ReportEvidence } from './ReportEvidence';
import { useDecideCase } from './useDecideCase';
import { UserRow } from './UserRow';
import { useUserName } from './useUserName';

/** A case's options run from the most severe; the bar has the last ones, and rows have the rest. */
const BAR_BUTTON_COUNT = 2;

interface CaseContent {
  titleKey: 'passport' | 'hold' | 'message' | 'user' | 'listing';
  evidence: ReactElement;
}

function getCaseContent(moderationCase: ModerationCase): CaseContent {
  if ('imageKinds' in moderationCase) {
    return { titleKey: 'passport', evidence: <PassportEvidence submission={moderationCase} /> };
  }
  if ('snapshot' in moderationCase) {
    return { titleKey: moderationCase.kind, evidence: <ReportEvidence report={moderationCase} /> };
  }
  return { titleKey: 'hold', evidence: <HoldEvidence hold={moderationCase} /> };
}

function getButtonVariant({ action }: DecisionOption): ComponentProps<typeof Button>['variant'] {
  if (action === 'dismiss_report') return 'tinted';
  return ACTION_STYLES[action].tone === 'danger' ? 'secondary' : 'primary';
}

interface SheetState {
  /** The version on screen when the sheet opened; a refetch must not change what is decided. */
  moderationCase: ModerationCase;
  option: DecisionOption;
  visible: boolean;
}

interface CaseViewProps {
  moderationCase: ModerationCase;
  /** False once the case has left its queue. */
  isPending: boolean;
}

export function CaseView({ moderationCase, isPending }: CaseViewProps): ReactElement {
  const { t } = useTranslation('moderation');
  const getUserName = useUserName();
  const goBack = useGoBack('/moderation');
  const decideCase = useDecideCase();
  const [sheet, setSheet] = useState<SheetState>();
  const { titleKey, evidence } = getCaseContent(moderationCase);
  const options = isPending ? moderationCase.options : [];

  return (
    <Page
      title={t(`case.titles.${titleKey}`)}
      subtitle={getUserName(moderationCase.user)}
      parentHref="/moderation"
      footer={
        <ActionBar caption={isPending ? undefined : t('case.closed.title')}>
          {options.slice(-BAR_BUTTON_COUNT).map((option) => (
            <Button
              key={option.action}
              className="flex-1"
              variant={getButtonVariant(option)}
              label={t(`decisions.${option.action as DecisionAction}.label`)}
              onPress={() => setSheet({ moderationCase, option, visible: true })}
            />
          ))}
          {!isPending && (
            <Button className="flex-1" variant="tinted" label={t('case.back')} onPress={goBack} />
          )}
        </ActionBar>
      }
    >
      {evidence}
      <RowGroup title={t('case.account')}>
        <UserRow user={moderationCase.user} />
        {options.slice(0, -BAR_BUTTON_COUNT).map((option) => (
          <Row
            key={option.action}
            destructive
            icon={ACTION_STYLES[option.action].icon}
            label={t(`decisions.${option.action as DecisionAction}.label`)}
            onPress={() => setSheet({ moderationCase, option, visible: true })}
          />
        ))}
      </RowGroup>
      {sheet && (
        <DecisionSheet
          option={sheet.option}
          visible={sheet.visible}
          onDecide={(decision) => decideCase(sheet.moderationCase, decision).then(goBack)}
          onClose={() => setSheet({ ...sheet, visible: false })}
        />
      )}
    </Page>
  );
}
