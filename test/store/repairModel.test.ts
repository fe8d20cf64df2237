import * as fc from 'fast-check';

import { STAGES, type Repair } from '@/domain/model';

import { FakeStorage } from '../fakes/storage';
import { createRepairDetails, NOW } from '../support/records';
import { flushPromises, openStore, type TestStore } from '../support/store';

interface ModelJob {
  id: string;
  ticketNumber: number;
  stageIndex: number;
  eventNotes: string[];
  fault: string;
}

interface Model {
  jobs: ModelJob[];
  ticketCount: number;
}

interface Command {
  kind: 'create' | 'edit' | 'delete' | keyof typeof STEPS;
  jobSelector: number;
  writeFails: boolean;
  clockOffsetHours: number;
}

const STEPS = { advance: 1, stepBack: -1, addNote: 0 } as const;

const arbitraryCommand: fc.Arbitrary<Command> = fc.record({
  // "advance" is weighted so that jobs regularly reach Delivered.
  kind: fc.oneof(
    { arbitrary: fc.constant('advance'), weight: 4 },
    { arbitrary: fc.constantFrom('create', 'edit', 'delete', 'stepBack', 'addNote'), weight: 5 },
  ),
  jobSelector: fc.nat(),
  writeFails: fc.constantFrom(false, false, false, false, true),
  clockOffsetHours: fc.integer({ min: -48, max: 48 }),
});

/** Returns the store call for `command` and the model update expected when its write succeeds. */
function planCommand(
  store: TestStore,
  model: Model,
  { kind, jobSelector }: Command,
  label: string,
) {
  const job = model.jobs[jobSelector % model.jobs.length];

  if (kind === 'create' || !job) {
    return {
      runAction: () => store.saveRepair(label, createRepairDetails()),
      updateModel() {
        model.ticketCount += 1;
        model.jobs.push({
          id: label,
          ticketNumber: model.ticketCount,
          stageIndex: 0,
          eventNotes: [''],
          fault: '',
        });
      },
    };
  }
  if (kind === 'edit') {
    return {
      runAction: () => store.saveRepair(job.id, createRepairDetails({ fault: label })),
      updateModel() {
        job.fault = label;
      },
    };
  }
  if (kind === 'delete') {
    return {
      runAction: () => store.deleteRepair(job.id),
      updateModel() {
        model.jobs = model.jobs.filter(({ id }) => id !== job.id);
      },
    };
  }
  const step = STEPS[kind];
  return {
    runAction: () => store.moveStage(job.id, { from: STAGES[job.stageIndex], step, note: label }),
    updateModel() {
      if (STAGES[job.stageIndex + step] === undefined) return;
      job.stageIndex += step;
      job.eventNotes.push(label);
    },
  };
}

async function runCommands(platform: 'android' | 'ios', commands: Command[]) {
  const store = await openStore({ storage: new FakeStorage(platform) });
  const model: Model = { jobs: [], ticketCount: 0 };

  for (const [index, command] of commands.entries()) {
    const { runAction, updateModel } = planCommand(store, model, command, `command-${index}`);
    store.clock.now = new Date(NOW.getTime() + command.clockOffsetHours * 3_600_000);
    // Infinity also clears a fault that the previous command did not reach.
    store.storage.inject('fail', command.writeFails ? 1 : Infinity);
    await Promise.allSettled([runAction()]);
    await flushPromises();
    if (!command.writeFails) updateModel();
  }

  const reopened = await store.reopenStore();
  return {
    model,
    memoryRepairs: store.getUserData().repairs,
    storedRepairs: reopened.getUserData().repairs,
  };
}

function checkProperty(assertResult: (result: Awaited<ReturnType<typeof runCommands>>) => void) {
  return fc.assert(
    fc.asyncProperty(
      fc.constantFrom('android', 'ios'),
      fc.array(arbitraryCommand, { minLength: 20, maxLength: 60 }),
      async (platform, commands) => assertResult(await runCommands(platform, commands)),
    ),
  );
}

function toModelJob({ id, ticketNo, stage, history, fault }: Repair): ModelJob {
  return {
    id,
    ticketNumber: Number(ticketNo.slice(2)),
    stageIndex: STAGES.indexOf(stage),
    eventNotes: history.map(({ note }) => note),
    fault,
  };
}

describe('after any sequence of commands, failed writes and clock changes', () => {
  test('stored jobs match the model, which never reuses a ticket number', async () => {
    await checkProperty(({ storedRepairs, model }) => {
      expect(storedRepairs.map(toModelJob)).toEqual(model.jobs);
    });
  });

  test('jobs in memory equal jobs in storage', async () => {
    await checkProperty(({ memoryRepairs, storedRepairs }) => {
      expect(memoryRepairs).toEqual(storedRepairs);
    });
  });

  test('each event starts at the stage where the previous event ended', async () => {
    await checkProperty(({ storedRepairs }) => {
      for (const { history } of storedRepairs) {
        const previousStages = history.slice(0, -1).map(({ toStage }) => toStage);
        expect(history.map(({ fromStage }) => fromStage)).toEqual([null, ...previousStages]);
      }
    });
  });

  test('no event skips a stage', async () => {
    await checkProperty(({ storedRepairs }) => {
      for (const { fromStage, toStage } of storedRepairs.flatMap(({ history }) => history)) {
        const distance = STAGES.indexOf(toStage) - STAGES.indexOf(fromStage ?? 'Received');
        expect([-1, 0, 1]).toContain(distance);
      }
    });
  });

  test('the history ends at the stage of the job', async () => {
    await checkProperty(({ storedRepairs }) => {
      for (const { history, stage } of storedRepairs) expect(history.at(-1)!.toStage).toBe(stage);
    });
  });

  test('deliveredAt is set exactly when the stage is Delivered', async () => {
    await checkProperty(({ storedRepairs }) => {
      for (const { history, stage, deliveredAt } of storedRepairs) {
        const lastTransition = history.findLast((event) => event.fromStage !== event.toStage)!;
        expect(deliveredAt).toBe(stage === 'Delivered' ? lastTransition.at : null);
      }
    });
  });
});
