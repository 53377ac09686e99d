import { useMemo, useState } from 'react';
import { useWording } from '../../../config';
import { createRandom } from '../../../modules/random';
import type { Teaching } from '../../../modules/teaching';
import type { Exercise, Level, Outcome, Spot } from '../../../modules/trainer';
import type { Tone } from '../../../theme';

export interface Task {
  trainer: Teaching['trainer'];
  level: Level;
  seed: number;
}

/** What the last tap led to. */
interface Reply {
  text?: string;
  /** A step has begun, so its rule follows the text. */
  isNewStep?: boolean;
  tone?: Tone;
  picked?: string;
  hinted?: string[];
}

export function useExercise({ trainer, level, seed }: Task) {
  const wording = useWording().trainer;
  const [blank] = useState(() =>
    trainer.startExercise(trainer.levelCircuit(level, createRandom(seed))),
  );
  const [moves, setMoves] = useState<Exercise[]>([]);
  const [reply, setReply] = useState<Reply>({ text: wording.howTo, isNewStep: true });
  const exercise = moves.at(-1) ?? blank;
  const view = useMemo(() => trainer.exerciseView(exercise), [trainer, exercise]);

  function take({ ok, message, exercise: after }: Outcome) {
    if (ok) setMoves([...moves, after]);
    setReply({
      text: message,
      tone: ok ? 'correct' : 'wrong',
      isNewStep: after.stepsDone > exercise.stepsDone,
    });
  }
  const check = () => take(trainer.checkStep(exercise));

  const rule = view.steps[exercise.stepsDone]?.text;
  const said = reply.text ? [reply.text, reply.isNewStep && rule] : [rule ?? wording.lit(view.lit)];

  return {
    view,
    reply: { ...reply, text: said.filter(Boolean).join('\n') },
    circuit: blank.circuit,
    stepsDone: exercise.stepsDone,
    check,
    tapTerminal({ id, name }: Spot) {
      if (!reply.picked) setReply({ text: wording.picked(name), picked: id, hinted: reply.hinted });
      else if (reply.picked === id) setReply({});
      else take(trainer.joinTerminals(exercise, reply.picked, id));
    },
    tapSwitch({ id }: Spot) {
      setMoves([trainer.flipSwitch(exercise, id)]);
      setReply({});
    },
    hint() {
      const hint = trainer.hintFor(exercise);
      if (hint) setReply({ text: hint.message, tone: 'info', hinted: [hint.from, hint.to] });
      else check();
    },
    canUndo: moves.length > 0,
    undo() {
      setMoves(moves.slice(0, -1));
      setReply({});
    },
  };
}
