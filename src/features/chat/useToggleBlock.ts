import {
  useBlockCounterpartMutation,
  useErrorMessage,
  useUnblockCounterpartMutation,
  type ChatResponse,
} from '@/api';
import { useAppDispatch } from '@/store';
import { useShowToast } from '@/ui';

import { updateChat } from './chatCache';

interface BlockToggle {
  isPending: boolean;
  /** Blocks the counterpart, or lifts the block. It reports a failure in a toast. */
  toggleBlock(): Promise<void>;
}

export function useToggleBlock({ id: threadId, isBlockedByMe }: ChatResponse): BlockToggle {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage();
  const [block, { isLoading: isBlocking }] = useBlockCounterpartMutation();
  const [unblock, { isLoading: isUnblocking }] = useUnblockCounterpartMutation();

  return {
    isPending: isBlocking || isUnblocking,
    async toggleBlock() {
      try {
        const chat = await (isBlockedByMe ? unblock : block)({ threadId }).unwrap();
        dispatch(updateChat(threadId, () => chat));
      } catch (error) {
        showToast({ tone: 'danger', message: getErrorMessage(error) });
      }
    },
  };
}
