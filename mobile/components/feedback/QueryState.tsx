import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { describeError } from '../../utils/describeError';
import { ActionButton } from '../ui/ActionButton';

import { EmptyState } from './EmptyState';

interface QueryStateProps {
  query: { error: Error | null; refetch: () => unknown };
}

/** Stands in for the content of a `query` that has no data: its error, or that it is loading. */
export function QueryState({ query }: QueryStateProps): ReactElement {
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="This could not be loaded"
        message={describeError(query.error)}
      >
        <ActionButton label="Try again" onPress={query.refetch} />
      </EmptyState>
    );
  }
  return (
    <View className="py-16">
      <ActivityIndicator size="large" accessibilityLabel="Loading" />
    </View>
  );
}
