import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useServices } from '../../../context';
import { useGo, useKeys, useProgress } from '../../../hooks';
import type { OpenRun } from '../../../hooks';
import type { Label } from '../../../modules/bank';
import { answerQuestion, questionAt } from '../../../modules/exam';

/** Which question is up, and what the candidate can do with it. */
export function useTurns({ run: { session, answers }, questions }: OpenRun) {
  const { bank, records, skills: taught } = useServices();
  const go = useGo();
  const [index, setIndex] = useState(() => questions.findIndex(({ id }) => !answers[id]));
  const question = questionAt(questions, index);
  const answer = answers[question.id];
  const isLast = index === questions.length - 1;

  const [noteRead, setNoteRead] = useState<string>();
  const isMet = useProgress(
    ({ skills }) => session.mode !== 'study' || !question.skill || question.skill in skills,
  );
  const newSkill =
    isMet || noteRead === question.skill
      ? undefined
      : taught.find(({ id }) => id === question.skill)?.id;
  const closeNote = () => setNoteRead(newSkill);

  const choose = useLatestCallback((chosen: Label) => {
    records.perform(answerQuestion(session.id, { question, chosen }, bank.exists));
  });

  function moveOn() {
    if (!isLast) setIndex(index + 1);
    else if (session.mode === 'single') go.back();
    else go.toRun(session, 'replace');
  }
  const next = useLatestCallback(() => answer && records.afterSaving(moveOn));
  const quit = useLatestCallback(() => go.quit(session));

  useKeys({
    back: quit,
    enter: newSkill ? closeNote : next,
    choice(at) {
      const choice = question.choices[at];
      if (choice && !newSkill) choose(choice.label);
    },
  });

  return { index, question, answer, isLast, newSkill, closeNote, choose, next, quit };
}
