import type { ActivityReportRow } from '@bargemark/domain';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '../../../components/ui/AppText';
import { ContentCard } from '../../../components/ui/ContentCard';
import { Icon } from '../../../components/ui/Icon';
import { COLORS, type ColorName } from '../../../constants/colors';
import type { ActivityResult } from '../../../services/reports/activityResults';
import { selectChartRows } from '../../../services/reports/activitySummary';
import { formatWholeTonnes, TONNES_SERIES } from '../tonnesSeries';

const BAR_HEIGHT = 14;
const BAR_RADIUS = 3;
// The share of the width that stays free for the figure after the longest bar.
const FIGURE_WIDTH_PERCENT = 28;
const MIN_PLOT_WIDTH_PERCENT = 30;

interface BarProps {
  tonnes: number;
  maxTonnes: number;
  color: ColorName;
}

interface BarChartProps {
  result: ActivityResult;
}

function Bar({ tonnes, maxTonnes, color }: BarProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  // react-native-svg resolves a percentage once, and keeps that shape when its view is resized.
  const [width, setWidth] = useState(0);
  const plotPercent = Math.max(100 - FIGURE_WIDTH_PERCENT * fontScale, MIN_PLOT_WIDTH_PERCENT);
  const widthPercent = maxTonnes > 0 ? (plotPercent * tonnes) / maxTonnes : 0;
  return (
    <View className="flex-row items-center gap-1.5">
      <View
        className="min-w-0.5"
        style={{ width: `${widthPercent}%` }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Svg width={width} height={BAR_HEIGHT}>
          <Rect width={width} height={BAR_HEIGHT} rx={BAR_RADIUS} fill={COLORS[color]} />
        </Svg>
      </View>
      <AppText variant="detail" color="muted" className="flex-1">
        {formatWholeTonnes(tonnes)}
      </AppText>
    </View>
  );
}

function describeRow(row: ActivityReportRow): string {
  const figures = TONNES_SERIES.map(
    ({ label, field }) => `${label} ${formatWholeTonnes(row[field])}`,
  );
  return `${row.groupLabel}: ${figures.join(', ')}`;
}

/** Its labels are native text, which wraps and follows the system font size. */
export function BarChart({ result }: BarChartProps): ReactElement {
  const rows = selectChartRows(result);
  const maxTonnes = Math.max(
    ...rows.flatMap((row) => TONNES_SERIES.map(({ field }) => row[field])),
  );
  return (
    <ContentCard>
      {rows.map((row) => (
        <View key={row.groupKey ?? ''} accessible accessibilityLabel={describeRow(row)}>
          <AppText numberOfLines={2}>{row.groupLabel}</AppText>
          {TONNES_SERIES.map(({ field, color }) => (
            <Bar key={field} tonnes={row[field]} maxTonnes={maxTonnes} color={color} />
          ))}
        </View>
      ))}
      <View aria-hidden className="flex-row flex-wrap gap-x-4">
        {TONNES_SERIES.map(({ label, color }) => (
          <View key={label} className="flex-row items-center gap-1">
            <Icon name="square-rounded" color={color} size={16} />
            <AppText variant="detail" color="muted">
              {label}
            </AppText>
          </View>
        ))}
      </View>
      {rows.length < result.rows.length && (
        <AppText variant="detail" color="muted">
          The chart shows the {rows.length} {result.groupBy === 'month' ? 'latest' : 'largest'}. The
          table lists all {result.rows.length}.
        </AppText>
      )}
    </ContentCard>
  );
}
