import type { ReactElement, ReactNode } from 'react';
import { useWording } from '../../config';
import type { Question } from '../../modules/bank';
import { ActionButton } from '../atoms';
import type { ActionProps } from '../atoms';
import { PillSwitch, QuestionRow } from '../molecules';
import { ListPage } from './ListPage';

interface Props<Counts = { bank: number; drill: number }> {
  title: string;
  /** Undefined while they are being read. */
  questions?: readonly Question[];
  counts: Counts;
  section: keyof Counts;
  onSection(section: keyof Counts): void;
  filters?: ReactNode;
  whenEmpty: ReactElement;
  start: ActionProps;
  resume?: ActionProps;
  onOpen(questionId: string): void;
  onEndReached(): void;
}

/** The Review and Bookmarks tabs. */
export function QuestionListPage(props: Props) {
  const { title, questions, counts, section, filters, start, resume, onOpen } = props;
  const { common, lists } = useWording();
  const canStart = !!questions?.length;
  const sections = counts.drill > 0 && (
    <PillSwitch
      name={lists.section}
      selected={section}
      onSelect={props.onSection}
      options={[
        {
          value: 'bank',
          label: lists.withCount(common.mockExams, counts.bank),
          testID: 'section-bank',
        },
        {
          value: 'drill',
          label: lists.withCount(common.drill, counts.drill),
          testID: 'section-drill',
        },
      ]}
    />
  );
  return (
    <ListPage
      isTab
      title={title}
      rows={questions ?? []}
      keyOf={question => question.id}
      renderRow={(question, isFirst) => (
        <QuestionRow question={question} isFirst={isFirst} onOpen={onOpen} />
      )}
      whenEmpty={questions && props.whenEmpty}
      onEndReached={props.onEndReached}
      footer={
        canStart && (
          <>
            {resume && <ActionButton {...resume} look="soft" grow />}
            <ActionButton {...start} grow />
          </>
        )
      }
    >
      {(sections || filters) && (
        <>
          {sections}
          {filters}
        </>
      )}
    </ListPage>
  );
}
