import type { Mutex } from 'async-mutex';

import type { ServiceContext } from '../service-context';

/** The dependencies of the functions that queue their own tasks. */
export interface SyncContext extends ServiceContext {
  /** Runs saves, deletions and the steps of a reconciliation one at a time, in call order. */
  queue: Mutex;
}
