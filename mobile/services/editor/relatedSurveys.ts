import {
  createEmptySurveyFields,
  USABLE_LIGHT_STATUSES,
  type Survey,
  type SurveyFields,
} from '@bargemark/domain';

import type { SqlReader } from '../../core/database/database';
import type { Device } from '../../core/device/device';
import { toCalendarDate } from '../../utils/formatDate';
import type { MemberContext } from '../memberContext';
import { queueSurveyCommand } from '../surveys/queueSurveyCommand';
import { recoverFieldsAsNewDraft } from '../surveys/recoverFields';
import { selectSurveys } from '../surveys/surveyQueries';
import { assertDisplayedRevision } from '../surveys/surveyRevision';
import { writeAndSync } from '../sync/queueChange';

import { createEmptyTank } from './tankForm';

/** Returns the light surveys of `bargeId` that can be deducted, newest first. */
export function listUsableLightSurveys(
  reader: SqlReader,
  bargeId: string,
  limit?: number,
): Promise<Survey[]> {
  return selectSurveys(
    reader,
    `barge_id = ? AND load_condition = 'light' AND status IN (SELECT value FROM json_each(?))`,
    [bargeId, JSON.stringify(USABLE_LIGHT_STATUSES)],
    limit,
  );
}

/** Returns a survey of today with the header and the tank names of `source`, and no readings. */
function copyHeader({ clock, cryptography }: Device, source: Survey): SurveyFields {
  const { clientId, bargeId, lengthM, breadthM, depthM } = source;
  return {
    ...createEmptySurveyFields(toCalendarDate(clock.getCurrentTime())),
    clientId,
    bargeId,
    lengthM,
    breadthM,
    depthM,
    tanks: source.tanks.map(({ tankName }) => createEmptyTank(cryptography.createId(), tankName)),
  };
}

/** Returns the first fields of the loading that follows `lightSurvey`. */
export function buildLoadedSurveyFields(device: Device, lightSurvey: Survey): SurveyFields {
  return { ...copyHeader(device, lightSurvey), linkedSurveyId: lightSurvey.id };
}

/** Creates a light draft, links the waiting `loadedSurvey` to it, and resolves to its id. */
export function startLightSurvey(context: MemberContext, loadedSurvey: Survey): Promise<string> {
  return writeAndSync(context, async (transaction) => {
    await assertDisplayedRevision(transaction, loadedSurvey);
    const linkedSurveyId = await recoverFieldsAsNewDraft(transaction, context, {
      ...copyHeader(context.device, loadedSurvey),
      type: loadedSurvey.type,
      loadCondition: 'light',
    });
    await queueSurveyCommand(transaction, context, loadedSurvey.id, {
      kind: 'survey.save',
      payload: { ...loadedSurvey, linkedSurveyId },
    });
    return linkedSurveyId;
  });
}

/** Copies the fields of `survey`, with the photos on this phone, and resolves to the copy's id. */
export function copyToNewDraft(context: MemberContext, survey: Survey): Promise<string> {
  return writeAndSync(context, (transaction) =>
    recoverFieldsAsNewDraft(transaction, context, survey),
  );
}
