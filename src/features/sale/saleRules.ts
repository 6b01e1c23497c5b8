import type {
  ChatResponse,
  NegotiationResponse,
  SaleResponse,
  SaleSide,
  SaleStepResponse,
} from '@/api';
import { findOpenOffer, findStandingSale } from '@/features/offers';

export const STAGES = ['contact', 'visit', 'offer', 'contract', 'deed'] as const;

export interface SaleProps {
  chat: ChatResponse;
  sale: SaleResponse;
}

export function findCurrentStep({ status, steps }: SaleResponse): SaleStepResponse | undefined {
  return status === 'in_progress' ? steps.find((step) => step.status === 'current') : undefined;
}

/** An ended offer or a cancelled sale returns the thread to its previous stage. */
export function getStage(
  negotiation: NegotiationResponse | undefined,
  hasVisit: boolean,
  now: number,
): (typeof STAGES)[number] {
  const sale = negotiation && findStandingSale(negotiation);
  if (sale) {
    return sale.status === 'completed' || findCurrentStep(sale)?.kind === 'deed'
      ? 'deed'
      : 'contract';
  }
  if (negotiation && findOpenOffer(negotiation, now)) return 'offer';
  return hasVisit ? 'visit' : 'contact';
}

export function getOtherSide(side: SaleSide): SaleSide {
  return side === 'buyer' ? 'seller' : 'buyer';
}

export function hasConfirmed(step: SaleStepResponse, side: SaleSide): boolean {
  return step[`${side}ConfirmedAt`] !== null;
}

export function hasAnyConfirmation(step: SaleStepResponse): boolean {
  return hasConfirmed(step, 'buyer') || hasConfirmed(step, 'seller');
}

/** Only the preliminary contract is optional, and only until it or the deed has a confirmation. */
export function canToggleSkip({ steps }: SaleResponse, step: SaleStepResponse): boolean {
  return (
    step.kind === 'preliminary_contract' &&
    !steps.some((other) => other.kind !== 'proposal' && hasAnyConfirmation(other))
  );
}

/** Counts the unchecked items that `side` owes for the current step or an earlier one. */
export function countDueItems({ steps, checklist }: SaleResponse, side: SaleSide): number {
  const dueKinds = steps.filter(({ status }) => status !== 'upcoming').map(({ kind }) => kind);
  return checklist.filter(
    ({ owedBy, isChecked, step }) => owedBy === side && !isChecked && dueKinds.includes(step),
  ).length;
}

type NextAction = 'wait' | 'confirm' | 'provideDocuments' | 'planDate' | 'sign';

export function getNextAction(
  sale: SaleResponse,
  step: SaleStepResponse,
  side: SaleSide,
): NextAction {
  if (hasConfirmed(step, side)) return 'wait';
  if (hasConfirmed(step, getOtherSide(side))) return 'confirm';
  if (countDueItems(sale, side) > 0) return 'provideDocuments';
  return step.plannedOn ? 'sign' : 'planDate';
}
