import {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';

import type { Tone } from '../../constants/colors';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';

import { AppDialog } from './AppDialog';

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The colour of the confirm button; `danger` by default. */
  tone?: Tone;
}

interface OpenRequest extends ConfirmationRequest {
  resolve: (isConfirmed: boolean) => void;
}

type RequestConfirmation = (request: ConfirmationRequest) => Promise<boolean>;

interface ConfirmationProviderProps {
  children: ReactNode;
}

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function ConfirmationProvider({ children }: ConfirmationProviderProps): ReactElement {
  const [request, setRequest] = useState<OpenRequest | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>((newRequest) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ ...newRequest, resolve }));
  }, []);

  function handleAnswer(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && (
        <AppDialog
          title={request.title}
          onDismiss={() => handleAnswer(false)}
          actions={
            <>
              <ActionButton
                mode="text"
                label={request.cancelLabel ?? 'Cancel'}
                onPress={() => handleAnswer(false)}
              />
              <ActionButton
                mode="contained"
                tone={request.tone ?? 'danger'}
                label={request.confirmLabel}
                onPress={() => handleAnswer(true)}
              />
            </>
          }
        >
          <AppText className="px-6">{request.message}</AppText>
        </AppDialog>
      )}
    </ConfirmationContext>
  );
}

/** Returns a function that asks the user in a dialog, and resolves to whether they confirmed. */
export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = useContext(ConfirmationContext);
  if (!requestConfirmation) throw new Error('useConfirmation requires a ConfirmationProvider');
  return requestConfirmation;
}
