import {
  api,
  type CancelSaleRequest,
  type ChecklistItemId,
  type SaleStepKind,
  type UpdateSaleStepRequest,
} from '@/api';
import { useCacheNegotiation } from '@/features/offers';
import { useAppDispatch } from '@/store';

import type { SaleProps } from './saleRules';

/** Each action needs a connection, updates the cache and rejects with an `ApiError`. */
interface SaleActions {
  updateStep: (request: UpdateSaleStepRequest) => Promise<void>;
  setConfirmation: (kind: SaleStepKind, isConfirmed: boolean) => Promise<void>;
  setItemChecked: (itemId: ChecklistItemId, isChecked: boolean) => Promise<void>;
  cancelSale: (request: CancelSaleRequest) => Promise<void>;
}

export function useSaleActions({ chat, sale }: SaleProps): SaleActions {
  const dispatch = useAppDispatch();
  const cacheNegotiation = useCacheNegotiation();
  const { endpoints, util } = api;
  const ids = { threadId: chat.id, saleId: sale.id };

  return {
    updateStep: (updateSaleStepRequest) =>
      cacheNegotiation(
        dispatch(endpoints.updateSaleStep.initiate({ ...ids, updateSaleStepRequest })),
      ),
    setConfirmation: (kind, isConfirmed) =>
      cacheNegotiation(
        dispatch(
          endpoints.setSaleStepConfirmation.initiate({
            ...ids,
            saleStepConfirmationRequest: { kind, isConfirmed },
          }),
        ),
      ),
    cancelSale: (cancelSaleRequest) =>
      cacheNegotiation(dispatch(endpoints.cancelSale.initiate({ ...ids, cancelSaleRequest }))),

    async setItemChecked(itemId, isChecked) {
      const { undo } = dispatch(
        util.updateQueryData('getNegotiation', { threadId: chat.id }, ({ sales }) => {
          const checklist = sales.find(({ id }) => id === sale.id)?.checklist;
          const item = checklist?.find(({ id }) => id === itemId);
          if (item) item.isChecked = isChecked;
        }),
      );
      const checklistItemRequest = { itemId, isChecked };
      try {
        await dispatch(
          endpoints.setSaleChecklistItem.initiate({ ...ids, checklistItemRequest }),
        ).unwrap();
      } catch (error) {
        undo();
        throw error;
      }
    },
  };
}
