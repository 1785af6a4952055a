import * as fastCheck from 'fast-check';

import { APP_ACTIONS } from './app-actions';
import { createExpectationModel } from './expectation-model';
import { EXTERNAL_ACTIONS } from './external-actions';
import { FAULT_KINDS } from './fault-injector';
import { checkInvariants } from './invariants';
import { createSimulatedPhone } from './simulated-phone';
import { listProcessingScans } from '../../src/storage/scan-repository';

const SEQUENCE_COUNT = Number(process.env.FAULT_SEQUENCE_COUNT ?? 150);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const TIMEOUT_MILLISECONDS = SEQUENCE_COUNT * 1000;

/** Roughly the number of points that one command has for each kind of fault. */
const FAULT_POINT_COUNTS = { crash: 12, failure: 20, 'full-disk': 3, revocation: 16 };
const ACTION_WEIGHTS = { saveEvent: 3, editAndSaveEvent: 5, editEntry: 3, addDraft: 2, enterForeground: 2 };
const ACTIONS = { ...APP_ACTIONS, ...EXTERNAL_ACTIONS, recoverAndCheck };

/** Every sequence starts from a scan with an extracted draft, a saved event and an unsaved series. */
const INITIAL_STEPS = [
  { actionName: 'captureFlyer', targetSelector: 0, variantSelector: 0 },
  { actionName: 'addDraft', targetSelector: 2, variantSelector: 0 },
  { actionName: 'saveEvent', targetSelector: 1, variantSelector: 0 },
  { actionName: 'addDraft', targetSelector: 3, variantSelector: 2 },
].map((step) => ({ ...step, fault: null, concurrency: 'none' }));

const { array, constant, constantFrom, nat, oneof, option, record } = fastCheck;
const faultArbitrary = oneof(
  ...FAULT_KINDS.map((kind) => record({ kind: constant(kind), pointIndex: nat(FAULT_POINT_COUNTS[kind] - 1) })),
);
const stepArbitrary = record({
  actionName: oneof(
    ...Object.keys(ACTIONS).map((name) => ({ arbitrary: constant(name), weight: ACTION_WEIGHTS[name] ?? 1 })),
  ),
  targetSelector: nat(59),
  variantSelector: nat(419),
  fault: option(faultArbitrary, { freq: 3 }),
  concurrency: constantFrom('none', 'none', 'double-tap', 'reconciliation'),
});
const sequenceArbitrary = record({
  platform: constantFrom('ios', 'android'),
  steps: array(stepArbitrary, { maxLength: 30, size: 'max' }),
});

async function checkState({ phone, model }) {
  await checkInvariants(phone, model.exceptionDraftIds);
  await model.checkExpectations(phone);
}

async function recoverAndCheck({ phone, model }) {
  phone.device.calendar.state.permission = 'granted';
  await phone.services.lifecycle.reconcileState();
  // A scan whose one automatic resumption has failed waits for the user's Retry.
  for (const { id } of await listProcessingScans(phone.device.database)) await phone.services.scans.processScan(id);
  await checkState({ phone, model });
}

function createProperty(finishSequence) {
  return fastCheck.property(sequenceArbitrary, async ({ platform, steps }) => {
    const state = { phone: await createSimulatedPhone(platform), model: createExpectationModel() };
    try {
      for (const [stepIndex, step] of [...INITIAL_STEPS, ...steps].entries()) {
        await ACTIONS[step.actionName]({ ...state, ...step, stepIndex });
        if (step === INITIAL_STEPS.at(-1)) expect(state.phone.device.calendar.state.entries).toHaveLength(1);
      }
      await finishSequence(state);
    } finally {
      state.phone.device.database.closeConnection();
    }
  });
}

test(
  `one reconciliation restores every invariant after each of ${SEQUENCE_COUNT} random sequences`,
  () =>
    fastCheck.assert(createProperty(recoverAndCheck), {
      seed: SEED,
      numRuns: SEQUENCE_COUNT,
      plugins: [fastCheck.unbiased()],
    }),
  TIMEOUT_MILLISECONDS,
);

test('the invariants fail when the final reconciliation is skipped', async () => {
  await expect(fastCheck.assert(createProperty(checkState), { seed: SEED, endOnFailure: true })).rejects.toMatchObject({
    cause: { message: expect.stringMatching(/^Violated/) },
  });
});
