import {
  assertSurveyReferences,
  pickSurveyFields,
  type Survey,
  type SurveyFields,
} from '../../src';
import {
  applyCommand,
  buildCommand,
  buildMember,
  buildPhoto,
  buildReferences,
  buildSurvey,
  buildSurveyFields,
  buildSurveyInStatus,
  createId,
  getCommandTarget,
  MEMBER_IDS,
  ORG_ID,
} from '../builders';
import { catchDomainError } from '../helpers';

function saveChanges(survey: Survey, changes: Partial<SurveyFields>) {
  const payload = { ...pickSurveyFields(survey), ...changes };
  return applyCommand(
    survey,
    buildCommand('survey.save', { ...getCommandTarget(survey), payload }),
  );
}

test('creates a calculated draft that belongs to the actor', () => {
  const command = buildCommand('survey.save');

  const survey = applyCommand(null, command, { now: '2027-02-01T00:00:00.000Z' });

  expect(survey).toMatchObject({
    id: command.surveyId,
    orgId: ORG_ID,
    surveyorId: MEMBER_IDS.surveyor,
    status: 'draft',
    version: 1,
    updatedAt: '2027-02-01T00:00:00.000Z',
    cargoTonnes: 1000,
  });
});

test.each(['broker', 'client', 'admin'] as const)(
  'forbids the role %s to create a survey',
  (role) => {
    const actor = buildMember({ role });

    const error = catchDomainError(() =>
      applyCommand(null, buildCommand('survey.save'), { actor }),
    );

    expect(error?.code).toBe('forbidden');
  },
);

test('does not create a survey from a save of a later version', () => {
  const command = buildCommand('survey.save', { version: 1 });

  expect(catchDomainError(() => applyCommand(null, command))?.code).toBe('not_found');
});

test('saves an incomplete survey without its earlier figures', () => {
  const survey = saveChanges(buildSurvey(), { aftS: null });

  expect(survey).toMatchObject({
    aftP: 1.5,
    meanDraft: null,
    cargoTonnes: null,
    calculation: null,
  });
});

test('takes no status, organization or figure from the payload', () => {
  const payload = { ...buildSurveyFields(), status: 'approved', orgId: createId(), cargoTonnes: 1 };

  const survey = applyCommand(null, buildCommand('survey.save', { payload }));

  expect(survey).toMatchObject({ status: 'draft', orgId: ORG_ID, cargoTonnes: 1000 });
});

test.each([
  { photoCount: 10, code: undefined },
  { photoCount: 11, code: 'photo_limit_exceeded' },
])('gives error $code for $photoCount photos', ({ photoCount, code }) => {
  const photos = Array.from({ length: photoCount }, () => buildPhoto());

  expect(catchDomainError(() => saveChanges(buildSurvey(), { photos }))?.code).toBe(code);
});

test('keeps a remoteKey only while the hash of the photo is unchanged', () => {
  const [keptPhoto, replacedPhoto] = [buildPhoto(), buildPhoto()];
  const photos = [keptPhoto, replacedPhoto].map((photo) => ({ ...photo, remoteKey: 'key' }));

  const survey = saveChanges(buildSurvey({ photos }), {
    photos: [keptPhoto, { ...replacedPhoto, sha256: 'b'.repeat(64) }],
  });

  expect(survey.photos.map(({ remoteKey }) => remoteKey)).toEqual(['key', null]);
});

test.each([
  { lat: 51.45, placeName: 'Duisburg' },
  { lat: 52, placeName: null },
])('has placeName $placeName after saving lat $lat over 51.45', ({ lat, placeName }) => {
  const survey = buildSurvey({ lat: 51.45, lng: 6.74, placeName: 'Duisburg' });

  expect(saveChanges(survey, { lat }).placeName).toBe(placeName);
});

test.each([
  ['clientId', { client: null }],
  ['bargeId', { barge: null }],
  ['linkedSurveyId', { linkedSurvey: null }],
])('assertSurveyReferences names an unknown %s', (referenceField, overrides) => {
  const fields = buildSurveyFields({ linkedSurveyId: createId() });

  const error = catchDomainError(() => assertSurveyReferences(fields, buildReferences(overrides)));

  expect(error).toMatchObject({ code: 'invalid_reference', details: { referenceField } });
});

test.each([
  { order: 'visibility before version', role: 'client', version: 1, code: 'not_found' },
  { order: 'an older version before role', role: 'broker', version: 1, code: 'version_conflict' },
  { order: 'a newer version before role', role: 'broker', version: 3, code: 'version_conflict' },
  { order: 'role before status', role: 'broker', version: 2, code: 'forbidden' },
  { order: 'status before content', role: 'surveyor', version: 2, code: 'invalid_transition' },
] as const)('checks $order', ({ role, version, code }) => {
  const survey = buildSurveyInStatus('submitted');
  const payload = buildSurveyFields({ photos: Array.from({ length: 11 }, () => buildPhoto()) });
  const command = buildCommand('survey.save', { surveyId: survey.id, version, payload });

  const error = catchDomainError(() =>
    applyCommand(survey, command, { actor: buildMember({ role }) }),
  );

  expect(error?.code).toBe(code);
});
