import { applySurveyCommand } from '../../src';
import {
  buildCommand,
  buildCommandContext,
  buildMember,
  buildSurveyInStatus,
  getCommandTarget,
  SVG_PATH,
} from '../builders';

test.each([
  ['survey.forward', 'broker', 'submitted'],
  ['survey.approve', 'client', 'forwarded'],
] as const)('refuses %s that was signed for another cargo figure', (kind, role, status) => {
  const survey = buildSurveyInStatus(status);
  const command = buildCommand(kind, {
    ...getCommandTarget(survey),
    payload: { svgPath: SVG_PATH, signedCargoTonnes: 990 },
  });
  const context = buildCommandContext({ actor: buildMember({ role }) });

  expect(() => applySurveyCommand(survey, command, context)).toThrow(
    'signedCargoTonnes 990 differs from the calculated 1000',
  );
});
