import type { Role } from '@bargemark/domain';

export const TEST_ORGANIZATION_NAME = 'Rhine Marine Surveys';
export const TEST_PASSWORD = 'bargemark-dev';

export interface TestLogin {
  role: Role;
  name: string;
  email: string;
}

/** The accounts of the seeded firm. All have `TEST_PASSWORD`. */
export const TEST_LOGINS = {
  surveyor: { role: 'surveyor', name: 'Marta de Vries', email: 'surveyor@example.com' },
  secondSurveyor: { role: 'surveyor', name: 'Jonas Keller', email: 'surveyor2@example.com' },
  broker: { role: 'broker', name: 'Pieter Janssen', email: 'broker@example.com' },
  client: { role: 'client', name: 'Sabine Albrecht', email: 'client@example.com' },
  secondClient: { role: 'client', name: 'Thomas Verbeek', email: 'client2@example.com' },
  thirdClient: { role: 'client', name: 'Claire Dumont', email: 'client3@example.com' },
  admin: { role: 'admin', name: 'Ingrid Bakker', email: 'admin@example.com' },
} satisfies Record<string, TestLogin>;
