import type { ReactElement } from 'react';

import { EmptyState } from '../feedback/EmptyState';

export function StepUnavailable(): ReactElement {
  return (
    <EmptyState
      icon="clipboard-alert-outline"
      title="This survey is not ready for this step"
      message="Go back to see where it stands."
    />
  );
}
