import {
  useDecideListingMutation,
  useDecidePassportMutation,
  useDecideReportMutation,
  type DecisionRequest,
} from '@/api';

import type { ModerationCase } from './queues';

export function useDecideCase(): (
  moderationCase: ModerationCase,
  decisionRequest: DecisionRequest,
) => Promise<unknown> {
  const [decidePassport] = useDecidePassportMutation();
  const [decideReport] = useDecideReportMutation();
  const [decideListing] = useDecideListingMutation();

  return (moderationCase, decisionRequest) => {
    const { id } = moderationCase;
    if ('imageKinds' in moderationCase) {
      return decidePassport({ submissionId: id, decisionRequest }).unwrap();
    }
    if ('snapshot' in moderationCase) {
      return decideReport({ reportId: id, decisionRequest }).unwrap();
    }
    const listingDecisionRequest = { ...decisionRequest, heldAt: moderationCase.heldAt };
    return decideListing({ listingId: id, listingDecisionRequest }).unwrap();
  };
}
