import { memo } from 'react';
import { Explanation } from '../../../components/organisms';
import { useExplanationLinks, useUnsure } from '../../../hooks';
import type { Question } from '../../../modules/bank';
import type { Answer } from '../../../modules/records';

export const Feedback = memo(({ question, answer }: { question: Question; answer: Answer }) => {
  const links = useExplanationLinks();
  const unsure = useUnsure(question, answer.sessionId);
  return <Explanation question={question} chosen={answer.chosen} unsure={unsure} {...links} />;
});
