import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { Modal, type ModalProps } from 'react-native';

import { registerNestedModal, useAreNestedModalsSuspended } from './nestedModals';

const SetNestedModalCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** iOS keeps a modal's content mounted until the native dismissal has completed. */
function ParentModalRegistration(): null {
  const setNestedModalCount = use(SetNestedModalCountContext);

  useEffect(() => {
    if (!setNestedModalCount) return;
    const unregisterModal = registerNestedModal();
    setNestedModalCount((count) => count + 1);
    return () => {
      unregisterModal();
      setNestedModalCount((count) => count - 1);
    };
  }, [setNestedModalCount]);

  return null;
}

/**
 * A transparent `Modal` that stays presented until its nested modals are dismissed. On iOS,
 * dismissing a view controller that presents another dismisses only the latter, and the former
 * stays on screen and intercepts every touch.
 */
export function SheetModal({ visible, children, ...props }: ModalProps): ReactElement {
  const [nestedModalCount, setNestedModalCount] = useState(0);
  const isNested = use(SetNestedModalCountContext) !== null;
  const isSuspended = useAreNestedModalsSuspended() && isNested;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={(visible && !isSuspended) || nestedModalCount > 0}
      {...props}
    >
      <ParentModalRegistration />
      <SetNestedModalCountContext value={setNestedModalCount}>
        {children}
      </SetNestedModalCountContext>
    </Modal>
  );
}
