import { DomainError, type RequiredField } from '../errors';
import type { Barge, DisplacementTable } from '../types/organization';
import { DRAFT_FIELDS, type Drafts, type Readings } from '../types/readings';
import type { Survey, SurveyFields, SurveyReferences } from '../types/survey';

import { requireEnclosingRows } from './displacement';
import { calculateMeanDraft, hasAllDrafts } from './drafts';
import { findLinkFault } from './lightSurvey';
import { hasAllTankWeights } from './tanks';

export interface CalculationInput {
  readings: Readings;
  table: DisplacementTable;
  lightSurvey: (Survey & Drafts) | null;
}

export function createIncompleteSurveyError(missingFields: RequiredField[]): DomainError {
  const names = missingFields.map((field) =>
    field === 'tanks' ? 'exactly one of tonnes and volumeM3 for each tank' : field,
  );
  return new DomainError('incomplete_survey', `survey requires ${names.join(', ')}`, {
    missingFields,
  });
}

function getMissingFields(fields: SurveyFields, barge: Barge | null): RequiredField[] {
  const missingFields: RequiredField[] = [];
  if (!barge) missingFields.push('bargeId');
  else if (!barge.displacementTable) missingFields.push('displacementTable');
  missingFields.push(...DRAFT_FIELDS.filter((field) => fields[field] === null));
  if (!hasAllTankWeights(fields.tanks)) missingFields.push('tanks');
  return missingFields;
}

/** Returns the largest valid draft: `bargeDepthM`, or `surveyDepthM` if that is smaller. */
export function getMaxDraft(bargeDepthM: number, surveyDepthM: number | null): number {
  return Math.min(bargeDepthM, surveyDepthM ?? bargeDepthM);
}

function assertDraftsWithinDepth(drafts: Drafts, depthM: number): void {
  const field = DRAFT_FIELDS.find((draftField) => drafts[draftField] > depthM);
  if (!field) return;
  throw new DomainError(
    'draft_exceeds_depth',
    `${field} ${drafts[field]} exceeds the depth ${depthM}`,
    {
      exceededDepth: { field, depthM },
    },
  );
}

function resolveLightSurvey(
  fields: SurveyFields,
  linkedSurvey: Survey | null,
): (Survey & Drafts) | null {
  if (fields.linkedSurveyId === null) return null;

  const linkFault = findLinkFault(linkedSurvey, fields.bargeId);
  if (linkFault) {
    throw new DomainError(
      'invalid_light_survey',
      `linkedSurveyId ${fields.linkedSurveyId} is not a usable light survey: ${linkFault}`,
      { linkFault },
    );
  }
  const isDeducted = fields.loadCondition === 'loaded';
  return isDeducted && linkedSurvey && hasAllDrafts(linkedSurvey) ? linkedSurvey : null;
}

/** Returns the complete input of a calculation, or throws the `DomainError` that prevents it. */
export function resolveCalculationInput(
  fields: SurveyFields,
  { barge, linkedSurvey }: SurveyReferences,
): CalculationInput {
  if (!barge?.displacementTable || !hasAllDrafts(fields) || !hasAllTankWeights(fields.tanks)) {
    throw createIncompleteSurveyError(getMissingFields(fields, barge));
  }
  assertDraftsWithinDepth(fields, getMaxDraft(barge.depth, fields.depthM));
  // An error in the survey's own readings takes precedence over one in its link.
  requireEnclosingRows(barge.displacementTable, calculateMeanDraft(fields), {
    isLinkedSurvey: false,
  });
  return {
    readings: fields,
    table: barge.displacementTable,
    lightSurvey: resolveLightSurvey(fields, linkedSurvey),
  };
}
