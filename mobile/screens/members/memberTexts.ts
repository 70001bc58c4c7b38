import { ROLES, type Member, type Role } from '@bargemark/domain';

import type { RadioOption } from '../../components/form/RadioField';
import { ROLE_LABELS } from '../../constants/labels';

const ROLE_DESCRIPTIONS: Record<Role, string> = {
  surveyor: 'Takes the readings, signs and submits.',
  broker: 'Reviews surveys and forwards them.',
  client: 'Approves the surveys of one client.',
  admin: 'Manages members, clients and barges.',
};

export const ROLE_OPTIONS: RadioOption<Role>[] = ROLES.map((role) => ({
  value: role,
  label: ROLE_LABELS[role],
  description: ROLE_DESCRIPTIONS[role],
}));

export function getMemberName({ name, email }: Member): string {
  return name || email;
}
