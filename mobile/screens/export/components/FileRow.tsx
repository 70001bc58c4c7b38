import type { ReactElement } from 'react';

import { LinkRow } from '../../../components/ui/LinkRow';
import type { SharedFile } from '../../../core/device/documents';
import { buildFileName } from '../../../services/export/buildFileName';

const FORMAT_DETAILS = {
  pdf: { icon: 'file-pdf-box', description: 'Full report with photos' },
  xlsx: { icon: 'file-excel-box', description: 'Readings and calculation' },
} as const;

interface FileRowProps {
  baseName: string;
  format: SharedFile['format'];
  onExport: (format: SharedFile['format']) => void;
}

export function FileRow({ baseName, format, onExport }: FileRowProps): ReactElement {
  return (
    <LinkRow
      {...FORMAT_DETAILS[format]}
      title={buildFileName(baseName, format)}
      trailingIcon={null}
      onPress={() => onExport(format)}
    />
  );
}
