import type { SqlReader, Transaction } from './database';

export interface PullState {
  /** Null before the first page. */
  cursor: string | null;
  /** When a pull last reached the server's newest change; null during a full pull. */
  completedAt: string | null;
}

export const INITIAL_PULL_STATE: PullState = { cursor: null, completedAt: null };

export async function getPullState(reader: SqlReader): Promise<PullState> {
  const [state] = await reader.selectRows<PullState>(
    'SELECT cursor, completed_at AS completedAt FROM pull_state',
  );
  return state ?? INITIAL_PULL_STATE;
}

export async function setPullState(transaction: Transaction, state: PullState): Promise<void> {
  await transaction.runStatement('UPDATE pull_state SET cursor = ?, completed_at = ?', [
    state.cursor,
    state.completedAt,
  ]);
}
