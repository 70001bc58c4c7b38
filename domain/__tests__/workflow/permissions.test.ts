import {
  applySurveyCommand,
  canEditSurvey,
  canViewReports,
  canViewSurvey,
  getAvailableCommands,
  ROLES,
  SEND_BACK_MODES,
  SURVEY_STATUSES,
} from '../../src';
import {
  applyCommand,
  buildCommand,
  buildCommandContext,
  buildMember,
  buildSurveyInStatus,
  createId,
  getCommandTarget,
} from '../builders';
import { catchDomainError } from '../helpers';

const ACTORS = {
  author: buildMember({ role: 'surveyor' }),
  colleague: buildMember({ role: 'surveyor', id: createId() }),
  broker: buildMember({ role: 'broker' }),
  approver: buildMember({ role: 'client' }),
  admin: buildMember({ role: 'admin' }),
};
const KINDS = [
  'survey.save',
  'survey.delete',
  'survey.submit',
  'survey.forward',
  'survey.return',
  'survey.reject',
  'survey.approve',
] as const;
const ERROR_CODES: Record<string, string> = {
  403: 'forbidden',
  404: 'not_found',
  422: 'invalid_transition',
  mode: 'send_back_mode_changed',
};

// Written from the specification, not from STATUS_TABLE. "a/b" is a in return mode and b in reject
// mode. The columns follow KINDS.
// prettier-ignore
const EXPECTED_OUTCOMES = [
  //                          save     delete  submit    forward   return        reject        approve
  ['author',    'draft',     'draft    deleted submitted 403       403           403           403'],
  ['author',    'submitted', '422      422     422       403       403           403           403'],
  ['author',    'forwarded', '422      422     422       403       403           403           403'],
  ['author',    'approved',  '422      422     422       403       403           403           403'],
  ['author',    'returned',  'returned 422     submitted 403       403           403           403'],
  ['author',    'rejected',  '422      422     422       403       403           403           403'],
  ['colleague', 'draft',     '404      404     404       404       404           404           404'],
  ['colleague', 'submitted', '403      403     403       403       403           403           403'],
  ['colleague', 'forwarded', '403      403     403       403       403           403           403'],
  ['colleague', 'approved',  '403      403     403       403       403           403           403'],
  ['colleague', 'returned',  '403      403     403       403       403           403           403'],
  ['colleague', 'rejected',  '403      403     403       403       403           403           403'],
  ['broker',    'draft',     '404      404     404       404       404           404           404'],
  ['broker',    'submitted', '403      403     403       forwarded returned/mode mode/rejected 403'],
  ['broker',    'forwarded', '403      403     403       422       422           422           403'],
  ['broker',    'approved',  '403      403     403       422       422           422           403'],
  ['broker',    'returned',  '403      403     403       422       422           422           403'],
  ['broker',    'rejected',  '403      403     403       422       422           422           403'],
  ['approver',  'draft',     '404      404     404       404       404           404           404'],
  ['approver',  'submitted', '404      404     404       404       404           404           404'],
  ['approver',  'forwarded', '403      403     403       403       403           rejected      approved'],
  ['approver',  'approved',  '403      403     403       403       403           422           422'],
  ['approver',  'returned',  '404      404     404       404       404           404           404'],
  ['approver',  'rejected',  '404      404     404       404       404           404           404'],
  ['admin',     'draft',     '403      403     403       403       403           403           403'],
  ['admin',     'submitted', '403      403     403       403       403           403           403'],
  ['admin',     'forwarded', '403      403     403       403       403           403           403'],
  ['admin',     'approved',  '403      403     403       403       403           403           403'],
  ['admin',     'returned',  '403      403     403       403       403           403           403'],
  ['admin',     'rejected',  '403      403     403       403       403           403           403'],
] as const;

describe.each(EXPECTED_OUTCOMES)(
  'the %s on a survey in status %s',
  (actorName, status, outcomeText) => {
    const actor = ACTORS[actorName];
    const survey = buildSurveyInStatus(status);

    describe.each(SEND_BACK_MODES)('in %s mode', (sendBackMode) => {
      const context = buildCommandContext({ actor, sendBackMode });
      const cases = outcomeText.split(/ +/).map((cell, index) => {
        const outcome = cell.split('/').at(sendBackMode === 'return' ? 0 : -1)!;
        return {
          kind: KINDS[index]!,
          expected: ERROR_CODES[outcome] ?? outcome,
          isAllowed: !(outcome in ERROR_CODES),
        };
      });
      const allowedKinds = cases.filter(({ isAllowed }) => isAllowed).map(({ kind }) => kind);

      test.each(cases)('$kind gives $expected', ({ kind, expected }) => {
        const command = buildCommand(kind, getCommandTarget(survey));
        const getNextStatus = () =>
          applySurveyCommand(survey, command, context)?.status ?? 'deleted';

        const outcome = catchDomainError(getNextStatus)?.code ?? getNextStatus();

        expect(outcome).toBe(expected);
      });

      test('is offered exactly the commands that succeed', () => {
        expect(getAvailableCommands(actor, survey, sendBackMode).toSorted()).toEqual(
          allowedKinds.toSorted(),
        );
        expect(canEditSurvey(actor, survey)).toBe(allowedKinds.includes('survey.save'));
      });
    });
  },
);

describe('visibility', () => {
  const surveys = SURVEY_STATUSES.map((status) => buildSurveyInStatus(status));
  const laterStatuses = ['submitted', 'forwarded', 'approved', 'returned', 'rejected'];

  test.each([
    ['author', ['draft', ...laterStatuses]],
    ['colleague', laterStatuses],
    ['broker', laterStatuses],
    ['approver', ['forwarded', 'approved']],
    ['admin', ['draft', ...laterStatuses]],
  ] as const)('shows the %s the statuses %j', (actorName, expectedStatuses) => {
    const visibleSurveys = surveys.filter((survey) => canViewSurvey(ACTORS[actorName], survey));

    expect(visibleSurveys.map(({ status }) => status)).toEqual(expectedStatuses);
  });

  test.each(ROLES)("hides every survey from another organization's %s", (role) => {
    const member = buildMember({ role, orgId: createId() });

    expect(surveys.filter((survey) => canViewSurvey(member, survey))).toEqual([]);
  });

  test("hides every survey from another client's approver", () => {
    const approver = buildMember({ role: 'client', clientId: createId() });

    expect(surveys.filter((survey) => canViewSurvey(approver, survey))).toEqual([]);
  });

  test('shows the approver a survey that the client rejected', () => {
    const survey = buildSurveyInStatus('forwarded');
    const command = buildCommand('survey.reject', getCommandTarget(survey));

    const rejectedSurvey = applyCommand(survey, command, { actor: ACTORS.approver });

    expect(canViewSurvey(ACTORS.approver, rejectedSurvey)).toBe(true);
  });

  test('shows reports to brokers and admins only', () => {
    expect(ROLES.filter(canViewReports)).toEqual(['broker', 'admin']);
  });
});
