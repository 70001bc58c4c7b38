import type { SurveyWarning } from '@bargemark/domain';
import type { ReactElement } from 'react';

import { describeWarning } from '../../utils/describeWarning';
import { Notice } from '../feedback/Notice';

interface WarningListProps {
  warnings: SurveyWarning[];
}

export function WarningList({ warnings }: WarningListProps): ReactElement {
  return (
    <>
      {warnings.map(describeWarning).map((message) => (
        <Notice key={message} tone="warning" message={message} />
      ))}
    </>
  );
}
