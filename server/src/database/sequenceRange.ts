import sql, { type Sql } from 'sql-template-tag';

/** The change sequence values above `after`, up to and including `through`. */
export interface SequenceRange {
  after: number;
  through: number;
}

export const FULL_RANGE: SequenceRange = { after: 0, through: Number.MAX_SAFE_INTEGER };

export function isChangedIn({ after, through }: SequenceRange): Sql {
  return sql`(change_sequence > ${after} AND change_sequence <= ${through})`;
}
