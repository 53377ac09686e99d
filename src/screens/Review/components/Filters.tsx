import { FilterPills } from '../../../components/molecules';
import { useWording } from '../../../config';
import { EXAM_NUMBERS, TOPICS } from '../../../modules/bank';
import type { ReviewFilter } from '../../../modules/exam';

interface Props {
  filter: ReviewFilter;
  onChange(filter: ReviewFilter): void;
}

export function Filters({ filter, onChange }: Props) {
  const { common, lists, topics } = useWording();
  return (
    <>
      <FilterPills
        name={lists.byTopic}
        selected={filter.topic}
        onSelect={topic => onChange({ ...filter, topic })}
        options={[
          { value: undefined, label: lists.allTopics },
          ...TOPICS.map(value => ({ value, label: topics[value], testID: `filter-${value}` })),
        ]}
      />
      <FilterPills
        name={lists.byExam}
        selected={filter.examNo}
        onSelect={examNo => onChange({ ...filter, examNo })}
        options={[
          { value: undefined, label: lists.allExams },
          ...EXAM_NUMBERS.map(value => ({
            value,
            label: common.paper(value),
            testID: `filter-exam-${value}`,
          })),
        ]}
      />
    </>
  );
}
