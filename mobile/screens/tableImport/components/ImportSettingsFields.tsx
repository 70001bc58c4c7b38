import { DISPLACEMENT_UNITS, DRAFT_UNITS, type ImportSettings } from '@bargemark/domain';
import type { ReactElement } from 'react';

import { SelectField } from '../../../components/form/SelectField';
import { WrappingRow } from '../../../components/layout/WrappingRow';
import type { ImportChoices, ImportPreview } from '../../../services/tableImport/importPreview';
import { ROW_FIELD_LABELS } from '../../../utils/formatTable';

import { ColumnField } from './ColumnField';
import { SeparatorField } from './SeparatorField';

interface ImportSettingsFieldsProps {
  choices: ImportChoices;
  preview: ImportPreview;
  onChange: (choices: ImportChoices) => void;
}

export function ImportSettingsFields({
  choices,
  preview: { columns, settings, result },
  onChange,
}: ImportSettingsFieldsProps): ReactElement {
  const { source, answer } = choices;
  // An answered question stays, so that a wrong answer can be changed.
  const question = result.status === 'ambiguous' ? result.question : answer?.question;

  function handleSheetChange(sheetName: string): void {
    const sheet = source.sheets.find(({ name }) => name === sheetName);
    if (sheet && sheet !== choices.sheet) onChange({ source, sheet });
  }

  function handleSettingsChange(changes: Partial<ImportSettings>): void {
    onChange({ ...choices, settings: { ...choices.settings, ...changes } });
  }

  return (
    <>
      {source.sheets.length > 1 && (
        <SelectField
          label="Sheet"
          hint={`This workbook has ${source.sheets.length} sheets. Only one is imported.`}
          options={source.sheets.map(({ name }) => ({ value: name, label: name }))}
          value={choices.sheet.name}
          onChange={handleSheetChange}
        />
      )}
      <WrappingRow>
        <ColumnField
          label={ROW_FIELD_LABELS.draftM}
          columns={columns}
          units={DRAFT_UNITS}
          columnIndex={settings.draftColumnIndex}
          unit={settings.draftUnit}
          onChange={(draftColumnIndex, draftUnit) =>
            handleSettingsChange({ draftColumnIndex, draftUnit })
          }
        />
        <ColumnField
          label={ROW_FIELD_LABELS.tonnes}
          columns={columns}
          units={DISPLACEMENT_UNITS}
          columnIndex={settings.displacementColumnIndex}
          unit={settings.displacementUnit}
          onChange={(displacementColumnIndex, displacementUnit) =>
            handleSettingsChange({ displacementColumnIndex, displacementUnit })
          }
        />
      </WrappingRow>
      {question && (
        <SeparatorField
          question={question}
          value={answer?.decimalSeparator ?? null}
          onChange={(decimalSeparator) =>
            onChange({ ...choices, answer: { question, decimalSeparator } })
          }
        />
      )}
    </>
  );
}
