import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useBottomInset } from '../../hooks/useBottomInset';

// Room below the focused field for its error text and a keyboard toolbar.
const KEYBOARD_CLEARANCE = 104;

interface ScrollContentProps {
  children: ReactNode;
}

/** A scrolling column of cards that keeps the focused field above the keyboard. */
export function ScrollContent({ children }: ScrollContentProps): ReactElement {
  const paddingBottom = useBottomInset();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
    >
      <View className="w-full max-w-2xl gap-3 self-center p-4">{children}</View>
    </KeyboardAwareScrollView>
  );
}
