import { useState, type ReactElement } from 'react';

import { FieldButton } from './FieldButton';
import type { FieldMessageProps } from './FieldMessage';
import { SearchModal, type SearchListProps } from './SearchModal';

interface SearchPickerProps<Value extends string>
  extends SearchListProps<Value>, FieldMessageProps {}

/** A select field for more options than a wheel can show. An unknown `value` shows as not chosen. */
export function SearchPicker<Value extends string>({
  error,
  hint,
  ...listProps
}: SearchPickerProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { label, options, value } = listProps;
  return (
    <>
      <FieldButton
        label={label}
        valueText={options.find((option) => option.value === value)?.label}
        icon="magnify"
        error={error}
        hint={hint}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SearchModal {...listProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
