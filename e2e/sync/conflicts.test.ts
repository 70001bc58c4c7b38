import { SVG_PATH } from '@bargemark/domain/__tests__/builders';
import {
  applyConflictCopy,
  keepConflictCopyAsDraft,
} from '@bargemark/mobile/services/sync/conflicts';

import {
  createFirm,
  createServerSurvey,
  fetchServerSurveys,
  postCommand,
  type Firm,
} from '../support/firm';

import { closePhones, startOfflinePhone } from './support/phone';
import { editServerSurvey, UPLOADED_PHOTO } from './support/serverActions';
import {
  addPhoto,
  deleteSurvey,
  editSurvey,
  returnSurvey,
  signSurvey,
} from './support/surveyActions';

let firm: Firm;
beforeEach(async () => {
  firm = await createFirm();
});
afterEach(closePhones);

/** Edits, photographs and submits a draft offline, after another phone has saved it. */
async function createConflict() {
  const draft = await createServerSurvey(firm, 'draft');
  const phone = await startOfflinePhone(firm.surveyor);
  const serverSurvey = await editServerSurvey(firm, draft, { remarks: 'Other phone' });
  await editSurvey(phone, draft.id, { remarks: 'This phone' });
  await addPhoto(phone, draft.id);
  await signSurvey(phone, draft.id);
  await phone.syncNow();
  return { phone, serverSurvey, conflictId: (await phone.listConflictCopies())[0]!.id };
}

describe('sync rule 8', () => {
  test('lets the server win, and keeps all local changes with their photos as one copy', async () => {
    const { phone, serverSurvey } = await createConflict();

    expect(await phone.listSurveys()).toEqual([{ ...serverSurvey, syncState: 'synced' }]);
    expect(await phone.listConflictCopies()).toMatchObject([
      { commandKind: 'survey.submit', fields: { remarks: 'This phone', photos: [{}] } },
    ]);
  });

  test('uploads an applied copy with its photo', async () => {
    const { phone, serverSurvey, conflictId } = await createConflict();

    await applyConflictCopy(phone.context, conflictId, serverSurvey);

    await phone.waitUntilIdle();
    expect(await fetchServerSurveys(firm)).toMatchObject([
      { status: 'draft', remarks: 'This phone', photos: [UPLOADED_PHOTO] },
    ]);
  });

  test('keeps the copy if the survey changes again before the user applies it', async () => {
    const { phone, serverSurvey, conflictId } = await createConflict();
    await editServerSurvey(firm, serverSurvey, { remarks: 'Not compared' });
    await phone.syncNow();

    const applying = applyConflictCopy(phone.context, conflictId, serverSurvey);

    await expect(applying).rejects.toMatchObject({ code: 'version_conflict' });
    expect(await phone.listConflictCopies()).toHaveLength(1);
  });

  test('makes one new draft of a copy on a double tap', async () => {
    const { phone, conflictId } = await createConflict();

    await Promise.allSettled([1, 2].map(() => keepConflictCopyAsDraft(phone.context, conflictId)));

    await phone.waitUntilIdle();
    expect(await fetchServerSurveys(firm)).toMatchObject([
      { remarks: 'Other phone' },
      { remarks: 'This phone', photos: [UPLOADED_PHOTO] },
    ]);
  });

  test('keeps the comment of a broker who lost a race', async () => {
    const survey = await createServerSurvey(firm, 'submitted');
    const phone = await startOfflinePhone(firm.broker);
    await returnSurvey(phone, survey.id, 'Wrong barge.');
    await postCommand(firm.broker, survey, 'survey.forward', { svgPath: SVG_PATH });

    await phone.syncNow();

    expect(await phone.listSurveys()).toMatchObject([{ status: 'forwarded' }]);
    expect(await phone.listConflictCopies()).toMatchObject([{ comment: 'Wrong barge.' }]);
  });

  test('does not delete a draft that another phone has edited', async () => {
    const survey = await createServerSurvey(firm, 'draft');
    const phone = await startOfflinePhone(firm.surveyor);
    await deleteSurvey(phone, survey.id);
    await editServerSurvey(firm, survey, { remarks: 'Other phone' });

    await phone.syncNow();

    expect(await phone.listSurveys()).toMatchObject([{ remarks: 'Other phone' }]);
    expect(await phone.listConflictCopies()).toMatchObject([{ commandKind: 'survey.delete' }]);
  });
});
