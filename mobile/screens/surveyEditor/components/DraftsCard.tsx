import {
  calculateHullAttitude,
  calculateStationMean,
  formatExactNumber,
  getMaxDraft,
  hasAllDrafts,
  resolveDimensions,
  STATION_FIELDS,
  STATIONS,
  type Barge,
  type DraftField,
  type HullAttitude,
  type Station,
} from '@bargemark/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { ContentCard } from '../../../components/ui/ContentCard';
import { BLANK_VALUE, STATION_LABELS } from '../../../constants/labels';
import { formatDeflection, formatListAngle, formatTrim } from '../../../utils/formatAttitude';
import { formatMetres } from '../../../utils/formatSurvey';
import type { SurveyForm } from '../hooks/useSurveyForm';

import { DraftInput } from './DraftInput';

const SIDE_LABELS = { port: 'Port', starboard: 'Starboard' };

// Each row draws its own part of the outline, so the outline grows with an error or a large font.
const HULL_CLASSES: Record<Station, string> = {
  forward: 'mt-1 rounded-t-[42px] border-t-2 pt-[22px]',
  midship: '',
  aft: 'rounded-b border-b-2',
};

interface HullSectionProps {
  station: Station;
  portM: number | null;
  starboardM: number | null;
}

interface AttitudeRowProps {
  attitude: HullAttitude | null;
}

interface DraftsCardProps {
  form: SurveyForm;
  barge: Barge | null;
}

const HullSection = memo(function HullSection({
  station,
  portM,
  starboardM,
}: HullSectionProps): ReactElement {
  const meanText =
    portM === null || starboardM === null
      ? BLANK_VALUE
      : formatExactNumber(calculateStationMean(portM, starboardM).toNumber(), 3);
  return (
    <View
      accessible
      accessibilityLabel={`${STATION_LABELS[station]} mean: ${meanText}`}
      className={`w-[84px] border-x-2 border-primary bg-primaryTint ${HULL_CLASSES[station]}`}
    >
      <View className="min-h-14 items-center justify-center">
        <View className="absolute -left-1.5 h-1 w-2.5 bg-primary" />
        <View className="absolute -right-1.5 h-1 w-2.5 bg-primary" />
        <AppText variant="detail" color="muted" maxFontSizeMultiplier={1.2}>
          {STATION_LABELS[station]}
        </AppText>
        <AppText
          variant="strong"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
        >
          {meanText}
        </AppText>
      </View>
    </View>
  );
});

function AttitudeRow({ attitude }: AttitudeRowProps): ReactElement {
  const texts = {
    Trim: attitude && formatTrim(attitude.trimM),
    List: attitude && formatListAngle(attitude.listDegrees),
    'Hog or sag': attitude && formatDeflection(attitude.deflectionM),
  };
  return (
    <View className="mt-3 flex-row flex-wrap gap-2 border-t border-mutedTint pt-2">
      {Object.entries(texts).map(([label, text]) => (
        <View key={label} accessible className="grow items-center">
          <AppText variant="detail" color="muted">
            {label}
          </AppText>
          <AppText>{text ?? BLANK_VALUE}</AppText>
        </View>
      ))}
    </View>
  );
}

/** The six drafts around the barge's outline, in the order that Next follows. */
export function DraftsCard({
  form: { values, fields, errors, changeField },
  barge,
}: DraftsCardProps): ReactElement {
  const maxDraft = barge ? getMaxDraft(barge.depth, fields.depthM) : Infinity;
  const { breadthM } = resolveDimensions(fields, barge);

  function findError(field: DraftField): string | undefined {
    const exceedsDepth = (fields[field] ?? 0) > maxDraft;
    return exceedsDepth ? `Above the depth of ${formatMetres(maxDraft)}` : errors[field];
  }

  function renderSide(station: Station, side: keyof typeof SIDE_LABELS): ReactElement {
    const field = STATION_FIELDS[station][side];
    return (
      <View className={`flex-1 ${station === 'aft' ? 'pb-1.5' : 'pb-3'}`}>
        {station === 'forward' && (
          <AppText
            aria-hidden
            variant="detail"
            color="muted"
            className={`h-7 ${side === 'port' ? '' : 'text-right'}`}
            maxFontSizeMultiplier={1.3}
          >
            {SIDE_LABELS[side]}
          </AppText>
        )}
        <DraftInput
          field={field}
          text={values[field]}
          error={findError(field)}
          changeField={changeField}
        />
      </View>
    );
  }

  return (
    <ContentCard contentClassName="px-4 py-3">
      {STATIONS.map((station) => (
        <View key={station} className="flex-row gap-2.5">
          {renderSide(station, 'port')}
          <HullSection
            station={station}
            portM={fields[STATION_FIELDS[station].port]}
            starboardM={fields[STATION_FIELDS[station].starboard]}
          />
          {renderSide(station, 'starboard')}
        </View>
      ))}
      <AttitudeRow
        attitude={hasAllDrafts(fields) ? calculateHullAttitude(fields, breadthM) : null}
      />
    </ContentCard>
  );
}
