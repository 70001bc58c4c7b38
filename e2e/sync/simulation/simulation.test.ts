import fc from 'fast-check';

import { fetchServerSurveys } from '../../support/firm';
import { closePhones } from '../support/phone';

import {
  expectConvergence,
  expectDisplayedEventsOnly,
  expectItemsAppliedOnce,
  expectNoLostEdit,
  expectOnlyVisibleSurveys,
} from './invariants';
import { resolveNextProblem } from './recoveryActions';
import { deliverDelayedRequests, runStep } from './runStep';
import { scheduleArbitrary, type Step } from './schedule';
import { createWorld, type Counts, type World } from './world';

const RUN_COUNT = Number(process.env.SIMULATION_RUNS ?? 8);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const TIMEOUT_PER_RUN_MS = 60_000;
const MAX_PROBLEM_COUNT = 100;
const REQUIRED_OUTCOMES = ['response: version_conflict', 'response: not_found', 'event: approved'];

/** Every schedule starts with one draft on both of the surveyor's phones. */
const INITIAL_STEPS: Step[] = [
  { actor: 'surveyorA', action: 'createSurvey', choice: 0, faults: [] },
  { actor: 'surveyorB', action: 'syncNow', choice: 0, faults: [] },
];

/** Syncs every phone twice without faults: once to push, and once to pull what the others pushed. */
async function syncAndCheck(world: World) {
  const phones = Object.values(world.phones);
  for (const phone of [...phones, ...phones]) await phone.syncNow();

  const serverSurveys = await fetchServerSurveys(world.firm);
  await expectConvergence(world);
  await expectNoLostEdit(world, serverSurveys);
  expectDisplayedEventsOnly(world, serverSurveys);
  expectItemsAppliedOnce(world, serverSurveys);
  return serverSurveys;
}

/** No refusal is a dead end: correcting and keeping alone empty every outbox. */
async function resolveAllProblems(world: World) {
  let problemCount = 0;
  for (const phone of Object.values(world.phones)) {
    while (problemCount < MAX_PROBLEM_COUNT && (await resolveNextProblem(world, phone)))
      problemCount++;
    expect(await phone.listOutbox()).toEqual([]);
    expect(await phone.listConflictCopies()).toEqual([]);
  }
  return problemCount;
}

async function runSchedule(schedule: Step[], counts: Counts) {
  const world = await createWorld(counts);
  for (const step of [...INITIAL_STEPS, ...schedule]) {
    await runStep(world, step);
    if (step.actor !== 'admin') await expectOnlyVisibleSurveys(world, step.actor);
  }
  await deliverDelayedRequests(world);

  const serverSurveys = await syncAndCheck(world);
  const problemCount = await resolveAllProblems(world);
  if (problemCount > 0) await syncAndCheck(world);

  world.addCount('steps', schedule.length);
  world.addCount('recovery: after the last step', problemCount);
  for (const { events, photos } of serverSurveys) {
    world.addCount('photos', photos.length);
    for (const event of events) world.addCount(`event: ${event.to}`);
  }
}

test(
  'phones converge on the server, and lose and duplicate nothing, under random faults',
  async () => {
    const counts: Counts = {};
    const property = fc.asyncProperty(scheduleArbitrary, (schedule) =>
      runSchedule(schedule, counts).finally(closePhones),
    );

    await fc.assert(property, {
      numRuns: RUN_COUNT,
      seed: SEED,
      unbiased: true,
      includeErrorInReport: true,
      endOnFailure: true,
    });

    if (process.env.SIMULATION_RUNS) {
      console.table(Object.fromEntries(Object.entries(counts).sort()));
    }
    // Schedules that reach no conflict, refusal or approval would prove little.
    expect(Object.keys(counts)).toEqual(expect.arrayContaining(REQUIRED_OUTCOMES));
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
