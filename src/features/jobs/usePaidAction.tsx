import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import type { ApiError } from '@/api';
import type { PaidActionKind } from '@/features/coins';
import type { Action } from '@/ui';

import { CostSheet } from './CostSheet';
import { getJobHref, type Job } from './job';
import { isOutcomeUnknown, useStartJob, type JobInput } from './useStartJob';

interface PaidActionOptions {
  kind: PaidActionKind;
  homeId: string;
  /** What the user should know before paying. */
  note?: string;
  /** The free way to do the same thing. */
  alternative?: Action;
  /** By default the job's route opens. */
  onStarted?: (job: Job) => void;
  /** Replaces the confirm button, for input that is chosen after the cost is shown. */
  renderInputPicker?: (start: (input: JobInput) => Promise<void>) => ReactNode;
}

export interface PaidAction {
  kind: PaidActionKind;
  /** Opens the cost sheet, which sends `input` once the user confirms. */
  open(input?: JobInput): void;
  /** `PaidActionBar` renders it; without the bar, render it anywhere in the screen. */
  sheet: ReactElement;
}

function canResendInput(error: ApiError): boolean {
  return isOutcomeUnknown(error) || ['cost_changed', 'insufficient_coins'].includes(error.code);
}

/** Confirms the cost of a paid action, offers a top-up if needed, and starts the job. */
export function usePaidAction({
  kind,
  homeId,
  note,
  alternative,
  onStarted = (job) => router.push(getJobHref(job)),
  renderInputPicker,
}: PaidActionOptions): PaidAction {
  const startJob = useStartJob(kind, homeId);
  const [isVisible, setIsVisible] = useState(false);
  const [isStarting, setIsStarting] = useState(false);
  const [input, setInput] = useState<JobInput>();
  const [startError, setStartError] = useState<ApiError>();

  async function submitInput(submittedInput: JobInput, cost: number): Promise<void> {
    setInput(submittedInput);
    setStartError(undefined);
    setIsStarting(true);
    const { job, error } = await startJob(submittedInput, cost);
    setIsStarting(false);
    if (job) {
      setIsVisible(false);
      onStarted(job);
      return;
    }
    setStartError(error);
    if (renderInputPicker && !canResendInput(error)) setInput(undefined);
  }

  return {
    kind,
    open(openedInput) {
      Keyboard.dismiss();
      setInput(openedInput);
      setStartError(undefined);
      setIsVisible(true);
    },
    sheet: (
      <CostSheet
        visible={isVisible}
        kind={kind}
        homeId={homeId}
        note={note}
        alternative={alternative}
        isStarting={isStarting}
        startError={startError}
        renderInputPicker={
          renderInputPicker && !input
            ? (cost) => renderInputPicker((pickedInput) => submitInput(pickedInput, cost))
            : undefined
        }
        onConfirm={(cost) => submitInput(input ?? {}, cost)}
        onClose={() => setIsVisible(false)}
      />
    ),
  };
}
