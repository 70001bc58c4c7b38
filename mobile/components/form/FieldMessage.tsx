import type { ReactElement } from 'react';

import { AppText } from '../ui/AppText';

export interface FieldMessageProps {
  error?: string;
  /** Shown while there is no `error`. */
  hint?: string;
}

export function FieldMessage({ error, hint }: FieldMessageProps): ReactElement | null {
  const message = error ?? hint;
  if (!message) return null;
  return (
    <AppText
      variant="detail"
      color={error ? 'danger' : 'muted'}
      className="px-1 pt-1"
      accessibilityLiveRegion="polite"
    >
      {message}
    </AppText>
  );
}
