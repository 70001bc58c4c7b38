import {
  notificationChangesSchema,
  parseInput,
  parseSurveyCommand,
  type Actor,
  type OutboxResponse,
  type SyncPage,
} from '@bargemark/domain';
import { parsePathId } from '@bargemark/server/src/http/parsePathId';
import {
  formatCursor,
  parseCursor,
  resolvePageStart,
  type Cursor,
} from '@bargemark/server/src/sync/cursor';
import { Router } from 'express';

import { executeCommand } from './executeCommand';
import type { MemoryDependencies, Store } from './store';

const DELETABLE_ENTITIES = ['survey', 'client', 'barge'] as const;

/** Returns every change after `cursor` in one page. */
function readPage(store: Store, actor: Actor, cursor: Cursor | null): SyncPage {
  const latest = {
    syncEpoch: store.syncEpoch,
    memberId: actor.id,
    accessVersion: store.accessVersionsByMemberId.get(actor.id) ?? 0,
    sequence: store.changeCounter.sequence,
  };
  const { after, ...resetFlags } = resolvePageStart(cursor, latest);
  return {
    cursor: formatCursor(latest),
    hasMore: false,
    ...resetFlags,
    organization: store.organizations.listVisibleRows(actor, { after })[0] ?? null,
    members: store.members.listVisibleRows(actor, { after }),
    clients: store.clients.listVisibleRows(actor, { after }),
    barges: store.barges.listVisibleRows(actor, { after }),
    surveys: store.surveys.listVisibleRows(actor, { after }),
    notifications: store.notifications.listVisibleRows(actor, { after }),
    deletions: DELETABLE_ENTITIES.flatMap((entity) =>
      store[`${entity}s`]
        .listVisibleRows(actor, { after, isDeleted: true })
        .map(({ id }) => ({ entity, id })),
    ),
  };
}

export function createSyncRoutes(dependencies: MemoryDependencies): Router {
  const { store } = dependencies;
  const router = Router();

  router.post('/outbox', async (request, response) => {
    const command = parseSurveyCommand(request.body);
    const survey = await executeCommand(dependencies, response.locals.member, command);
    response.json({ itemId: command.id, survey } satisfies OutboxResponse);
  });

  router.get('/sync', (request, response) => {
    response.json(readPage(store, response.locals.member, parseCursor(request.query.since)));
  });

  router.put('/notifications/:id', (request, response) => {
    const { member } = response.locals;
    const { read } = parseInput(notificationChangesSchema, request.body);
    const notification = store.notifications.requireVisibleRow(member, parsePathId(request));
    response.json(store.notifications.saveRow({ ...notification, read }));
  });

  return router;
}
