import type { Survey } from '@bargemark/domain';
import sql from 'sql-template-tag';

import { generateToken, hashToken } from '../auth/secrets';
import { queryOptionalRow, type Database } from '../database/pool';

export interface VerifiedSurvey {
  issuerName: string;
  survey: Survey;
}

export async function issueVerificationToken(
  database: Database,
  surveyId: string,
): Promise<string> {
  const token = generateToken();
  await database.query(sql`
    INSERT INTO verification_tokens (token_hash, survey_id)
    VALUES (${hashToken(token)}, ${surveyId})`);
  return token;
}

export function findVerifiedSurvey(
  database: Database,
  token: string,
): Promise<VerifiedSurvey | null> {
  return queryOptionalRow(
    database,
    sql`
      SELECT organizations.name AS "issuerName", document AS survey
      FROM verification_tokens
      JOIN surveys ON surveys.id = survey_id
      JOIN organizations ON organizations.id = org_id
      WHERE token_hash = ${hashToken(token)}`,
  );
}
