import type { Clock } from '../clock';
import type { RecordRepository } from './repository';
import type { Change } from './types';

const SLOW_WRITE_MS = 2000;
const RETRY_PAUSE_MS = 5000;

interface Parcel {
  change: Change;
  /** Only the first call counts: when it is saved, or when it fails or turns out slow. */
  settle(isSaved: boolean): void;
}

interface Parts {
  repository: Pick<RecordRepository, 'save'>;
  clock: Clock;
  onError(error: unknown): void;
}

/** Carries changes to the database in order, and keeps each until it has arrived. */
export function createOutbox({ repository, clock, onError }: Parts) {
  let parcels: Parcel[] = [];
  let isWriting = false;
  /** A write failed or was slow, and what it carried is still unsaved. */
  let isBehind = false;
  let cancelRetry = () => {};

  function fallBehind() {
    isBehind = true;
    parcels.forEach(parcel => parcel.settle(false));
  }

  /**
   * One change a transaction: writing the latest twice is harmless, but replaying several is not.
   * A first try gives up when it is slow; a retry takes as long as it needs.
   */
  async function write(parcel: Parcel) {
    const isRetry = isBehind;
    const waiting = parcels;
    try {
      await repository.save([parcel.change], () => isBehind && !isRetry);
    } catch (error) {
      onError(error);
      fallBehind();
      return { goOn: parcels !== waiting };
    }
    parcels = parcels.filter(other => other !== parcel);
    isBehind &&= parcels.length > 0;
    parcel.settle(true);
    return { goOn: true };
  }

  async function flush() {
    if (isWriting) return;
    isWriting = true;
    cancelRetry();
    while (parcels[0] && (await write(parcels[0])).goOn);
    isWriting = false;
    if (parcels.length) cancelRetry = clock.after(RETRY_PAUSE_MS, flush);
  }

  /** Resolves within two seconds, to whether the change was saved by then. */
  function send(change: Change): Promise<boolean> {
    if (change.wipe) {
      parcels.forEach(parcel => parcel.settle(true));
      parcels = [];
    }
    return new Promise(resolve => {
      const cancelDeadline = clock.after(SLOW_WRITE_MS, fallBehind);
      const settle = (isSaved: boolean) => {
        cancelDeadline();
        resolve(isSaved);
      };
      parcels = [...parcels, { change, settle }];
      flush();
    });
  }

  return {
    send,
    flush,
    isBehind: () => isBehind,
    unsaved: () => parcels.map(parcel => parcel.change),
  };
}
