import type { ExpectationModel } from './expectation-model';
import type { Fault } from './fault-injector';
import type { SimulatedPhone } from './simulated-phone';
import type { EventTiming } from '../../src/domain/time';

/** The generated parameters of one action. Selectors are reduced modulo the number of choices. */
interface Step {
  actionName: string;
  targetSelector: number;
  variantSelector: number;
  fault: Fault | null;
  concurrency: 'none' | 'double-tap' | 'reconciliation';
}

export interface ActionContext extends Step {
  phone: SimulatedPhone;
  model: ExpectationModel;
  stepIndex: number;
}

export type Action = (context: ActionContext) => unknown;

const START_HOUR_OFFSETS = [-2, 1, 2, 26, 300];
const MILLISECONDS_PER_MINUTE = 60_000;

export function selectItem<Item>(items: readonly Item[], selector: number): Item {
  return items[selector % items.length]!;
}

/** Returns a word that no other step produces and that contains no other step's word. */
export function createUniqueTitle({ stepIndex }: ActionContext): string {
  return `Gala${String.fromCharCode(97 + Math.floor(stepIndex / 26), 97 + (stepIndex % 26))}`;
}

/** Returns a one-hour timing whose minute no other step produces. The clock advances by whole hours only. */
export function createUniqueTiming({ phone, stepIndex, targetSelector }: ActionContext): EventTiming {
  const minuteOffset = selectItem(START_HOUR_OFFSETS, targetSelector) * 60 + stepIndex;
  const start = Date.parse(phone.device.clock.getCurrentTime()) + minuteOffset * MILLISECONDS_PER_MINUTE;
  const end = start + 60 * MILLISECONDS_PER_MINUTE;
  return { allDay: false, start: new Date(start).toISOString(), end: new Date(end).toISOString() };
}
