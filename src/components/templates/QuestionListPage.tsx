import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useWording } from '../../config';
import type { Question } from '../../modules/bank';
import { layout } from '../../theme';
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

/** On a phone on its side, a footer above the tab bar would leave no room for the list. */
const LEAST_HEIGHT_FOR_FOOTER = 480;

/** The Review and Bookmarks tabs. */
export function QuestionListPage(props: Props) {
  const { title, questions, counts, section, filters, start, resume, onOpen } = props;
  const { common, lists } = useWording();
  const isShort = useWindowDimensions().height < LEAST_HEIGHT_FOR_FOOTER;
  const actions = !!questions?.length && (
    <>
      {resume && <ActionButton {...resume} look="soft" grow />}
      <ActionButton {...start} grow />
    </>
  );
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
      action={isShort && <View style={[layout.wrap, layout.shrink]}>{actions}</View>}
      footer={!isShort && actions}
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
