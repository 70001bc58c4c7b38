import { resolveTableDensity, type Barge, type DisplacementTable } from '@bargemark/domain';
import type { ReactElement } from 'react';

import { RecordLoader } from '../../components/admin/RecordLoader';
import { TextField } from '../../components/form/TextField';
import { ActionBar } from '../../components/layout/ActionBar';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ActionButton } from '../../components/ui/ActionButton';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { ContentCard } from '../../components/ui/ContentCard';
import { RowCard } from '../../components/ui/RowCard';
import { ValueRow } from '../../components/ui/ValueRow';
import { useTableDensity } from '../../hooks/useTableDensity';
import { useTableSaving } from '../../hooks/useTableSaving';
import type { StackScreenProps } from '../../navigation/routes';
import type { ImportPreview } from '../../services/tableImport/importPreview';
import { joinDetails } from '../../utils/formatText';

import { ImportSettingsFields } from './components/ImportSettingsFields';
import { ProblemSection } from './components/ProblemSection';
import { SourceChooser } from './components/SourceChooser';
import { TablePreview } from './components/TablePreview';
import { useTableImport } from './hooks/useTableImport';

interface TableImportProps {
  barge: Barge;
}

/** Returns the table to save, or null while its rows or its density are not valid. */
function createTable(
  { result, settings }: ImportPreview,
  enteredDensity: number | null,
): DisplacementTable | null {
  const tableDensity = resolveTableDensity(settings.displacementUnit, enteredDensity ?? NaN);
  if (result.status !== 'valid' || Number.isNaN(tableDensity)) return null;
  return { rows: result.rows, tableDensity };
}

function TableImport({ barge }: TableImportProps): ReactElement {
  const { choices, preview, fault, setChoices, pickFile, pasteText } = useTableImport(barge);
  const density = useTableDensity(barge, preview?.statedDensity);
  const saveTable = useTableSaving(barge, preview?.result.status === 'valid');

  if (!choices || !preview) {
    return (
      <Screen title="Import table" subtitle={barge.name}>
        <SourceChooser fault={fault} pickFile={pickFile} pasteText={pasteText} />
      </Screen>
    );
  }

  const { result, settings } = preview;
  const { fileName } = choices.source;
  const table = createTable(preview, density.value);
  return (
    <Screen title="Import table" subtitle={joinDetails(barge.name, fileName ?? 'Pasted rows')}>
      <ScrollContent>
        <ImportSettingsFields choices={choices} preview={preview} onChange={setChoices} />
        {result.status === 'invalid' && <ProblemSection problems={result.problems} />}
        {result.status === 'valid' && (
          <>
            {settings.displacementUnit === 't' ? (
              <ContentCard contentClassName="px-4 py-3">
                <TextField {...density.fieldProps} />
              </ContentCard>
            ) : (
              <RowCard>
                <ValueRow label="Water density" value="Always 1.000 for m³" />
              </RowCard>
            )}
            <TablePreview barge={barge} result={result} />
          </>
        )}
      </ScrollContent>
      <ActionBar>
        <ButtonRow>
          {fileName === null ? (
            <ActionButton label="Paste again" onPress={pasteText.start} />
          ) : (
            <ActionButton
              label="Choose another file"
              isPending={pickFile.isPending}
              onPress={pickFile.start}
            />
          )}
          <ActionButton
            mode="contained"
            label="Save table"
            isDisabled={!table}
            onPress={() => table && saveTable(table)}
          />
        </ButtonRow>
      </ActionBar>
    </Screen>
  );
}

export function TableImportScreen({ route }: StackScreenProps<'TableImport'>): ReactElement {
  return (
    <RecordLoader
      entity="barge"
      recordId={route.params.bargeId}
      renderScreen={(barge) => <TableImport barge={barge} />}
    />
  );
}
