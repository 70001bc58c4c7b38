import { mixed, number, string, type Schema } from 'yup';

import type { SurveyCommand, SurveyCommandKind, SurveyCommandPayloads } from '../types/command';

import { parseInput } from './parseInput';
import {
  commentSchema,
  createObjectSchema,
  createRangeSchema,
  idSchema,
  timestampSchema,
} from './primitives';
import { svgPathSchema } from './signature';
import { surveyFieldsSchema } from './survey';

const MAX_VERSION = 2 ** 31 - 1;

// Not a range: a negative or otherwise wrong figure is refused by the rule that names its cause.
const signedTonnesSchema = number().test({
  name: 'finite',
  message: '${path} must be finite',
  skipAbsent: true,
  test: Number.isFinite,
});

const signatureShape = {
  svgPath: svgPathSchema,
  signedCargoTonnes: signedTonnesSchema.nullable(),
  signedDisplacementTonnes: signedTonnesSchema,
};
const signaturePayloadSchema = createObjectSchema(signatureShape);
const commentPayloadSchema = createObjectSchema({ comment: commentSchema });

const PAYLOAD_SCHEMAS: { [Kind in SurveyCommandKind]: Schema<SurveyCommandPayloads[Kind]> } = {
  'survey.save': surveyFieldsSchema,
  'survey.delete': createObjectSchema({}),
  'survey.submit': createObjectSchema({
    ...signatureShape,
    signedCargoTonnes: signatureShape.signedCargoTonnes.defined(),
  }),
  'survey.forward': signaturePayloadSchema,
  'survey.approve': signaturePayloadSchema,
  'survey.return': commentPayloadSchema,
  'survey.reject': commentPayloadSchema,
};

const envelopeSchema = createObjectSchema({
  id: idSchema.required(),
  kind: string()
    .required()
    .oneOf(Object.keys(PAYLOAD_SCHEMAS) as SurveyCommandKind[]),
  surveyId: idSchema.required(),
  version: createRangeSchema(0, MAX_VERSION).integer().required(),
  createdAt: timestampSchema.required(),
  payload: mixed().required(),
});

/** Returns `input` as a normalized command, or throws `invalid_request`. */
export function parseSurveyCommand(input: unknown): SurveyCommand {
  const envelope = parseInput(envelopeSchema, input);
  const payload = parseInput<unknown>(PAYLOAD_SCHEMAS[envelope.kind], envelope.payload, 'payload');
  return { ...envelope, payload } as SurveyCommand;
}
