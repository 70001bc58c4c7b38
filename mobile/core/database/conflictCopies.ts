import type { SurveyCommandKind, SurveyFields } from '@bargemark/domain';

import type { SqlReader, Transaction } from './database';
import { selectRecords } from './records';

/** A member's work on a survey that lost to the server's state. */
export interface ConflictCopy {
  id: string;
  surveyId: string;
  createdAt: string;
  /** The last command that was not applied; null if a server restore lost the survey. */
  commandKind: SurveyCommandKind | null;
  /** The comment of a send-back that was not applied. */
  comment: string | null;
  fields: SurveyFields;
}

export function listConflictCopies(reader: SqlReader): Promise<ConflictCopy[]> {
  return selectRecords(reader, 'SELECT record FROM conflict_copy ORDER BY rowid');
}

export async function findConflictCopy(
  reader: SqlReader,
  id: string,
): Promise<ConflictCopy | null> {
  const [copy] = await selectRecords<ConflictCopy>(
    reader,
    'SELECT record FROM conflict_copy WHERE id = ?',
    [id],
  );
  return copy ?? null;
}

export async function insertConflictCopy(
  transaction: Transaction,
  copy: ConflictCopy,
): Promise<void> {
  await transaction.runStatement('INSERT INTO conflict_copy VALUES (?, ?)', [
    copy.id,
    JSON.stringify(copy),
  ]);
}

export async function deleteConflictCopy(transaction: Transaction, id: string): Promise<void> {
  await transaction.runStatement('DELETE FROM conflict_copy WHERE id = ?', [id]);
}
