import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { CARD_RADIUS, MAX_FIXED_FONT_SCALE } from '../../constants/theme';

import { useDialogRegistration } from './DialogHost';

const DIALOG_STYLE = {
  alignSelf: 'center',
  width: '92%',
  maxWidth: 440,
  maxHeight: '88%',
  borderRadius: CARD_RADIUS,
} as const;

interface AppDialogProps {
  title: string;
  children: ReactNode;
  actions: ReactNode;
  /** Called for a tap outside the dialog and for the Android back button. */
  onDismiss: () => void;
}

/** A dialog that is open while it is mounted. Text input belongs on a screen, not in here. */
export function AppDialog({ title, children, actions, onDismiss }: AppDialogProps): ReactElement {
  useDialogRegistration();
  return (
    <Portal>
      <Dialog visible style={DIALOG_STYLE} onDismiss={onDismiss}>
        <Dialog.Title maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>{title}</Dialog.Title>
        <ScrollView alwaysBounceVertical={false}>{children}</ScrollView>
        <View className="flex-row flex-wrap justify-end gap-2 p-4">{actions}</View>
      </Dialog>
    </Portal>
  );
}
