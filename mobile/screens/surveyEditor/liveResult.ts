import {
  calculateCargo,
  findSubmissionError,
  type SurveyReferences,
  type SurveyWarning,
} from '@bargemark/domain';

import { type ParsedSurvey, type TypedField } from '../../services/editor/surveyForm';
import { getTankLabel, parseTankValues, type TankValues } from '../../services/editor/tankForm';
import { dropMissingReferences } from '../../services/surveys/dropMissingReferences';
import { describeErrorBody } from '../../utils/describeError';
import { formatMainFigure } from '../../utils/formatSurvey';
import { joinList } from '../../utils/formatText';

import { FIELD_LABELS } from './fieldLabels';

export interface LiveResult {
  meanDraft: number | null;
  /** The cargo, or a light survey's displacement. */
  figureText: string | null;
  warnings: SurveyWarning[];
  /** Why the survey cannot be submitted. */
  blocker: { kind: 'incomplete' | 'invalidField' | 'calculation'; text: string } | null;
}

function listInvalidLabels(errors: ParsedSurvey['errors'], tanks: TankValues[]): string[] {
  return [
    ...Object.keys(errors).map((field) => FIELD_LABELS[field as TypedField]),
    ...tanks.flatMap((tank, index) =>
      parseTankValues(tank).hasErrors ? getTankLabel(tank, index) : [],
    ),
  ];
}

export function calculateLiveResult(
  { fields, errors }: ParsedSurvey,
  tanks: TankValues[],
  references: SurveyReferences,
): LiveResult {
  const result = calculateCargo(dropMissingReferences(fields, references), references);
  const invalidLabels = listInvalidLabels(errors, tanks);
  const error = findSubmissionError(result, references);
  // An invalid density counts as blank, so its figure would rest on an assumed one.
  const calculation = result.error || invalidLabels.length > 0 ? null : result.calculation;

  return {
    meanDraft: result.meanDraft,
    figureText: calculation && formatMainFigure(calculation),
    // Until the drafts are read, a warning would only name what has not been entered yet.
    warnings: result.meanDraft === null ? [] : result.warnings,
    blocker:
      invalidLabels.length > 0
        ? { kind: 'invalidField', text: `Correct first: ${joinList(invalidLabels)}.` }
        : error && {
            kind: error.code === 'incomplete_survey' ? 'incomplete' : 'calculation',
            text: describeErrorBody(error),
          },
  };
}
