import type {
  Actor,
  ReferenceField,
  Survey,
  SurveyCommand,
  SurveyFields,
  SurveyReferences,
} from '@bargemark/domain';
import sql, { type Sql } from 'sql-template-tag';

import { selectBarge } from '../barges/queries';
import { selectClient } from '../clients/queries';
import {
  matchesRow,
  prepareStatement,
  queryOptionalRow,
  queryRow,
  type Database,
} from '../database/pool';
import type { Change } from '../database/transactions';
import { NotFoundError } from '../errors';

import { isSurveyVisible } from './visibility';

interface CommandTarget {
  /** True if the member's item was applied before; `survey` is then the one that it changed. */
  isRepeated: boolean;
  /** Null if the survey is deleted. */
  survey: Survey | null;
}

/** Returns null if the survey never existed. Checks neither organization nor visibility. */
export function findCommandTarget(
  database: Database,
  actor: Actor,
  command: SurveyCommand,
): Promise<CommandTarget | null> {
  return queryOptionalRow(
    database,
    prepareStatement(sql`
      WITH item AS (
        SELECT survey_id FROM outbox_items WHERE member_id = ${actor.id} AND id = ${command.id}
      )
      SELECT EXISTS (SELECT FROM item) AS "isRepeated", document AS survey
      FROM surveys WHERE id = coalesce((SELECT survey_id FROM item), ${command.surveyId})`),
  );
}

/** Returns the organization's survey without checking who may see it. */
export async function findSurvey(change: Change, id: string): Promise<Survey | null> {
  const row = await queryOptionalRow<{ document: Survey | null }>(
    change.transaction,
    sql`SELECT document FROM surveys WHERE id = ${id} AND org_id = ${change.orgId}`,
  );
  return row?.document ?? null;
}

/** Returns the records that the survey `surveyId` refers to, as far as `actor` can see them. */
export function getVisibleReferences(
  database: Database,
  actor: Actor,
  surveyId: string,
  { clientId, bargeId, linkedSurveyId }: Pick<SurveyFields, ReferenceField>,
): Promise<SurveyReferences> {
  return queryRow(
    database,
    prepareStatement(sql`
      SELECT
        (SELECT to_json(client) FROM (${selectClient(actor.orgId, clientId)}) client) AS client,
        (SELECT to_json(barge) FROM (${selectBarge(actor, bargeId)}) barge) AS barge,
        (
          SELECT document FROM surveys WHERE id = ${linkedSurveyId} AND ${isSurveyVisible(actor)}
        ) AS "linkedSurvey",
        ARRAY(
          SELECT survey_number FROM surveys
          WHERE linked_survey_id = ${linkedSurveyId} AND id <> ${surveyId}
            AND load_condition = 'loaded' AND status <> 'rejected' AND ${isSurveyVisible(actor)}
          ORDER BY survey_number
        ) AS "siblingSurveyNumbers"`),
  );
}

export async function incrementSurveyCounter(change: Change, year: number): Promise<number> {
  const { number } = await queryRow<{ number: number }>(
    change.transaction,
    sql`
      INSERT INTO survey_counters (org_id, year, last_number) VALUES (${change.orgId}, ${year}, 1)
      ON CONFLICT (org_id, year) DO UPDATE SET last_number = survey_counters.last_number + 1
      RETURNING last_number AS number`,
  );
  return number;
}

function buildUpsert(change: Change, survey: Survey): Sql {
  const wasForwarded = survey.events.some((event) => event.to === 'forwarded');
  return sql`
    INSERT INTO surveys (
      id, org_id, surveyor_id, client_id, barge_id, linked_survey_id, type, load_condition, status,
      was_forwarded, survey_date, survey_number, cargo_tonnes, document, change_sequence
    ) VALUES (
      ${survey.id}, ${change.orgId}, ${survey.surveyorId}, ${survey.clientId}, ${survey.bargeId},
      ${survey.linkedSurveyId}, ${survey.type}, ${survey.loadCondition}, ${survey.status},
      ${wasForwarded}, ${survey.surveyDate}, ${survey.surveyNumber}, ${survey.cargoTonnes},
      ${JSON.stringify(survey)}, ${change.sequence}
    )
    ON CONFLICT (id) DO UPDATE SET
      client_id = excluded.client_id, barge_id = excluded.barge_id,
      linked_survey_id = excluded.linked_survey_id, type = excluded.type,
      load_condition = excluded.load_condition, status = excluded.status,
      was_forwarded = excluded.was_forwarded, survey_date = excluded.survey_date,
      survey_number = excluded.survey_number, cargo_tonnes = excluded.cargo_tonnes,
      document = excluded.document, change_sequence = excluded.change_sequence
    WHERE surveys.org_id = excluded.org_id`;
}

function buildDeletion(change: Change, id: string): Sql {
  return sql`
    UPDATE surveys SET
      document = NULL, client_id = NULL, barge_id = NULL, linked_survey_id = NULL,
      cargo_tonnes = NULL, change_sequence = ${change.sequence}
    WHERE id = ${id}`;
}

/** Stores the `survey` that `command` produced, or its tombstone, with the idempotency key. */
export async function storeCommandResult(
  change: Change,
  actor: Actor,
  command: SurveyCommand,
  survey: Survey | null,
): Promise<void> {
  const write = survey ? buildUpsert(change, survey) : buildDeletion(change, command.surveyId);
  const isStored = await matchesRow(
    change.transaction,
    prepareStatement(sql`
      WITH written AS (${write} RETURNING id)
      INSERT INTO outbox_items (member_id, id, survey_id)
      SELECT ${actor.id}, ${command.id}, id FROM written`),
  );
  // The row lock does not keep another organization from inserting the same id first.
  if (!isStored) throw new NotFoundError('survey', command.surveyId);
}

/** Stores a change that no command made, and that therefore keeps the version. */
export async function updateSurvey(change: Change, survey: Survey): Promise<void> {
  await change.transaction.query(buildUpsert(change, survey));
}
