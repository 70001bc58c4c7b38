import { canViewSurvey, type Survey, type SurveyFields, type SyncPage } from '@bargemark/domain';
import { filterSendableEntries } from '@bargemark/mobile/services/sync/sendOrder';
import { hash } from 'node:crypto';

import { createAxios } from '../../support/http';
import type { Phone } from '../support/phone';

import { PHONE_NAMES, type PhoneName } from './schedule';
import { listEdits, type World } from './world';

function sortById<Item extends { id: string }>(records: Item[]) {
  return records.toSorted((left, right) => (left.id < right.id ? -1 : 1));
}

export async function expectOnlyVisibleSurveys(world: World, name: PhoneName) {
  const surveys = await world.phones[name].listSurveys();
  const hiddenSurveys = surveys.filter(
    (survey) => !canViewSurvey(world.accounts[name].member, survey),
  );
  expect({ hiddenSurveys }).toEqual({ hiddenSurveys: [] });
}

/** Each phone holds what a full pull gives its member, except where a refusal blocks a survey. */
export async function expectConvergence(world: World) {
  for (const name of PHONE_NAMES) {
    const phone = world.phones[name];
    const page = (await createAxios(world.accounts[name]).get<SyncPage>('/sync')).data;
    const outbox = await phone.listOutbox();
    const isSynced = ({ id }: Survey) => !outbox.some((entry) => entry.recordId === id);

    expect(filterSendableEntries(outbox)).toEqual([]);
    expect((await phone.listRecords('survey')).filter(isSynced)).toEqual(
      sortById(page.surveys).filter(isSynced),
    );
    expect(await phone.listRecords('organization')).toEqual([page.organization]);
    expect(await phone.listRecords('client')).toEqual(sortById(page.clients));
    expect(await phone.listRecords('barge')).toEqual(page.barges);
    expect(await phone.listRecords('notification')).toEqual(sortById(page.notifications));
  }
}

/** A photo counts only if the server returns its bytes. */
async function listServerEdits({ firm }: World, surveys: Survey[]) {
  const edits = surveys.flatMap((survey) => listEdits({ ...survey, photos: [] }));
  for (const photo of surveys.flatMap(({ photos }) => photos)) {
    if (photo.remoteKey === null) continue;
    const { data } = await firm.adminApi.get(`/photos/${photo.id}`, {
      responseType: 'arraybuffer',
    });
    edits.push(hash('sha256', data));
  }
  return edits;
}

/** Returns the edits in conflict copies and behind refusals. A photo counts only with its file. */
async function listUnresolvedEdits(phone: Phone) {
  const unresolvedFields: SurveyFields[] = [
    ...(await phone.listConflictCopies()).map((copy) => copy.fields),
    ...(await phone.listSurveys()).filter((survey) => survey.syncState !== 'synced'),
  ];
  const { files } = phone.device.photoStorage;
  return unresolvedFields.flatMap((fields) => {
    const photos = fields.photos.filter(({ sha256 }) =>
      files.has(`${phone.context.memberId}/${sha256}`),
    );
    return listEdits({ ...fields, photos });
  });
}

export async function expectNoLostEdit(world: World, serverSurveys: Survey[]) {
  const storedEdits = new Set([
    ...(await listServerEdits(world, serverSurveys)),
    ...(await listUnresolvedEdits(world.phones.surveyorA)),
    ...(await listUnresolvedEdits(world.phones.surveyorB)),
  ]);
  const lostEdits = [...world.expectedEdits].filter((edit) => !storedEdits.has(edit));
  expect({ lostEdits }).toEqual({ lostEdits: [] });
}

/** Each event stands for one user action, with the outcome and the figure that the user saw. */
export function expectDisplayedEventsOnly(world: World, serverSurveys: Survey[]) {
  const eventTimes = serverSurveys.flatMap((survey) => survey.events.map((event) => event.at));
  expect(eventTimes).toEqual([...new Set(eventTimes)]);

  for (const { id, events, signatures, cargoTonnes, remarks } of serverSurveys) {
    for (const event of events) {
      expect(event).toEqual(world.displayedOutcomes.get(event.at)?.events.at(-1));
    }
    for (const { signedAt } of signatures) {
      expect(world.displayedOutcomes.get(signedAt)).toMatchObject({ id, cargoTonnes, remarks });
    }
  }
}

/** An applied item counts once, and never comes back as a conflict or an error to be redone. */
export function expectItemsAppliedOnce({ outboxResults }: World, serverSurveys: Survey[]) {
  const surveyIdsByAppliedItem = new Map<string, string>();
  const refusedAfterApplying = outboxResults.filter(({ itemId, surveyId, status }) => {
    if (status === 200) surveyIdsByAppliedItem.set(itemId, surveyId);
    return status !== 200 && surveyIdsByAppliedItem.has(itemId);
  });
  expect({ refusedAfterApplying }).toEqual({ refusedAfterApplying: [] });

  for (const survey of serverSurveys) {
    const appliedIds = [...surveyIdsByAppliedItem.values()].filter((id) => id === survey.id);
    expect(appliedIds).toHaveLength(survey.version);
  }
}
