import { findRowProblems, type Barge } from '@bargemark/domain';
import { useMemo, useReducer, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { RecordLoader } from '../../components/admin/RecordLoader';
import { useToast } from '../../components/feedback/Toast';
import { SegmentedField } from '../../components/form/SegmentedField';
import { TextField } from '../../components/form/TextField';
import { ActionBar } from '../../components/layout/ActionBar';
import { Screen } from '../../components/layout/Screen';
import { ActionButton } from '../../components/ui/ActionButton';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { ContentCard } from '../../components/ui/ContentCard';
import { useTableDensity } from '../../hooks/useTableDensity';
import { useTableSaving } from '../../hooks/useTableSaving';
import type { StackScreenProps } from '../../navigation/routes';
import {
  applyInput,
  applyTableEdit,
  createEditState,
} from '../../services/organization/tableEditing';
import { describeRowProblem, formatTableRange } from '../../utils/formatTable';
import { formatCount, joinDetails } from '../../utils/formatText';

import { RowInputCard } from './components/RowInputCard';
import { RowList } from './components/RowList';
import { findRowIssues } from './rowIssues';

type EditorTab = 'rows' | 'density';

const TAB_OPTIONS: { value: EditorTab; label: string }[] = [
  { value: 'rows', label: 'Rows' },
  { value: 'density', label: 'Water density' },
];

interface TableEditorProps {
  barge: Barge;
}

function TableEditor({ barge }: TableEditorProps): ReactElement {
  const showToast = useToast();
  const [tab, setTab] = useState<EditorTab>('rows');
  const [initialRows] = useState(barge.displacementTable?.rows ?? []);
  const [state, dispatch] = useReducer(applyTableEdit, initialRows, createEditState);
  const { rows, input } = state;
  const issues = useMemo(() => findRowIssues(rows), [rows]);
  const density = useTableDensity(barge);
  const hasChanges = rows !== initialRows || input.isChanged || density.isChanged;
  const saveTable = useTableSaving(barge, hasChanges);

  function handleNextIssue(): void {
    const indexes = [...issues.messages.keys()];
    const nextIndex = indexes.find((index) => index > (input.rowIndex ?? -1)) ?? indexes[0];
    const row = rows[nextIndex ?? -1];
    setTab('rows');
    if (row) dispatch({ type: 'revealRow', row });
  }

  function handleSave(): void {
    // A row that was typed but not yet added belongs to the table too.
    const finalState = applyInput(state);
    dispatch({ type: 'applyInput' });
    const [problem] = findRowProblems(finalState.rows);

    if (finalState.input.isChanged) setTab('rows');
    else if (problem) showToast(describeRowProblem(problem), 'danger');
    else if (density.value === null) setTab('density');
    else saveTable({ rows: finalState.rows, tableDensity: density.value });
  }

  return (
    <Screen title="Edit table" subtitle={joinDetails(barge.name, formatTableRange(rows))}>
      <View className="w-full max-w-2xl flex-1 self-center">
        {/* With a large system font the controls scroll, so that the list keeps some height. */}
        <ScrollView
          className="grow-0"
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
        >
          <View className="gap-2 px-4 pb-2 pt-3">
            <SegmentedField options={TAB_OPTIONS} value={tab} onChange={setTab} />
            {tab === 'rows' ? (
              <RowInputCard input={input} issues={issues} onEdit={dispatch} />
            ) : (
              <ContentCard>
                <TextField {...density.fieldProps} />
              </ContentCard>
            )}
          </View>
        </ScrollView>
        {tab === 'rows' && (
          <View className="grow basis-1/3 px-4 pb-3">
            <RowList
              rows={rows}
              issues={issues}
              selectedIndex={input.rowIndex}
              scrollTarget={state.scrollTarget}
              onEdit={dispatch}
            />
          </View>
        )}
      </View>
      <ActionBar>
        <ButtonRow>
          {issues.messages.size > 0 && (
            <ActionButton
              tone={issues.tone}
              icon="alert-outline"
              label={`Check ${formatCount(issues.messages.size, 'row')}`}
              onPress={handleNextIssue}
            />
          )}
          <ActionButton mode="contained" label="Save table" onPress={handleSave} />
        </ButtonRow>
      </ActionBar>
    </Screen>
  );
}

export function TableEditorScreen({ route }: StackScreenProps<'TableEditor'>): ReactElement {
  return (
    <RecordLoader
      entity="barge"
      recordId={route.params.bargeId}
      renderScreen={(barge) => <TableEditor barge={barge} />}
    />
  );
}
