import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState } from '../feedback/EmptyState';
import { ActionButton } from '../ui/ActionButton';

interface FailureViewProps {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

/** Fills the window when no screen can be shown. */
export function FailureView({
  title,
  message,
  actionLabel,
  onAction,
}: FailureViewProps): ReactElement {
  return (
    <ScrollView className="bg-background" contentContainerClassName="grow justify-center">
      <EmptyState icon="alert-circle-outline" title={title} message={message}>
        <ActionButton mode="contained" label={actionLabel} onPress={onAction} />
      </EmptyState>
    </ScrollView>
  );
}
