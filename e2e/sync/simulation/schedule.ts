import fc from 'fast-check';

export const PHONE_NAMES = ['surveyorA', 'surveyorB', 'brokerA', 'brokerB', 'approver'] as const;
export type PhoneName = (typeof PHONE_NAMES)[number];

const DEVICE_WEIGHTS = { syncNow: 4, goOffline: 2, advanceTime: 1, restartApp: 1, signOutAndIn: 1 };
const REVIEWER_WEIGHTS = {
  ...DEVICE_WEIGHTS,
  signSurvey: 10,
  sendBackSurvey: 5,
  resolveRefusal: 3,
  resolveConflict: 1,
};
const SURVEYOR_WEIGHTS = {
  ...DEVICE_WEIGHTS,
  createSurvey: 4,
  editSurvey: 6,
  editOutdatedSurvey: 1,
  addPhoto: 3,
  removePhoto: 1,
  deleteSurvey: 1,
  signSurvey: 6,
  resolveRefusal: 4,
  resolveConflict: 3,
};
const ADMIN_WEIGHTS = { changeMode: 1, changeTable: 1, deleteClient: 1 };
const FAULT_WEIGHTS = {
  none: 6,
  dropRequest: 2,
  dropResponse: 4,
  delayRequest: 1,
  serverError: 2,
  captivePortal: 1,
  expireToken: 1,
  killApp: 1,
  actDuringRequest: 2,
};

export type PhoneActionName = keyof typeof SURVEYOR_WEIGHTS | keyof typeof REVIEWER_WEIGHTS;
export type AdminActionName = keyof typeof ADMIN_WEIGHTS;
export type FaultName = keyof typeof FAULT_WEIGHTS;

/** `choice` selects among the surveys and variants that the action has at that moment. */
export interface PhoneStep {
  actor: PhoneName;
  action: PhoneActionName;
  choice: number;
  /** One for each request that the step causes; further requests succeed. */
  faults: FaultName[];
}

export type Step = PhoneStep | { actor: 'admin'; action: AdminActionName; choice: number };

function buildWeightedNames<Name extends string>(weights: Record<Name, number>) {
  const names = Object.keys(weights) as Name[];
  return fc.oneof(
    ...names.map((name) => ({ arbitrary: fc.constant(name), weight: weights[name] })),
  );
}

const choice = fc.nat(9_999);

function buildPhoneSteps<Name extends PhoneActionName>(
  actors: PhoneName[],
  weights: Record<Name, number>,
) {
  return fc.record({
    actor: fc.constantFrom(...actors),
    action: buildWeightedNames(weights),
    choice,
    faults: fc.array(buildWeightedNames(FAULT_WEIGHTS), { maxLength: 2 }),
  });
}

const adminStep = fc.record({
  actor: fc.constant('admin'),
  action: buildWeightedNames(ADMIN_WEIGHTS),
  choice,
});

export const scheduleArbitrary: fc.Arbitrary<Step[]> = fc.array(
  fc.oneof(
    { arbitrary: buildPhoneSteps(['surveyorA', 'surveyorB'], SURVEYOR_WEIGHTS), weight: 6 },
    { arbitrary: buildPhoneSteps(['brokerA', 'brokerB', 'approver'], REVIEWER_WEIGHTS), weight: 3 },
    { arbitrary: adminStep, weight: 1 },
  ),
  { maxLength: 100, size: 'max' },
);
