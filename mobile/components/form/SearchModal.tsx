import { useState, type ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { COLORS } from '../../constants/colors';
import { matchesSearch } from '../../utils/matchesSearch';
import { EmptyState } from '../feedback/EmptyState';
import { AppHeader } from '../layout/AppHeader';
import { ListContent } from '../layout/ListContent';
import { LinkRow } from '../ui/LinkRow';
import { RowCard } from '../ui/RowCard';

import type { Option } from './OptionPicker';
import { SearchField } from './SearchField';

const CONTAINER_STYLE = { flex: 1, backgroundColor: COLORS.background };

interface SearchOption<Value extends string> extends Option<Value> {
  /** Shown below the label. */
  description?: string;
  /** The text that the search matches; by default the label and the description. */
  searchText?: string;
}

export interface SearchListProps<Value extends string> {
  label: string;
  options: SearchOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Says what to do while `options` is empty. */
  emptyMessage: string;
  searchPlaceholder?: string;
}

interface SearchModalProps<Value extends string> extends SearchListProps<Value> {
  onClose: () => void;
}

function getSearchText({ label, description = '', searchText }: SearchOption<string>): string {
  return searchText ?? `${label} ${description}`;
}

/** A full-screen, searchable list of options that is open while it is mounted. */
export function SearchModal<Value extends string>({
  label,
  options,
  value,
  onChange,
  emptyMessage,
  searchPlaceholder = 'Type to search',
  onClose,
}: SearchModalProps<Value>): ReactElement {
  const [query, setQuery] = useState('');

  function handleChoice(chosenValue: Value): void {
    onClose();
    onChange(chosenValue);
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={CONTAINER_STYLE}>
        <AppHeader title={label} onBack={onClose} />
        <View className="w-full max-w-2xl self-center px-4 pb-1 pt-4">
          <SearchField placeholder={searchPlaceholder} value={query} onChange={setQuery} />
        </View>
        <ListContent
          data={options.filter((option) => matchesSearch(getSearchText(option), query))}
          keyExtractor={(option) => option.value}
          renderItem={({ item }) => (
            <RowCard>
              <LinkRow
                title={item.label}
                description={item.description}
                trailingIcon={item.value === value ? 'check' : null}
                onPress={() => handleChoice(item.value)}
              />
            </RowCard>
          )}
          ListEmptyComponent={
            options.length === 0 ? (
              <EmptyState icon="playlist-remove" title="Nothing to choose" message={emptyMessage} />
            ) : (
              <EmptyState icon="magnify" title="No match" message="Try fewer or other words." />
            )
          }
        />
      </KeyboardAvoidingView>
    </Modal>
  );
}
