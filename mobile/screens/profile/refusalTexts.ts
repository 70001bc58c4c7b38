import type { RefusalTexts } from '../../components/form/RequestFormCard';

export const PROFILE_REFUSAL_TEXTS: RefusalTexts = {
  invalid_credentials:
    'That is not your current password. If you forgot it, sign out and tap “Forgot password?”.',
  last_admin:
    'You are the only admin of an organization that has other members. Make one of them an admin first, or remove them all.',
};
