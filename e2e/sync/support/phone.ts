import { createFakeClock } from '@bargemark/dev/fakes/fakeClock';
import { createFakeCrashReporter } from '@bargemark/dev/fakes/fakeSystem';
import { postSignIn } from '@bargemark/mobile/api/auth';
import { listConflictCopies } from '@bargemark/mobile/core/database/conflictCopies';
import { listOutboxEntries } from '@bargemark/mobile/core/database/outbox';
import {
  selectRecords,
  type Entity,
  type EntityRecords,
} from '@bargemark/mobile/core/database/records';
import { createAppServices } from '@bargemark/mobile/services/appServices';
import { findSurvey, selectSurveys } from '@bargemark/mobile/services/surveys/surveyQueries';

import type { Account } from '../../support/server/testControl';
import { createTestDevice } from '../../support/testDevice';

import { createNetwork } from './network';

const openPhones: Phone[] = [];

/** The app's services without screens, on a device whose clock and network the test controls. */
export class Phone {
  readonly device;
  readonly network;
  services;

  constructor(startTime = new Date()) {
    this.device = createTestDevice({ clock: createFakeClock(startTime) });
    this.network = createNetwork(this.device.axios);
    this.services = createAppServices({ ...this.device });
    openPhones.push(this);
  }

  get sessionState() {
    return this.services.session.store.getState();
  }

  get context() {
    const state = this.sessionState;
    if (state.status !== 'signedIn') throw new Error(`The session is ${state.status}`);
    return state.context;
  }

  setOnline(isOnline: boolean) {
    this.device.connectivity.setOnline(isOnline);
  }

  async waitUntilIdle() {
    const { statusStore } = this.context.sync;
    if (!statusStore.getState().isSyncing) return;
    await new Promise<void>((resolve) => {
      const unsubscribe = statusStore.subscribe(({ isSyncing }) => {
        if (isSyncing) return;
        unsubscribe();
        resolve();
      });
    });
  }

  /** Goes online, and does what "Sync now" does. */
  async syncNow() {
    const { sync } = this.context;
    await this.waitUntilIdle();
    this.setOnline(true);
    await sync.syncAllItems();
  }

  /** Syncs with a session that the server no longer has. */
  async syncUntilSignedOut() {
    await this.syncNow();
    // Session operations run in order, so this one resolves after the clean-up.
    await this.services.session.restoreSession();
  }

  async advanceTime(durationMs: number) {
    await this.waitUntilIdle();
    this.device.clock.advanceTime(durationMs);
    await this.waitUntilIdle();
  }

  async signIn({ email, password }: Account) {
    const { session, publicHttp } = this.services;
    await session.startSession(await postSignIn(publicHttp, { email, password }));
  }

  /** Ends the process: a sync in progress stores nothing more. The next process is not started. */
  async killApp() {
    const state = this.sessionState;
    // The killed process fails on its closed database, and reports that to its own reporter.
    const { reportedErrors } = this.device.crashReporter;
    this.device.crashReporter = createFakeCrashReporter();
    this.device.crashReporter.reportedErrors.push(...reportedErrors);
    this.services = createAppServices({ ...this.device });
    if (state.status !== 'signedIn') return;
    void state.context.sync.stop();
    await state.context.database.close();
  }

  async restartApp() {
    await this.killApp();
    await this.services.session.restoreSession();
  }

  findSurvey(surveyId: string) {
    return this.context.database.read((reader) => findSurvey(reader, surveyId));
  }

  listSurveys() {
    return this.context.database.read((reader) => selectSurveys(reader, 'TRUE', []));
  }

  listRecords<E extends Entity>(entity: E) {
    return this.context.database.read((reader) =>
      selectRecords<EntityRecords[E]>(reader, `SELECT record FROM ${entity} ORDER BY id`),
    );
  }

  listOutbox() {
    return this.context.database.read(listOutboxEntries);
  }

  async listRefusals() {
    return (await this.listOutbox()).filter((entry) => entry.lastError !== null);
  }

  listConflictCopies() {
    return this.context.database.read(listConflictCopies);
  }
}

/** Returns a synced phone that is signed in as `account`, with an empty request log. */
export async function startPhone(account: Account, startTime?: Date) {
  const phone = new Phone(startTime);
  await phone.signIn(account);
  await phone.syncNow();
  phone.network.requests = [];
  return phone;
}

export async function startOfflinePhone(account: Account) {
  const phone = await startPhone(account);
  phone.setOnline(false);
  return phone;
}

/** Releases every phone, and fails if one of them reported an unexpected error. */
export async function closePhones() {
  const phones = openPhones.splice(0);
  for (const phone of phones) await phone.killApp();
  expect(phones.flatMap((phone) => phone.device.crashReporter.reportedErrors)).toEqual([]);
}
