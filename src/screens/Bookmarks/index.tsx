import { useMemo } from 'react';
import { ActionButton } from '../../components/atoms';
import { Message } from '../../components/molecules';
import { QuestionListPage } from '../../components/templates';
import { useWording } from '../../config';
import { useServices } from '../../context';
import { useGo, useProgress, useQuestionList, useResume } from '../../hooks';
import { bookmarkedIds } from '../../modules/exam';

export function Bookmarks() {
  const { bank } = useServices();
  const { lists, tabs } = useWording();
  const go = useGo();
  const bookmarks = useProgress(progress => progress.bookmarks);
  const ids = useMemo(() => bookmarkedIds(bookmarks, bank.exists), [bookmarks, bank]);
  const list = useQuestionList(ids);
  const mode = list.section === 'bank' ? 'bookmarks' : 'drillBookmarks';
  const questions = ids[list.section];

  return (
    <QuestionListPage
      {...list}
      title={tabs.Bookmarks}
      resume={useResume({ mode })}
      start={{
        testID: 'practise-all',
        label: lists.withCount(lists.practiseAll, questions.length),
        onPress: () => go.start({ mode, questions }),
      }}
      whenEmpty={
        <Message icon="bookmark" title={lists.noBookmarks} hint={lists.noBookmarksHint}>
          <ActionButton label={lists.toExams} onPress={() => go.toTab('Home')} />
        </Message>
      }
    />
  );
}
