import type { SurveyStatus } from '@bargemark/domain';

import type { SqlReader } from '../../core/database/database';
import type { SqlValue } from '../../core/device/storage';
import type { DateRange } from '../../utils/dateRange';

import { selectSurveys, type LocalSurvey } from './surveyQueries';

export interface SurveyFilter {
  searchText: string;
  statuses: readonly SurveyStatus[] | null;
  clientId: string | null;
  dateRange: DateRange | null;
}

const SEARCHED_TEXT_SQL = `concat_ws(' ', barge_name, replace(barge_name, ' ', ''), client_name, survey_number)`;

/** Returns a GLOB pattern for text that contains `word`. LIKE ignores case only in ASCII. */
function buildContainsPattern(word: string): string {
  const parts = Array.from(word, (character) => {
    const [lowercase, uppercase] = [character.toLowerCase(), character.toUpperCase()];
    if (lowercase !== uppercase) return `[${lowercase}${uppercase}]`;
    return '*?['.includes(character) ? `[${character}]` : character;
  });
  return `*${parts.join('')}*`;
}

function buildStatusCondition(statuses: readonly SurveyStatus[]): string {
  return `status IN (${statuses.map(() => '?').join()})`;
}

/** Returns the newest `limit` surveys that match `filter`. Every search word must occur. */
export function listSurveys(
  reader: SqlReader,
  filter: SurveyFilter,
  limit: number,
): Promise<LocalSurvey[]> {
  const conditions = ['TRUE'];
  const parameters: SqlValue[] = [];
  function addCondition(condition: string, ...values: SqlValue[]): void {
    conditions.push(condition);
    parameters.push(...values);
  }

  const { statuses, clientId, dateRange, searchText } = filter;
  if (statuses) addCondition(buildStatusCondition(statuses), ...statuses);
  if (clientId) addCondition('client_id = ?', clientId);
  if (dateRange) addCondition('survey_date BETWEEN ? AND ?', dateRange.from, dateRange.to);
  for (const word of searchText.match(/\S+/g) ?? []) {
    addCondition(`${SEARCHED_TEXT_SQL} GLOB ?`, buildContainsPattern(word));
  }
  return selectSurveys(reader, conditions.join(' AND '), parameters, limit);
}

export async function countSurveys(
  reader: SqlReader,
  statuses: readonly SurveyStatus[],
): Promise<number> {
  const [row] = await reader.selectRows<{ surveyCount: number }>(
    `SELECT count(*) AS surveyCount FROM survey WHERE ${buildStatusCondition(statuses)}`,
    [...statuses],
  );
  return row?.surveyCount ?? 0;
}
