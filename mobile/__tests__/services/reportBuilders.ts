import { LIMITS, type Survey, type SurveyFields, type SurveyStatus } from '@bargemark/domain';
import {
  buildBarge,
  buildReferences,
  buildSurveyInStatus,
  buildTank,
} from '@bargemark/domain/__tests__/builders';

import {
  buildSurveyReport,
  type CalculatedSurvey,
} from '../../services/export/report/buildSurveyReport';

export const ISSUER = { name: 'Rhine Surveys', address: 'Hafenstraße 12\n47119 Duisburg' };

const BARGE = buildBarge({
  length: 76.5,
  displacementTable: {
    tableDensity: 1,
    rows: [
      { draftM: 0.6, tonnes: 432.1 },
      { draftM: 0.7, tonnes: 510.3 },
      { draftM: 3.2, tonnes: 2612.4 },
      { draftM: 3.3, tonnes: 2698.9 },
    ],
  },
});

/** Builds survey 2027-0039, whose displacement is 435.574 t. */
export function buildOrdinaryLightSurvey(overrides: Partial<SurveyFields> = {}): Survey {
  const fields: Partial<SurveyFields> = {
    ...{ fwdP: 0.56, fwdS: 0.58, midP: 0.6, midS: 0.61, aftP: 0.63, aftS: 0.65 },
    loadCondition: 'light',
    surveyDate: '2027-01-06',
    waterDensity: 0.999,
    tanks: [
      buildTank({ tankName: 'Fore peak', soundingM: 0.12, tonnes: 4.3 }),
      buildTank({ tankName: 'Aft peak', soundingM: 0.15, tonnes: 5.5 }),
    ],
    ...overrides,
  };
  const survey = buildSurveyInStatus('submitted', fields, buildReferences({ barge: BARGE }));
  return { ...survey, surveyNumber: '2027-0039' };
}

/** Builds survey 2027-0042 as the server returns it. Its cargo is 2,230.30 t. */
export function buildOrdinarySurvey(
  status: SurveyStatus = 'approved',
  overrides: Partial<SurveyFields> = {},
  linkedSurvey = buildOrdinaryLightSurvey(),
): Survey {
  const fields = {
    ...{ fwdP: 3.21, fwdS: 3.24, midP: 3.26, midS: 3.28, aftP: 3.3, aftS: 3.33 },
    linkedSurveyId: linkedSurvey.id,
    waterDensity: 0.999,
    lat: 51.45,
    lng: 6.74,
    cargoName: 'Wheat',
    declaredTonnes: 2235,
    remarks: 'Calm water. All six marks read from the quay and a boat.',
    tanks: [
      buildTank({ soundingM: 0.18, tonnes: null, volumeM3: 8, liquidDensity: 0.8 }),
      buildTank({ tankName: 'Aft peak', soundingM: 0.22, tonnes: 7.8 }),
    ],
    ...overrides,
  };
  return {
    ...buildSurveyInStatus(status, fields, buildReferences({ barge: BARGE, linkedSurvey })),
    surveyNumber: '2027-0042',
    placeName: 'Duisburg, Germany',
    verificationUrl:
      status === 'approved' ? `https://surveys.example/verify/${'k7'.repeat(22)}` : null,
  };
}

export function buildLongText(prefix: string, length: number = LIMITS.nameLength) {
  return prefix.padEnd(length, ' and more words');
}

/** Builds a survey with the most tanks and the longest names and remarks that the limits allow. */
export function buildMaximalSurvey(status: SurveyStatus): Survey {
  const tanks = Array.from({ length: LIMITS.tankCount }, (_, index) => {
    const name = `Wing tank ${index + 1}`;
    return buildTank({ tankName: index % 7 ? name : buildLongText(name), tonnes: index + 1.5 });
  });
  const fields = {
    tanks,
    cargoName: buildLongText('Wheat'),
    remarks: `${buildLongText('Swell', LIMITS.commentLength - 12)} Last words.`,
  };
  const survey = buildOrdinarySurvey(status, fields, buildOrdinaryLightSurvey({ tanks }));
  return {
    ...survey,
    clientName: buildLongText('Delta Grain'),
    bargeName: 'W'.repeat(LIMITS.nameLength),
    signatures: survey.signatures.map((item) => ({ ...item, memberName: buildLongText('Sam') })),
  };
}

export function buildReport(survey = buildOrdinarySurvey(), issuer = ISSUER) {
  return buildSurveyReport(survey as CalculatedSurvey, issuer);
}

/** Builds the report of a rejected survey that has `text` in every field that a user types. */
export function buildReportWithText(text: string) {
  const fields = { cargoName: text, remarks: text, tanks: [buildTank({ tankName: text })] };
  const survey = buildOrdinarySurvey('rejected', fields);
  return buildReport(
    {
      ...survey,
      clientName: text,
      bargeName: text,
      signatures: survey.signatures.map((signature) => ({ ...signature, memberName: text })),
      events: survey.events.map((event) => ({ ...event, actorName: text, comment: text })),
    },
    { name: text, address: text },
  );
}
