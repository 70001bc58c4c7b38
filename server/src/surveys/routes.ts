import { parseSurveyCommand, type OutboxResponse } from '@bargemark/domain';
import { Router } from 'express';

import type { Dependencies } from '../dependencies';

import { executeCommand } from './executeCommand';

export function createSurveyRoutes(dependencies: Dependencies): Router {
  return Router().post('/outbox', async (request, response) => {
    const command = parseSurveyCommand(request.body);
    const survey = await executeCommand(dependencies, response.locals.member, command);
    response.json({ itemId: command.id, survey } satisfies OutboxResponse);
  });
}
