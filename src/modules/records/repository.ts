import type { Change, Progress, Run, StoredQuestion } from './types';

export type FaultKind = 'damaged' | 'newer' | 'inUse' | 'unavailable';

/** The records cannot be used at all. Any other error may pass. */
export class StorageFault extends Error {
  readonly kind: FaultKind;

  constructor(kind: FaultKind, detail: string) {
    super(detail);
    this.kind = kind;
  }
}

export interface RecordRepository {
  load(): Promise<Progress>;
  /** One transaction. It rolls back if `isGivenUp` holds when the time comes to commit. */
  save(changes: readonly Change[], isGivenUp: () => boolean): Promise<void>;
  readRun(sessionId: string): Promise<Run | undefined>;
  readGenerated(ids: readonly string[]): Promise<StoredQuestion[]>;
  /** Lets go of a database that would not open, so that the next `load` tries anew. */
  release(): Promise<void>;
  /** Deletes a damaged database. */
  discard(): Promise<void>;
}
