import {
  createContext,
  useCallback,
  useContext,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';

import type { Unsubscribe } from '../../core/device/system';

interface DialogHostProps {
  children: ReactNode;
}

const RegisterDialogContext = createContext<(() => Unsubscribe) | null>(null);

/** Renders dialogs above `children`, and hides those from screen readers, which Paper does not. */
export function DialogHost({ children }: DialogHostProps): ReactElement {
  const [openDialogCount, setOpenDialogCount] = useState(0);

  const registerDialog = useCallback(() => {
    setOpenDialogCount((count) => count + 1);
    return () => setOpenDialogCount((count) => count - 1);
  }, []);

  return (
    <RegisterDialogContext value={registerDialog}>
      <Portal.Host>
        <View collapsable={false} className="flex-1" aria-hidden={openDialogCount > 0}>
          {children}
        </View>
      </Portal.Host>
    </RegisterDialogContext>
  );
}

/** Counts the calling component as an open dialog while it is mounted. */
export function useDialogRegistration(): void {
  const registerDialog = useContext(RegisterDialogContext);
  if (!registerDialog) throw new Error('useDialogRegistration requires a DialogHost');
  useLayoutEffect(() => registerDialog(), [registerDialog]);
}
