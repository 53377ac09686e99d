import { createStore } from 'zustand/vanilla';
import type { Question } from '../bank';
import type { Clock } from '../clock';
import { createOutbox } from './outbox';
import { applyChange, NO_PROGRESS } from './progress';
import { StorageFault } from './repository';
import type { RecordRepository } from './repository';
import type { Action, Progress, StoredQuestion } from './types';

interface RecordState {
  progress: Progress;
  isOpen: boolean;
  fault?: StorageFault;
  /** Rises each time something that the candidate did could not be saved at once. */
  missedSaves: number;
}

interface Parts {
  repository: RecordRepository;
  clock: Clock;
  newId(): string;
}

/**
 * The candidate's records. Screens read memory, which changes at the tap; the database follows.
 * It lives outside React, so that unsaved answers outlast a remount of the app.
 */
export function createRecordStore({ repository, clock, newId }: Parts) {
  const state = createStore<RecordState>(() => ({
    progress: NO_PROGRESS,
    isOpen: false,
    missedSaves: 0,
  }));
  const onError = (error: unknown) =>
    error instanceof StorageFault && state.setState({ fault: error });
  const outbox = createOutbox({ repository, clock, onError });
  let lastWrite: Promise<unknown> | undefined;
  let newlyGenerated: Question[] = [];

  async function load(prepare?: () => Promise<void>) {
    try {
      await prepare?.();
      // Once open, memory may be ahead of the database, so it is not replaced.
      const progress = await repository.load();
      state.setState(({ isOpen }) => ({
        ...(!isOpen && { progress }),
        isOpen: true,
        fault: undefined,
      }));
    } catch (error) {
      const fault =
        error instanceof StorageFault ? error : new StorageFault('unavailable', String(error));
      state.setState({ fault });
    }
  }

  /** `isQuiet` is for what the candidate did not do, such as the clock running: no toast, no wait. */
  function perform(action: Action, { isQuiet = false } = {}) {
    const { progress } = state.getState();
    const change = action(progress, { now: clock.now(), newId });
    if (!change) return undefined;

    const isWaitedFor = !isQuiet && !outbox.isBehind();
    const write = outbox.send(change).then(isSaved => {
      if (lastWrite === write) lastWrite = undefined;
      if (!isSaved && !isQuiet)
        state.setState(({ missedSaves }) => ({ missedSaves: missedSaves + 1 }));
    });
    if (isWaitedFor) lastWrite = write;
    if (change.generated?.length) newlyGenerated = change.generated;
    state.setState({ progress: applyChange(progress, change) });
    return change;
  }

  const unsavedQuestions = () => outbox.unsaved().flatMap(change => change.generated ?? []);

  /** Damage may first show in a read, long after start-up. */
  function watched<T>(read: Promise<T>) {
    read.catch(onError);
    return read;
  }

  async function readGenerated(ids: readonly string[]): Promise<StoredQuestion[]> {
    const unsaved = unsavedQuestions().filter(({ id }) => ids.includes(id));
    return [
      ...(await watched(repository.readGenerated(ids))),
      ...unsaved.map(question => ({ question })),
    ];
  }

  const reset = ({ keepBookmarks }: { keepBookmarks: boolean }) =>
    perform(progress => {
      const bookmarks = keepBookmarks ? progress.bookmarks : [];
      const generated = unsavedQuestions().filter(({ id }) =>
        bookmarks.some(one => one.questionId === id),
      );
      return { wipe: true, bookmarks, generated };
    });

  return {
    state,
    perform,
    reset,
    open: () => load(),
    reopen: () => load(repository.release),
    startAfresh: () =>
      load(async () => {
        await repository.discard();
        reset({ keepBookmarks: false });
      }),
    saveUnsaved: outbox.flush,
    /** Goes on once the last step is saved, is two seconds old, or has failed. */
    afterSaving(goOn: () => void) {
      if (lastWrite) lastWrite.then(goOn);
      else goOn();
    },
    readRun: (sessionId: string) => watched(repository.readRun(sessionId)),
    readGenerated,
    /** A question of the run that was started last, without a trip to the database. */
    peekGenerated: (id: string) => newlyGenerated.find(question => question.id === id),
  };
}

export type RecordStore = ReturnType<typeof createRecordStore>;
