import { formatNumber, type ActivityReportRow } from '@bargemark/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { ContentCard } from '../../../components/ui/ContentCard';
import { formatWholeTonnes, TONNES_SERIES } from '../tonnesSeries';

interface TotalCardsProps {
  totalRow: ActivityReportRow;
}

export function TotalCards({ totalRow }: TotalCardsProps): ReactElement {
  const cards = [
    { label: 'Surveys', value: formatNumber(totalRow.surveyCount, 0) },
    ...TONNES_SERIES.map(({ label, field }) => ({
      label,
      value: formatWholeTonnes(totalRow[field]),
    })),
  ];
  return (
    <View className="flex-row flex-wrap gap-2">
      {cards.map(({ label, value }) => (
        <View key={label} accessible accessibilityLabel={`${label}: ${value}`} className="grow">
          <ContentCard contentClassName="px-3 py-2.5">
            <AppText variant="section">{value}</AppText>
            <AppText variant="detail" color="muted">
              {label}
            </AppText>
          </ContentCard>
        </View>
      ))}
    </View>
  );
}
