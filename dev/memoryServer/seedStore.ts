import { parseISO, subDays, startOfToday } from 'date-fns';

import { seedFirm, UNREAD_PERIOD_DAYS } from '../seed/seedFirm';
import { TEST_PASSWORD } from '../seed/testLogins';
import { fastPasswordHasher } from '../server/localConfig';

import { createOrganization, createUser, enrollUser } from './accounts';
import { executeCommand } from './executeCommand';
import type { MemoryDependencies, Store } from './store';

function backdateNotifications({ notifications, surveys }: Store): void {
  const unreadStart = subDays(startOfToday(), UNREAD_PERIOD_DAYS);
  for (const notification of notifications.filterRows(({ read }) => !read)) {
    const events = surveys.findRow(notification.surveyId)?.events;
    const { at } = events?.find(({ to }) => to === notification.event) ?? notification;
    notifications.saveRow({ ...notification, at, read: parseISO(at) < unreadStart });
  }
}

export async function seedStore(dependencies: MemoryDependencies): Promise<void> {
  const { store } = dependencies;
  const passwordHash = await fastPasswordHasher.hash(TEST_PASSWORD);
  await seedFirm({
    createOrganization: (name, address) => createOrganization(store, name, address),
    createMember({ orgId, email, name, role, clientId }) {
      const user = createUser(store, { email, name, passwordHash });
      return enrollUser(store, user, orgId, { role, clientId });
    },
    saveClient: (client) => store.clients.saveRow(client),
    saveBarge: (barge) => store.barges.saveRow(barge),
    executeCommand: (actor, command) => executeCommand(dependencies, actor, command),
  });
  backdateNotifications(store);
}
