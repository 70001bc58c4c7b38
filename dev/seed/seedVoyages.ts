import {
  calculateCargo,
  createEmptySurveyFields,
  type Barge,
  type Client,
  type Survey,
  type SurveyFields,
  type SurveyStatus,
} from '@bargemark/domain';
import { format, subDays } from 'date-fns';

import { roundNumber, type Trade } from './fleet';
import { createRandom, type Random } from './random';
import { estimateMeanDraft, generateDrafts, generateTanks } from './readings';
import { seedSurvey, type SurveyTeam } from './seedSurvey';

const VOYAGE_COUNT = 4;
const VOYAGE_INTERVAL_DAYS = 26;
const PASSAGE_DAYS = 3;

/** The status of each barge's latest discharge survey, by the barge's index in the fleet. */
const LATEST_STATUSES: SurveyStatus[] = [
  'submitted',
  'forwarded',
  'draft',
  'returned',
  'rejected',
  'submitted',
];

export const REMARKS = [
  'Calm water, all six marks clearly legible. Holds inspected with the skipper.',
  'Slight wash from passing traffic; each draft is the mean of three readings.',
  'Outboard marks read from the terminal’s launch. Bilges dry.',
  'Light rain during the survey. Water sample taken amidships at half draft.',
];

export interface Charter {
  trade: Trade;
  client: Client;
  barge: Barge;
  /** The barge's index in the whole fleet, which staggers dates and statuses. */
  bargeIndex: number;
  loadingTeam: SurveyTeam;
  dischargeTeam: SurveyTeam;
}

interface PortCall extends Pick<SurveyFields, 'type' | 'cargoName'> {
  daysAgo: number;
  status: SurveyStatus;
  loadedDraft: number;
  /** The figure of the loading survey; null at loading. */
  shippedTonnes: number | null;
}

function generateHeader(charter: Charter, call: PortCall, random: Random): SurveyFields {
  const { barge, client, trade } = charter;
  const port = call.type === 'loading' ? trade.loadingPort : trade.dischargePort;
  return {
    ...createEmptySurveyFields(format(subDays(new Date(), call.daysAgo), 'yyyy-MM-dd')),
    type: call.type,
    clientId: client.id,
    bargeId: barge.id,
    lengthM: barge.length,
    breadthM: barge.breadth,
    depthM: barge.depth,
    waterDensity: roundNumber(random(0.998, 1.001), 4),
    lat: roundNumber(port.lat + random(-0.001, 0.001), 5),
    lng: roundNumber(port.lng + random(-0.001, 0.001), 5),
  };
}

/** Seeds the light and the loaded survey of one port call, and returns the loaded one. */
async function seedPortCall(charter: Charter, call: PortCall, random: Random): Promise<Survey> {
  const { barge, client } = charter;
  const team = call.type === 'loading' ? charter.loadingTeam : charter.dischargeTeam;
  const header = generateHeader(charter, call, random);

  const lightFields: SurveyFields = {
    ...header,
    ...generateDrafts(random(0.5, 0.53), random),
    loadCondition: 'light',
    tanks: generateTanks(random),
  };
  const isInReview = call.status === 'submitted' || call.status === 'forwarded';
  const linkedSurvey = await seedSurvey(
    team,
    lightFields,
    isInReview ? call.status : 'approved',
    random,
  );

  const references = { barge, client, linkedSurvey, siblingSurveyNumbers: [] };
  const fields: SurveyFields = {
    ...header,
    ...generateDrafts(call.loadedDraft, random),
    linkedSurveyId: linkedSurvey.id,
    tanks: generateTanks(random),
    cargoName: call.cargoName,
    remarks: REMARKS[Math.floor(random(0, REMARKS.length))] ?? null,
  };
  const declaredTonnes =
    call.shippedTonnes ?? Math.round(calculateCargo(fields, references).cargoTonnes ?? 0);
  // The rejected survey is short by more than the 0.5% that Compare highlights.
  const shortage = call.status === 'rejected' ? 0.012 : random(-0.0005, 0.002);
  const meanDraft = estimateMeanDraft(fields, references, declaredTonnes * (1 - shortage));
  const drafts = generateDrafts(meanDraft, random);
  return seedSurvey(team, { ...fields, ...drafts, declaredTonnes }, call.status, random);
}

/** Seeds three months of voyages, oldest first, so that survey numbers follow the dates. */
export async function seedVoyages(charters: Charter[]): Promise<void> {
  const random = createRandom('voyages');

  for (let voyagesAgo = VOYAGE_COUNT - 1; voyagesAgo >= 0; voyagesAgo -= 1) {
    for (const charter of charters.toReversed()) {
      const { barge, bargeIndex, trade } = charter;
      const daysAgo = 1 + voyagesAgo * VOYAGE_INTERVAL_DAYS + bargeIndex * PASSAGE_DAYS;
      const loading: PortCall = {
        type: 'loading',
        cargoName: trade.cargoNames[voyagesAgo % 2 === 0 ? 0 : 1],
        daysAgo: daysAgo + PASSAGE_DAYS,
        status: 'approved',
        loadedDraft: barge.depth * random(0.72, 0.86),
        shippedTonnes: null,
      };
      const { cargoTonnes } = await seedPortCall(charter, loading, random);

      const latestStatus = voyagesAgo === 0 ? LATEST_STATUSES[bargeIndex] : undefined;
      const discharge: PortCall = {
        ...loading,
        type: 'discharge',
        daysAgo,
        status: latestStatus ?? 'approved',
        shippedTonnes: cargoTonnes,
      };
      await seedPortCall(charter, discharge, random);
    }
  }
}
