import { MAX_LIST_DEGREES, type SurveyWarning } from '@bargemark/domain';

import { NO_LIGHT_SURVEY_NOTE, STATION_LABELS } from '../constants/labels';

import { formatListAngle } from './formatAttitude';
import { formatCentimetres, formatTonnesDifference } from './formatSurvey';
import { joinList } from './formatText';

function describeSurveyNumber(surveyNumber: string | null): string {
  return surveyNumber === null ? 'a survey that has no number yet' : `survey ${surveyNumber}`;
}

/** Returns `warning` in the user's words. */
export function describeWarning(warning: SurveyWarning): string {
  switch (warning.code) {
    case 'no_light_survey':
      return `${NO_LIGHT_SURVEY_NOTE}, so the figure includes the weight of the empty barge.`;
    case 'excessive_list':
      return `The list is ${formatListAngle(warning.listDegrees)}, more than ${MAX_LIST_DEGREES}°.`;
    case 'probable_misreading':
      return `${STATION_LABELS[warning.station]} drafts may be misread: their port to starboard difference does not match the other two stations.`;
    case 'excessive_deflection': {
      const deflection = warning.deflectionM > 0 ? 'Sag' : 'Hog';
      return `${deflection} of ${formatCentimetres(warning.deflectionM)} is above the ${formatCentimetres(warning.limitM)} expected for this length.`;
    }
    case 'declared_tonnes_differ':
      return `The cargo differs from the declared tonnes by ${formatTonnesDifference(warning)}.`;
    case 'tank_in_one_survey': {
      const tankNames = warning.tankNames.map((tankName) => tankName.trim() || 'an unnamed tank');
      return `Measured in only one of the two surveys: ${joinList(tankNames)}.`;
    }
    case 'water_density_in_one_survey':
      return 'Water density was measured in only one of the two surveys.';
    case 'light_survey_shared':
      return `The light survey is also linked to ${joinList([...new Set(warning.surveyNumbers.map(describeSurveyNumber))])}.`;
  }
}
