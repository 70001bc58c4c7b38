import type { Survey } from '@bargemark/domain';
import { createSurveyAutosave } from '@bargemark/mobile/services/editor/surveyAutosave';
import {
  formatSurveyValues,
  type SurveyValues,
} from '@bargemark/mobile/services/editor/surveyForm';
import { applyConflictCopy } from '@bargemark/mobile/services/sync/conflicts';
import { correctRefusedSurvey } from '@bargemark/mobile/services/sync/refusals';
import { deleteSyncedRecords } from '@bargemark/mobile/services/sync/reset';
import { randomUUID } from 'node:crypto';

import { createFirm, createServerSurvey, type Firm } from '../support/firm';
import { closePhones, startOfflinePhone, type Phone } from '../sync/support/phone';
import {
  createSpareClient,
  deleteServerSurvey,
  editServerSurvey,
} from '../sync/support/serverActions';
import { addPhoto, resolveRefusal, signSurvey } from '../sync/support/surveyActions';

const POSITION = { lat: 51.45, lng: 6.74 };

let firm: Firm;
let phone: Phone;
let survey: Survey;

beforeEach(async () => {
  firm = await createFirm();
  survey = await createServerSurvey(firm, 'draft');
  phone = await startOfflinePhone(firm.surveyor);
});
afterEach(closePhones);

/** Drives the autosave as the editor screen does. */
function openEditor() {
  const state = { values: formatSurveyValues(survey), isFocused: true };
  const onConflict = jest.fn();
  const autosave = createSurveyAutosave(phone.context, {
    surveyId: survey.id,
    storedSurvey: survey,
    initialValues: state.values,
    isFocused: () => state.isFocused,
    onConflict,
  });
  const closeEditor = autosave.start((values) => (state.values = values));

  function enterValues(changes: Partial<SurveyValues>) {
    state.values = { ...state.values, ...changes };
    autosave.setValues(state.values);
  }
  return { ...autosave, state, onConflict, closeEditor, enterValues };
}

test('runs overlapping saves in order, without a conflict', async () => {
  const editor = openEditor();

  const saves = ['1.6', '1.61', '1.612'].map((fwdP) => {
    editor.enterValues({ fwdP });
    return editor.saveForm();
  });
  await Promise.all(saves);

  expect(await phone.findSurvey(survey.id)).toMatchObject({ fwdP: 1.612 });
  expect(await phone.listConflictCopies()).toEqual([]);
});

test('does not take the server’s echo of its own save for a change', async () => {
  const editor = openEditor();
  editor.enterValues({ fwdP: '1,6' });
  await editor.saveChanges();
  editor.enterValues({ fwdS: '1,' });

  await phone.syncNow();
  await editor.saveChanges();

  expect(editor.state.values).toMatchObject({ fwdP: '1,6', fwdS: '1,' });
  expect(await phone.listConflictCopies()).toEqual([]);
});

test('saves before the session ends', async () => {
  openEditor().enterValues({ fwdP: '1.6' });

  await phone.services.session.signOut();

  phone.setOnline(true);
  await phone.signIn(firm.surveyor);
  expect(await phone.findSurvey(survey.id)).toMatchObject({ fwdP: 1.6 });
});

test('keeps both unsaved input and a photo that was added meanwhile', async () => {
  const editor = openEditor();
  editor.enterValues({ fwdP: '1.6' });

  await addPhoto(phone, survey.id);

  expect(await editor.saveForm()).toMatchObject({ fwdP: 1.6, photos: [{}] });
  expect(await phone.listConflictCopies()).toEqual([]);
});

test('adopts the server’s survey after a 409, and then the applied conflict copy', async () => {
  const editor = openEditor();
  editor.enterValues({ fwdP: '1.6' });
  await editor.saveChanges();
  await editServerSurvey(firm, survey, { fwdP: 1.7 });

  await phone.syncNow();
  const serverSurvey = await editor.saveForm();
  const [copy] = await phone.listConflictCopies();
  await applyConflictCopy(phone.context, copy!.id, serverSurvey);
  await editor.saveForm();

  expect([serverSurvey.fwdP, editor.state.values.fwdP]).toEqual([1.7, '1.60']);
  expect(await phone.listConflictCopies()).toEqual([]);
});

test('adopts the correction of a refused save', async () => {
  const clientId = await createSpareClient(firm);
  await phone.syncNow();
  await firm.adminApi.delete(`/clients/${clientId}`);
  const editor = openEditor();
  editor.enterValues({ clientId, fwdP: '1.6' });
  await editor.saveChanges();
  await phone.syncNow();

  await resolveRefusal(phone, correctRefusedSurvey);

  expect(editor.state.values).toMatchObject({ clientId: null, fwdP: '1.6' });
});

test('leaves a deleted client out of a save', async () => {
  const editor = openEditor();

  editor.enterValues({ clientId: randomUUID() });

  expect(await editor.saveForm()).toMatchObject({ clientId: null });
});

test('keeps input for a draft that was deleted elsewhere in one copy, not in the draft', async () => {
  const editor = openEditor();
  editor.enterValues({ fwdP: '1.6' });
  await deleteServerSurvey(firm, survey);
  await phone.syncNow();

  editor.closeEditor();
  await editor.saveChanges();

  expect(await phone.findSurvey(survey.id)).toBeNull();
  expect(await phone.listConflictCopies()).toMatchObject([{ fields: { fwdP: 1.6 } }]);
  expect(editor.onConflict).toHaveBeenCalledTimes(1);
});

test('holds a position that arrives under another screen until the editor is back', async () => {
  const editor = openEditor();
  editor.state.isFocused = false;
  editor.setPosition(POSITION);
  await editor.saveChanges();
  const coveredSurvey = await phone.findSurvey(survey.id);
  await addPhoto(phone, survey.id);

  editor.state.isFocused = true;
  await editor.saveChanges();

  expect(coveredSurvey).toMatchObject({ version: survey.version, lat: null });
  expect(await phone.findSurvey(survey.id)).toMatchObject({ ...POSITION, photos: [{}] });
});

test('makes no conflict copy of a position that arrives after submission', async () => {
  const editor = openEditor();
  await signSurvey(phone, survey.id);

  editor.setPosition(POSITION);
  await editor.saveChanges();

  expect(await phone.listConflictCopies()).toEqual([]);
});

test('keeps the client and barge that a full pull has not delivered yet', async () => {
  const { memberId } = phone.context;
  const editor = openEditor();
  editor.enterValues({ fwdP: '1.6' });
  await editor.saveForm();
  await phone.context.database.write((transaction) =>
    deleteSyncedRecords(transaction, { memberId, isRestored: false, keptIds: [memberId] }),
  );

  editor.enterValues({ fwdP: '1.7' });
  await editor.saveForm();

  expect(await phone.findSurvey(survey.id)).toMatchObject({
    fwdP: 1.7,
    clientId: firm.clientId,
    bargeId: firm.bargeId,
  });
});
