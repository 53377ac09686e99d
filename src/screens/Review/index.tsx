import { useMemo, useState } from 'react';
import { ActionButton } from '../../components/atoms';
import { Message } from '../../components/molecules';
import { QuestionListPage } from '../../components/templates';
import { useWording } from '../../config';
import { useServices } from '../../context';
import { useGo, useProgress, useQuestionList, useResume } from '../../hooks';
import { reviewSet } from '../../modules/exam';
import type { ReviewFilter } from '../../modules/exam';
import { Filters } from './components/Filters';

/** Drill mistakes have no ceiling, so a run takes the newest few. */
const DRILL_RUN = 20;

export function Review() {
  const { bank } = useServices();
  const { lists, tabs } = useWording();
  const go = useGo();
  const [filter, setFilter] = useState<ReviewFilter>({});
  const statuses = useProgress(progress => progress.statuses);
  const drill = useProgress(progress => progress.drillMistakes);
  const total = reviewSet(statuses, bank.questions).length;
  const matching = useMemo(
    () => reviewSet(statuses, bank.questions, filter).map(question => question.id),
    [statuses, bank, filter],
  );

  const list = useQuestionList({ bank: matching, drill }, total);
  const isBank = list.section === 'bank';
  const mode = isBank ? 'review' : 'drillReview';
  const questions = isBank ? matching : drill.slice(0, DRILL_RUN);

  return (
    <QuestionListPage
      {...list}
      title={tabs.Review}
      filters={isBank && total > 0 && <Filters filter={filter} onChange={setFilter} />}
      resume={useResume({ mode })}
      start={{
        testID: 'start-review',
        label: lists.withCount(lists.startReview, questions.length),
        onPress: () => go.start({ mode, questions }),
      }}
      whenEmpty={
        total ? (
          <Message icon="search" title={lists.noMatch} hint={lists.noMatchHint}>
            <ActionButton label={lists.clearFilter} look="soft" onPress={() => setFilter({})} />
          </Message>
        ) : (
          <Message icon="repeat" title={lists.noMistakes} hint={lists.noMistakesHint}>
            <ActionButton label={lists.toExams} onPress={() => go.toTab('Home')} />
          </Message>
        )
      }
    />
  );
}
