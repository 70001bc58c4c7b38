import {
  applySurveyCommand,
  calculateCargo,
  createEmptySurveyFields,
  type Barge,
  type Client,
  type CommandContext,
  type Drafts,
  type Member,
  type PhotoFields,
  type Role,
  type Survey,
  type SurveyCommand,
  type SurveyCommandKind,
  type SurveyCommandPayloads,
  type SurveyFields,
  type SurveyReferences,
  type SurveyStatus,
  type TankSounding,
} from '../src';

export const ORG_ID = '10000000-0000-4000-8000-000000000001';
export const CLIENT_ID = '20000000-0000-4000-8000-000000000001';
export const BARGE_ID = '30000000-0000-4000-8000-000000000001';
export const MEMBER_IDS: Record<Role, string> = {
  surveyor: '40000000-0000-4000-8000-000000000001',
  broker: '40000000-0000-4000-8000-000000000002',
  client: '40000000-0000-4000-8000-000000000003',
  admin: '40000000-0000-4000-8000-000000000004',
};
export const TIMESTAMP = '2027-01-08T09:00:00.000Z';
export const SVG_PATH = 'M10 150L120 60L240 200';

export function createId(): string {
  return crypto.randomUUID();
}

/** Builds the default member of `overrides.role`. The client approver belongs to `CLIENT_ID`. */
export function buildMember(overrides: Partial<Member> = {}): Member {
  const role = overrides.role ?? 'surveyor';
  return {
    id: MEMBER_IDS[role],
    orgId: ORG_ID,
    userId: MEMBER_IDS[role],
    email: `${role}@example.com`,
    name: `Test ${role}`,
    role,
    clientId: role === 'client' ? CLIENT_ID : null,
    status: 'active',
    pushToken: null,
    emailNotifications: true,
    ...overrides,
  };
}

export function buildClient(overrides: Partial<Client> = {}): Client {
  return { id: CLIENT_ID, orgId: ORG_ID, name: 'Delta Grain', ...overrides };
}

/** Builds a barge whose table runs from 1 m and 500 t to 2 m and 1,500 t. */
export function buildBarge(overrides: Partial<Barge> = {}): Barge {
  return {
    id: BARGE_ID,
    orgId: ORG_ID,
    name: 'RB 204',
    length: 80,
    breadth: 11.4,
    depth: 4,
    displacementTable: {
      tableDensity: 1,
      rows: [
        { draftM: 1, tonnes: 500 },
        { draftM: 2, tonnes: 1500 },
      ],
    },
    ...overrides,
  };
}

export function buildTank(overrides: Partial<TankSounding> = {}): TankSounding {
  return {
    id: createId(),
    tankName: 'Fore peak',
    soundingM: null,
    volumeM3: null,
    liquidDensity: null,
    tonnes: 10,
    ...overrides,
  };
}

export function buildPhoto(overrides: Partial<PhotoFields> = {}): PhotoFields {
  return { id: createId(), takenAt: TIMESTAMP, sha256: 'a'.repeat(64), ...overrides };
}

/** Builds six drafts that all equal `draftM`. */
export function buildDrafts(draftM: number): Drafts {
  return { fwdP: draftM, fwdS: draftM, midP: draftM, midS: draftM, aftP: draftM, aftS: draftM };
}

/** Builds complete fields whose cargo is 1,000 t on the default barge. */
export function buildSurveyFields(overrides: Partial<SurveyFields> = {}): SurveyFields {
  return {
    ...createEmptySurveyFields('2027-01-08'),
    ...buildDrafts(1.5),
    clientId: CLIENT_ID,
    bargeId: BARGE_ID,
    ...overrides,
  };
}

export function buildReferences(overrides: Partial<SurveyReferences> = {}): SurveyReferences {
  return {
    client: buildClient(),
    barge: buildBarge(),
    linkedSurvey: null,
    siblingSurveyNumbers: [],
    ...overrides,
  };
}

export function buildCommandContext(overrides: Partial<CommandContext> = {}): CommandContext {
  return {
    actor: buildMember(),
    sendBackMode: 'return',
    references: buildReferences(),
    now: TIMESTAMP,
    ...overrides,
  };
}

const DEFAULT_PAYLOADS: SurveyCommandPayloads = {
  'survey.save': buildSurveyFields(),
  'survey.delete': {},
  'survey.submit': { svgPath: SVG_PATH, signedCargoTonnes: 1000 },
  'survey.forward': { svgPath: SVG_PATH },
  'survey.approve': { svgPath: SVG_PATH },
  'survey.return': { comment: 'Check the aft drafts.' },
  'survey.reject': { comment: 'Wrong barge.' },
};

/** Builds a command with a valid payload, at version 0 of a new survey id. */
export function buildCommand<Kind extends SurveyCommandKind>(
  kind: Kind,
  overrides: Partial<Omit<SurveyCommand<Kind>, 'kind'>> = {},
): SurveyCommand<Kind> {
  return {
    id: createId(),
    kind,
    surveyId: createId(),
    version: 0,
    createdAt: TIMESTAMP,
    payload: DEFAULT_PAYLOADS[kind],
    ...overrides,
  };
}

/** Returns the `buildCommand` overrides that address the current version of `survey`. */
export function getCommandTarget(survey: Survey): { surveyId: string; version: number } {
  return { surveyId: survey.id, version: survey.version };
}

/** Applies a `command` other than `survey.delete`, in the default context with `overrides`. */
export function applyCommand(
  survey: Survey | null,
  command: SurveyCommand,
  overrides: Partial<CommandContext> = {},
): Survey {
  const nextSurvey = applySurveyCommand(survey, command, buildCommandContext(overrides));
  if (!nextSurvey) throw new Error(`${command.kind} returned no survey`);
  return nextSurvey;
}

/** Builds a saved draft. `overrides` are applied last, without a check of their consistency. */
export function buildSurvey(overrides: Partial<Survey> = {}): Survey {
  const command = buildCommand('survey.save', { payload: buildSurveyFields(overrides) });
  return { ...applyCommand(null, command), ...overrides };
}

const REVIEW_STEPS: Partial<Record<SurveyStatus, [Role, SurveyCommandKind][]>> = {
  forwarded: [['broker', 'survey.forward']],
  approved: [
    ['broker', 'survey.forward'],
    ['client', 'survey.approve'],
  ],
  returned: [['broker', 'survey.return']],
  rejected: [['broker', 'survey.reject']],
};

/** Builds a survey in `status` through the real commands. The broker rejects a `rejected` one. */
export function buildSurveyInStatus(
  status: SurveyStatus,
  fieldOverrides: Partial<SurveyFields> = {},
  references: SurveyReferences = buildReferences(),
): Survey {
  const fields = buildSurveyFields(fieldOverrides);
  let survey = applyCommand(null, buildCommand('survey.save', { payload: fields }), { references });
  if (status === 'draft') return survey;

  const { cargoTonnes } = calculateCargo(fields, references);
  const submitCommand = buildCommand('survey.submit', {
    ...getCommandTarget(survey),
    payload: { svgPath: SVG_PATH, signedCargoTonnes: cargoTonnes },
  });
  survey = applyCommand(survey, submitCommand, { references });

  for (const [role, kind] of REVIEW_STEPS[status] ?? []) {
    survey = applyCommand(survey, buildCommand(kind, getCommandTarget(survey)), {
      actor: buildMember({ role, clientId: role === 'client' ? survey.clientId : null }),
      sendBackMode: status === 'rejected' ? 'reject' : 'return',
      references,
    });
  }
  return survey;
}

/** Builds a submitted light survey whose displacement is 600 t on the default barge. */
export function buildLightSurvey(fieldOverrides: Partial<SurveyFields> = {}): Survey {
  return buildSurveyInStatus('submitted', {
    loadCondition: 'light',
    ...buildDrafts(1.1),
    ...fieldOverrides,
  });
}
