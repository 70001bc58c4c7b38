import { formatNumber, type DisplacementRow, type SlopeWarning } from '@bargemark/domain';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Polyline } from 'react-native-svg';
import simplify from 'simplify-js';

import { COLORS } from '../../constants/colors';
import { formatMetres } from '../../utils/formatSurvey';
import { formatTableRange } from '../../utils/formatTable';
import { AppText } from '../ui/AppText';
import { ContentCard } from '../ui/ContentCard';

const PLOT_HEIGHT = 136;
const MARKER_RADIUS = 8;
const PLOT_INSET = MARKER_RADIUS + 2;
const CURVE_TOLERANCE = 0.25;
// More markers than this would only hide the curve.
const MAX_MARKER_COUNT = 20;

interface CurveCardProps {
  /** At least two rows, in which both values rise. */
  rows: DisplacementRow[];
  warnings: SlopeWarning[];
}

/** Plots displacement over draft, and circles the rows that have a warning. */
export const CurveCard = memo(function CurveCard({
  rows,
  warnings,
}: CurveCardProps): ReactElement | null {
  const [width, setWidth] = useState(0);
  const [firstRow, lastRow] = [rows[0], rows.at(-1)];
  if (!firstRow || !lastRow) return null;

  const xScale = (width - 2 * PLOT_INSET) / (lastRow.draftM - firstRow.draftM);
  const yScale = (PLOT_HEIGHT - 2 * PLOT_INSET) / (lastRow.tonnes - firstRow.tonnes);
  const points = rows.map(({ draftM, tonnes }) => ({
    x: PLOT_INSET + (draftM - firstRow.draftM) * xScale,
    y: PLOT_INSET + (lastRow.tonnes - tonnes) * yScale,
  }));
  const minTonnesText = `${formatNumber(firstRow.tonnes, 0)} t`;
  const maxTonnesText = `${formatNumber(lastRow.tonnes, 0)} t`;

  return (
    <ContentCard>
      <AppText variant="strong">{formatTableRange(rows)}</AppText>
      <View
        accessible
        accessibilityRole="image"
        accessibilityLabel={`Displacement curve from ${minTonnesText} to ${maxTonnesText}`}
        className="flex-row gap-2"
      >
        <View className="items-end justify-between" style={{ height: PLOT_HEIGHT }}>
          <AppText variant="caption" color="muted">
            {maxTonnesText}
          </AppText>
          <AppText variant="caption" color="muted">
            {minTonnesText}
          </AppText>
        </View>
        <View
          className="flex-1 gap-1"
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <Svg width={width} height={PLOT_HEIGHT} fill="none">
            <Path d={`M1 0V${PLOT_HEIGHT - 1}H${width}`} stroke={COLORS.outline} />
            <Polyline
              points={simplify(points, CURVE_TOLERANCE)
                .map(({ x, y }) => `${x},${y}`)
                .join(' ')}
              stroke={COLORS.primary}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            {warnings.slice(0, MAX_MARKER_COUNT).map(({ rowIndex }) => (
              <Circle
                key={rowIndex}
                cx={points[rowIndex]?.x}
                cy={points[rowIndex]?.y}
                r={MARKER_RADIUS}
                stroke={COLORS.warning}
                strokeWidth={2}
              />
            ))}
          </Svg>
          <View className="flex-row justify-between">
            <AppText variant="caption" color="muted">
              {formatMetres(firstRow.draftM)}
            </AppText>
            <AppText variant="caption" color="muted">
              {formatMetres(lastRow.draftM)}
            </AppText>
          </View>
        </View>
      </View>
    </ContentCard>
  );
});
