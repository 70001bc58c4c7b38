import { idSchema, parseInput } from '@bargemark/domain';
import type { Request } from 'express';

const pathIdSchema = idSchema.required().label('id');

export function parsePathId(request: Request): string {
  return parseInput(pathIdSchema, request.params.id);
}
