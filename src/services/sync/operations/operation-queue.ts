import { Mutex } from 'async-mutex';

import type { Connection } from '../../../storage/connection';
import type { Transaction } from '../../../storage/sql';
import type { ServiceContext } from '../../service-context';

type Cancellation = (transaction: Transaction) => Promise<void>;

interface OperationQueue {
  /** Runs `task` after every earlier task. Rejects without running it while a cancellation cannot be committed. */
  runExclusive: <Result>(task: () => Promise<Result>) => Promise<Result>;
  /**
   * Commits the write that prevents the replay of a failed operation. Never rejects: the failure may be a full disk,
   * in which case the write is retried before each later task.
   */
  commitCancellation: (cancellation: Cancellation) => Promise<void>;
}

/** The dependencies of every save, deletion and reconciliation. */
export interface SyncContext extends ServiceContext {
  queue: OperationQueue;
}

export function createOperationQueue(connection: Connection): OperationQueue {
  const mutex = new Mutex();
  const cancellations = new Set<Cancellation>();

  async function flushCancellations(): Promise<void> {
    for (const cancellation of cancellations) {
      await connection.runTransaction(cancellation);
      cancellations.delete(cancellation);
    }
  }

  return {
    runExclusive: (task) => mutex.runExclusive(() => flushCancellations().then(task)),
    async commitCancellation(cancellation) {
      cancellations.add(cancellation);
      await flushCancellations().catch(() => undefined);
    },
  };
}
