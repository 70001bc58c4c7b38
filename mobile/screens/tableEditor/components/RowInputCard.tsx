import type { RowField } from '@bargemark/domain';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { NEXT_FIELD_PROPS } from '../../../components/form/nextFieldProps';
import { TextField, type TextFieldProps } from '../../../components/form/TextField';
import { WrappingRow } from '../../../components/layout/WrappingRow';
import { ActionButton } from '../../../components/ui/ActionButton';
import { AppText } from '../../../components/ui/AppText';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { ContentCard } from '../../../components/ui/ContentCard';
import type { RowInput, TableEdit } from '../../../services/organization/tableEditing';
import { ROW_FIELD_LABELS } from '../../../utils/formatTable';
import type { RowIssues } from '../rowIssues';

interface RowInputCardProps {
  input: RowInput;
  issues: RowIssues;
  onEdit: (edit: TableEdit) => void;
}

/** The only two row fields of the editor. They stay at the top, clear of the keyboard. */
export function RowInputCard({ input, issues, onEdit }: RowInputCardProps): ReactElement {
  const draftFieldRef = useRef<TextInput>(null);
  const { rowIndex } = input;
  const issueMessage = rowIndex === null ? undefined : issues.messages.get(rowIndex);

  function getFieldProps(field: RowField): TextFieldProps {
    return {
      label: ROW_FIELD_LABELS[field],
      keyboardType: 'decimal-pad',
      value: input.texts[field],
      error: input.errors[field],
      onChangeText: (text) => onEdit({ type: 'changeText', field, text }),
    };
  }

  function handleApply(): void {
    onEdit({ type: 'applyInput' });
    if (rowIndex === null) draftFieldRef.current?.focus();
  }

  return (
    <ContentCard contentClassName="gap-2 p-3">
      <WrappingRow>
        <TextField
          ref={draftFieldRef}
          unit="m"
          {...getFieldProps('draftM')}
          {...NEXT_FIELD_PROPS}
        />
        <TextField
          unit="t"
          returnKeyType="done"
          submitBehavior={input.isChanged && rowIndex === null ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={input.isChanged ? handleApply : undefined}
          {...getFieldProps('tonnes')}
        />
      </WrappingRow>
      {issueMessage && (
        <AppText variant="detail" color={issues.tone} accessibilityLiveRegion="polite">
          {issueMessage}
        </AppText>
      )}
      {rowIndex === null ? (
        <ActionButton icon="plus" label="Add row" onPress={handleApply} />
      ) : (
        <ButtonRow>
          <ActionButton
            mode="text"
            tone="danger"
            label="Delete"
            onPress={() => onEdit({ type: 'deleteRow' })}
          />
          <ActionButton mode="text" label="Cancel" onPress={() => onEdit({ type: 'clearInput' })} />
          <ActionButton label={`Update row ${rowIndex + 1}`} onPress={handleApply} />
        </ButtonRow>
      )}
    </ContentCard>
  );
}
