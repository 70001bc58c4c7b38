import type { SurveyStatus } from '@bargemark/domain';
import type { ReactElement } from 'react';

import { STATUS_LABELS } from '../../constants/labels';
import { STATUS_STYLES } from '../../constants/statusStyles';
import { Badge } from '../ui/Badge';

interface StatusBadgeProps {
  status: SurveyStatus;
}

export function StatusBadge({ status }: StatusBadgeProps): ReactElement {
  return <Badge label={STATUS_LABELS[status]} {...STATUS_STYLES[status]} />;
}
