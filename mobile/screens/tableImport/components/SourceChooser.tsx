import type { ReactElement } from 'react';

import { EmptyState } from '../../../components/feedback/EmptyState';
import { Notice } from '../../../components/feedback/Notice';
import { ActionBar } from '../../../components/layout/ActionBar';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { ActionButton } from '../../../components/ui/ActionButton';
import type { Action } from '../../../hooks/useAction';
import type { SourceFault } from '../../../services/tableImport/readTableSource';
import { SOURCE_FAULT_TEXTS } from '../importTexts';

interface SourceChooserProps {
  fault: SourceFault | null;
  pickFile: Action<void>;
  pasteText: Action<void>;
}

export function SourceChooser({ fault, pickFile, pasteText }: SourceChooserProps): ReactElement {
  return (
    <>
      <ScrollContent>
        {fault && <Notice tone="danger" message={SOURCE_FAULT_TEXTS[fault]} />}
        <EmptyState
          icon="file-table-outline"
          title="From Excel, CSV or the clipboard"
          message="The table needs a column of drafts in m or cm, and one of displacements in t or m³. Titles and other columns can stay. You see a preview before anything is saved."
        />
      </ScrollContent>
      <ActionBar>
        <ActionButton
          icon="content-paste"
          label="Paste from a spreadsheet"
          isPending={pasteText.isPending}
          onPress={pasteText.start}
        />
        <ActionButton
          mode="contained"
          icon="folder-open-outline"
          label="Choose a file"
          isPending={pickFile.isPending}
          onPress={pickFile.start}
        />
      </ActionBar>
    </>
  );
}
