import { useState, type ComponentProps, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { BottomSheet } from './BottomSheet';
import { DiscardSheet } from './DiscardSheet';

type FormSheetProps = ComponentProps<typeof BottomSheet> & { isDirty: boolean };

/** A `BottomSheet` that confirms its dismissal while `isDirty`. */
export function FormSheet({
  isDirty,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  function requestClose(): void {
    Keyboard.dismiss();
    if (isDirty) setIsConfirming(true);
    else onClose();
  }

  function discardChanges(): void {
    setIsConfirming(false);
    onClose();
  }

  return (
    <BottomSheet {...sheetProps} onClose={requestClose}>
      {children}
      <DiscardSheet
        visible={isConfirming}
        onConfirm={discardChanges}
        onCancel={() => setIsConfirming(false)}
      />
    </BottomSheet>
  );
}
