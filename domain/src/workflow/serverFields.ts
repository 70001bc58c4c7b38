import type { Survey } from '../types/survey';

const SURVEY_NUMBER_DIGIT_COUNT = 4;

interface ServerFieldSources {
  findPlaceName(lat: number, lng: number): string | null;
  /** Returns the organization's next number in `year`, starting at 1. */
  incrementSurveyCounter(year: number): Promise<number> | number;
  issueVerificationUrl(): Promise<string> | string;
}

/** Returns the next number in the year of `surveyDate`, such as `2027-0042`. */
async function allocateSurveyNumber(
  surveyDate: string,
  sources: ServerFieldSources,
): Promise<string> {
  const year = new Date(surveyDate).getUTCFullYear();
  const number = await sources.incrementSurveyCounter(year);
  return `${year}-${String(number).padStart(SURVEY_NUMBER_DIGIT_COUNT, '0')}`;
}

/** Returns the `survey` that a command produced, with the fields that only a server assigns. */
export async function assignServerFields(
  survey: Survey,
  sources: ServerFieldSources,
): Promise<Survey> {
  let { placeName, surveyNumber, verificationUrl } = survey;
  if (survey.lat !== null && survey.lng !== null) {
    placeName ??= sources.findPlaceName(survey.lat, survey.lng);
  }
  if (survey.status === 'submitted') {
    surveyNumber ??= await allocateSurveyNumber(survey.surveyDate, sources);
  }
  if (survey.status === 'approved') verificationUrl = await sources.issueVerificationUrl();
  return { ...survey, placeName, surveyNumber, verificationUrl };
}
