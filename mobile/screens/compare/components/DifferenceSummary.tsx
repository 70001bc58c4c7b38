import {
  DIFFERENCE_TOLERANCE_PERCENT,
  formatDifferencePercent,
  formatSignedNumber,
  type TonnesDifference,
} from '@bargemark/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';

interface DifferenceSummaryProps {
  difference: TonnesDifference;
}

export function DifferenceSummary({
  difference: { differenceTonnes, percent, exceedsTolerance },
}: DifferenceSummaryProps): ReactElement {
  const tone = exceedsTolerance ? 'danger' : 'success';
  const figureColor = exceedsTolerance ? 'danger' : 'text';
  return (
    <View
      accessible
      accessibilityRole={exceedsTolerance ? 'alert' : 'summary'}
      className={`rounded-xl px-4 py-3 ${exceedsTolerance ? 'bg-dangerTint' : 'bg-surface'}`}
    >
      <View className="flex-row items-center gap-2">
        <Icon name={exceedsTolerance ? 'alert' : 'check-circle'} color={tone} size={20} />
        <AppText variant="strong" color={tone} className="flex-1">
          Difference {exceedsTolerance ? 'above' : 'within'} {DIFFERENCE_TOLERANCE_PERCENT}%
        </AppText>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <AppText variant="figure" color={figureColor} maxFontSizeMultiplier={1.4}>
          {formatSignedNumber(differenceTonnes, 2)} t
        </AppText>
        {percent !== null && (
          <AppText variant="figure" color={figureColor} maxFontSizeMultiplier={1.4}>
            {formatDifferencePercent(percent, 1)}
          </AppText>
        )}
      </View>
    </View>
  );
}
