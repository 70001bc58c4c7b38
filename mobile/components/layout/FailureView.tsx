import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState } from '../feedback/EmptyState';
import { ActionButton } from '../ui/ActionButton';

interface FailureViewProps {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
  /** Secondary actions. */
  children?: ReactNode;
}

/** Fills the window when no screen can be shown. */
export function FailureView({
  title,
  message,
  actionLabel,
  onAction,
  children,
}: FailureViewProps): ReactElement {
  return (
    <ScrollView className="bg-background" contentContainerClassName="grow justify-center">
      <EmptyState icon="alert-circle-outline" title={title} message={message}>
        <ActionButton mode="contained" label={actionLabel} onPress={onAction} />
        {children}
      </EmptyState>
    </ScrollView>
  );
}
