import { formatNumber } from '@bargemark/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { BLANK_VALUE } from '../../../constants/labels';
import { MAX_FIXED_FONT_SCALE } from '../../../constants/theme';
import { formatCount } from '../../../utils/formatText';
import type { LiveResult } from '../liveResult';

interface ResultLineProps {
  result: LiveResult;
  isLight: boolean;
}

export function ResultLine({
  result: { meanDraft, figureText, warnings, blocker },
  isLight,
}: ResultLineProps): ReactElement {
  const figureLabel = isLight ? 'Displacement' : 'Cargo';
  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View>
          <AppText variant="detail" color="muted" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
            {isLight ? 'Light barge, mean' : 'Mean'} draft{' '}
            {meanDraft === null ? BLANK_VALUE : `${formatNumber(meanDraft, 3)} m`}
          </AppText>
          {!blocker && warnings.length > 0 && (
            <AppText variant="label" color="warning" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
              {formatCount(warnings.length, 'warning')}
            </AppText>
          )}
        </View>
        <AppText
          variant="title"
          accessibilityLabel={`${figureLabel}: ${figureText ?? 'no result'}`}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        >
          {figureText ?? `${BLANK_VALUE} t`}
        </AppText>
      </View>
      {blocker && (
        <AppText
          variant="detail"
          color={blocker.kind === 'incomplete' ? 'text' : 'danger'}
          numberOfLines={4}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        >
          {blocker.text}
        </AppText>
      )}
    </View>
  );
}
