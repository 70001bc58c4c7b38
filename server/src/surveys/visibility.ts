import type { Actor } from '@bargemark/domain';
import sql, { type Sql } from 'sql-template-tag';

function isVisibleToRole(actor: Actor): Sql {
  switch (actor.role) {
    case 'admin':
      return sql`true`;
    case 'surveyor':
      return sql`surveys.surveyor_id = ${actor.id} OR surveys.status <> 'draft'`;
    case 'broker':
      return sql`surveys.status <> 'draft'`;
    case 'client':
      return sql`surveys.client_id = ${actor.clientId} AND surveys.was_forwarded`;
  }
}

/**
 * The SQL form of `canViewSurvey`; a test compares the two. A tombstone keeps the status `draft`,
 * so it is visible to exactly the members who could see the deleted draft.
 */
export function isSurveyVisible(actor: Actor): Sql {
  return sql`(surveys.org_id = ${actor.orgId} AND (${isVisibleToRole(actor)}))`;
}
