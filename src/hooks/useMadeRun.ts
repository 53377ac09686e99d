import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useServices } from '../context';
import type { Services } from '../context';
import type { Question } from '../modules/bank';
import { dayOf, seedFrom } from '../modules/clock';
import type { RunKind } from '../modules/exam';
import { createRandom } from '../modules/random';
import type { Progress } from '../modules/records';
import { useGo } from './useGo';
import type { How } from './useGo';

/** After the screen is painted, and well before it has been read. */
const AHEAD_DELAY_MS = 200;

async function make({ bank, records, clock, teaching }: Services, kind: RunKind, like?: Question) {
  const course = await teaching.load();
  const { progress } = records.state.getState();
  const random = createRandom(seedFrom(clock));
  return course.questionsFor(kind, {
    progress,
    bank: bank.questions,
    now: clock.now(),
    random,
    like,
  });
}

interface Options {
  how?: How;
  /** For a single question: the one that it should resemble. */
  like?: Question;
  made?: Promise<Question[]>;
}

/** Starts a run on questions that the course makes. */
export function useStartMade() {
  const services = useServices();
  const go = useGo();
  const { showBoundary } = useErrorBoundary();
  return (kind: RunKind, { how, like, made }: Options = {}) =>
    (made ?? make(services, kind, like))
      .then(questions => go.start({ ...kind, questions, isTimed: kind.mode === 'trial' }, how))
      .catch(showBoundary);
}

/** The same for a screen's main action: its questions are made while the screen is being read. */
export function useMadeRun({ mode, subject }: RunKind, isLikely: boolean) {
  const services = useServices();
  const start = useStartMade();
  const ahead = useRef<{ progress: Progress; day: string; made: Promise<Question[]> }>(undefined);

  const current = useCallback(() => {
    const { progress } = services.records.state.getState();
    const day = dayOf(services.clock.now());
    if (ahead.current?.progress !== progress || ahead.current.day !== day) {
      ahead.current = { progress, day, made: make(services, { mode, subject }) };
      // A failure is reported only if the run is really asked for, which then tries again.
      ahead.current.made.catch(() => (ahead.current = undefined));
    }
    return ahead.current.made;
  }, [services, mode, subject]);

  useFocusEffect(
    useCallback(
      () => (isLikely ? services.clock.after(AHEAD_DELAY_MS, current) : undefined),
      [isLikely, services, current],
    ),
  );

  return () => start({ mode, subject }, { made: current() });
}
