import type { SyncPage } from '@bargemark/domain';

import { fetchSyncPage } from '../../api/sync';
import { getPullState } from '../../core/database/pullState';
import type { SyncContext } from '../memberContext';

import { storePage } from './storePage';

/** Stores `page` while the next one downloads. Resolves to the next page, or null after the last. */
async function storeAndFetchNext(context: SyncContext, page: SyncPage): Promise<SyncPage | null> {
  const [nextPage] = await Promise.all([
    page.hasMore ? fetchSyncPage(context.http, page.cursor) : null,
    context.database.write((transaction) => storePage(transaction, context, page)),
  ]);
  return nextPage;
}

/** Pulls every change since the stored cursor. `onProgress` is called while pages remain. */
export async function pullChanges(
  context: SyncContext,
  onProgress: (surveyCount: number) => void,
): Promise<void> {
  const { cursor } = await context.database.read(getPullState);
  let page: SyncPage | null = await fetchSyncPage(context.http, cursor);
  let surveyCount = 0;
  while (page) {
    surveyCount += page.surveys.length;
    if (page.hasMore) onProgress(surveyCount);
    page = await storeAndFetchNext(context, page);
  }
}
