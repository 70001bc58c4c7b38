import type { Barge } from '@bargemark/domain';
import { useMemo, useState } from 'react';

import { useAction, type Action } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useServices';
import {
  createImportPreview,
  suggestSheet,
  type ImportChoices,
  type ImportPreview,
} from '../../../services/tableImport/importPreview';
import {
  readTableFile,
  readTableText,
  type SourceFault,
  type SourceResult,
} from '../../../services/tableImport/readTableSource';

interface TableImport {
  /** Null, like `preview`, until a source is read. */
  choices: ImportChoices | null;
  preview: ImportPreview | null;
  /** Why the last source could not be read. */
  fault: SourceFault | null;
  setChoices: (choices: ImportChoices) => void;
  pickFile: Action<void>;
  pasteText: Action<void>;
}

export function useTableImport(barge: Barge): TableImport {
  const { clipboard, documentPicker } = useDevice();
  const [choices, setChoices] = useState<ImportChoices | null>(null);
  const [fault, setFault] = useState<SourceFault | null>(null);
  const preview = useMemo(() => choices && createImportPreview(choices, barge), [choices, barge]);

  function showResult(result: SourceResult): void {
    setFault('fault' in result ? result.fault : null);
    setChoices(
      'source' in result ? { ...result, sheet: suggestSheet(result.source, barge) } : null,
    );
  }

  const pickFile = useAction(async () => {
    const document = await documentPicker.pickSpreadsheet();
    if (document) showResult(await readTableFile(document));
  });
  const pasteText = useAction(async () => showResult(readTableText(await clipboard.readText())));

  return { choices, preview, fault, setChoices, pickFile, pasteText };
}
