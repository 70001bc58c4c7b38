import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CargoFigure } from '../../../components/survey/CargoFigure';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { ContentCard } from '../../../components/ui/ContentCard';
import { STATUS_STYLES, type IconName } from '../../../constants/statusStyles';
import type { ReportStatus, SurveyReport } from '../../../services/export/report/reportTypes';

const STATUS_ICONS: Record<ReportStatus['label'], IconName> = {
  Approved: STATUS_STYLES.approved.icon,
  Provisional: 'clock-outline',
  Rejected: STATUS_STYLES.rejected.icon,
};

interface ReportCardProps {
  report: SurveyReport;
}

export function ReportCard({ report }: ReportCardProps): ReactElement {
  const { numberText, status, calculation, result } = report;
  return (
    <ContentCard contentClassName="px-4 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2 py-1">
        <Badge label={status.label} icon={STATUS_ICONS[status.label]} tone={status.tone} />
        <AppText variant="label" color="muted">
          {numberText}
        </AppText>
      </View>
      <CargoFigure calculation={calculation} />
      {result.caveat !== null && (
        <AppText variant="label" color="warning">
          {result.caveat}
        </AppText>
      )}
      <AppText variant="detail" color="muted">
        {status.detail}{' '}
        {status.label === 'Approved'
          ? 'A QR code lets any reader check the report.'
          : `Every page is marked ${status.label}.`}
      </AppText>
    </ContentCard>
  );
}
