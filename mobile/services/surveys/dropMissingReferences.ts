import type { SurveyFields, SurveyReferences } from '@bargemark/domain';

/** Returns `fields` without the ids of deleted records, which the server would refuse. */
export function dropMissingReferences(
  fields: SurveyFields,
  { client, barge, linkedSurvey }: SurveyReferences,
): SurveyFields {
  return {
    ...fields,
    clientId: client?.id ?? null,
    bargeId: barge?.id ?? null,
    linkedSurveyId: linkedSurvey?.id ?? null,
  };
}
