import type { Adapters } from '../../src/ports/adapters';
import type { FakeAdapters } from '../fakes/create-fake-adapters';

/**
 * `crash` ends the process: no later call has an effect. `failure` rejects one call. `full-disk` rejects every
 * write until the fault is cleared. `revocation` withdraws calendar access.
 */
export const FAULT_KINDS = ['crash', 'failure', 'full-disk', 'revocation'] as const;

export interface Fault {
  kind: (typeof FAULT_KINDS)[number];
  /** Index among the points at which a fault of this kind can occur. */
  pointIndex: number;
}

interface FaultInjector {
  /** The adapters of one process. */
  adapters: Adapters;
  setFault: (fault: Fault | null) => void;
  /** Returns the point at which the current fault occurred, such as `after createEvent`. */
  getTriggeredPoint: () => string | null;
}

const WRAPPED_PORTS = ['calendar', 'database', 'imagePicker', 'imageStore', 'notificationScheduler', 'textRecognizer'];
const SYNCHRONOUS_CALLS = ['resolveImageUri', 'subscribeToTaps'];
const SQL_CALLS = ['executeScript', 'executeSql', 'queryRows'];
const DISK_WRITES = ['COMMIT', 'saveImage'];
/** Calls of several native steps, which can reject although they have had an effect. */
const NON_ATOMIC_WRITES = ['createEvent', 'saveImage', 'scheduleNotification', 'updateEvent'];
const DELETIONS = ['cancelNotification', 'deleteEvent', 'deleteImage', 'deleteTemporaryFiles'];
const SIDE_EFFECTS = [...DISK_WRITES, ...NON_ATOMIC_WRITES, ...DELETIONS, 'createLocalCalendar'];

function canFaultOccur({ kind }: Fault, phase: 'before' | 'after', callName: string): boolean {
  if (kind === 'crash') return SIDE_EFFECTS.includes(callName);
  if (kind === 'full-disk') return phase === 'before' && DISK_WRITES.includes(callName);
  return phase === 'before' ? !SQL_CALLS.includes(callName) : NON_ATOMIC_WRITES.includes(callName);
}

export function createFaultInjector(device: FakeAdapters): FaultInjector {
  let fault: Fault | null = null;
  let pointCount = 0;
  let triggeredPoint: string | null = null;

  function visitFaultPoint(phase: 'before' | 'after', callName: string): void {
    if (fault === null) return;
    const isEligible = canFaultOccur(fault, phase, callName);
    if (triggeredPoint === null && isEligible && pointCount++ === fault.pointIndex) {
      triggeredPoint = `${phase} ${callName}`;
      if (fault.kind === 'failure') throw new Error(`Injected failure ${triggeredPoint}`);
      if (fault.kind === 'revocation') device.calendar.state.permission = 'denied';
    }
    if (triggeredPoint === null) return;
    if (fault.kind === 'crash') throw new Error(`Injected crash ${triggeredPoint}`);
    if (fault.kind === 'full-disk' && isEligible) throw new Error('database or disk is full');
  }

  function wrapMember([name, member]: [string, unknown]): [string, unknown] {
    if (typeof member !== 'function' || SYNCHRONOUS_CALLS.includes(name)) return [name, member];
    async function callMember(...parameters: unknown[]): Promise<unknown> {
      const callName = parameters[0] === 'COMMIT' ? 'COMMIT' : name;
      visitFaultPoint('before', callName);
      const result = await (member as (...values: unknown[]) => unknown)(...parameters);
      visitFaultPoint('after', callName);
      return result;
    }
    return [name, callMember];
  }

  const ports = Object.entries(device).map(([name, port]) => [
    name,
    WRAPPED_PORTS.includes(name) ? Object.fromEntries(Object.entries(port).map(wrapMember)) : port,
  ]);
  return {
    adapters: Object.fromEntries(ports),
    setFault(nextFault) {
      fault = nextFault;
      pointCount = 0;
      triggeredPoint = null;
    },
    getTriggeredPoint: () => triggeredPoint,
  };
}
