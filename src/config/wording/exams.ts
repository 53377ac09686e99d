import { both, counted } from './both';

export const home = both(
  {
    best: (score: string) => `最高 ${score}`,
    resume: '続きから',
    learn: '学ぶ',
    learnHint: 'ノート・ドリル・複線図・図鑑',
    andDrills: (count: number) => `＋ドリル${count}問`,
  },
  {
    best: score => `Best ${score}`,
    resume: 'Continue',
    learn: 'Learn',
    learnHint: 'Notes, drills, wiring and pictures',
    andDrills: count => `+ ${count} from drills`,
  },
);

export const examStart = both(
  {
    terms: (count: number, mark: number) => `${count}問・合格の目安は${mark}問`,
    trialHint: 'ドリルと練習用の配線図から、毎回新しい問題を本番と同じ順に組み立てます。',
    startTimed: '本番モードで始める',
    practice: '練習モード',
    timed: '本番モード',
    practiceHint: '練習モードでは、1問ごとに正解と解説を表示します。時間制限はありません。',
    timedHint: (minutes: number) =>
      `制限時間は${minutes}分。提出するまで正解は表示されず、解答は何度でも変えられます。中断している間は時計が止まります。`,
    breakdown: '出題の内訳',
    unfinished: (mode: string) => `${mode}で解答中`,
    startNew: '練習モードで始める',
    startTrial: 'テストを始める',
    resume: '続きから',
    discardTitle: '最初からやり直しますか？',
    discardText: (answered: number) =>
      `解答中の試験（${answered}問解答済み）は破棄され、\n再開できなくなります。`,
    discard: '破棄して始める',
  },
  {
    terms: (count, mark) => `${count} questions · reference pass mark ${mark}`,
    trialHint:
      'A new paper each time, put together in the real order from the drills and a practice plan.',
    startTimed: 'Start a timed sitting',
    practice: 'Practice',
    timed: 'Timed',
    practiceHint:
      'In practice mode, the answer and its explanation follow each question. There is no time limit.',
    timedHint: minutes =>
      `${minutes} minutes. Skip, flag and change answers; nothing is marked until you hand in. The clock stops while you are away.`,
    breakdown: 'By topic',
    unfinished: mode => `${mode} sitting under way`,
    startNew: 'Start new',
    startTrial: 'Start the test',
    resume: 'Resume',
    discardTitle: 'Start again from question 1?',
    discardText: answered =>
      `Your unfinished sitting, with ${counted(answered, 'answer')}, will be discarded.`,
    discard: 'Discard and start',
  },
);

export const result = both(
  {
    title: (paper: string) => `${paper}の結果`,
    pass: '合格の目安に到達',
    fail: '合格の目安に未到達',
    shortBy: (count: number) => `目安まであと${count}問`,
    reference: (mark: number, percent: number) =>
      `このアプリの合格の目安は${mark}問（${percent}%）です。正式な合否判定ではありません。`,
    timeTaken: '所要時間',
    duration: (minutes: number, seconds: number) => `${minutes}分${seconds}秒`,
    byTopic: '分野別の得点',
    wrong: (count: number) => `間違えた問題（${count}問）`,
    blank: (count: number) => `未解答の問題（${count}問）`,
    right: (count: number) => `正解した問題（${count}問）`,
    reviewNow: '間違えた問題を復習',
    past: 'これまでの結果',
    seeAll: (count: number) => `すべて見る（${count}回）`,
    summary: 'おつかれさまでした',
    corrected: (count: number, total: number) => `復習した${total}問中${count}問正解`,
    correct: (count: number, total: number) => `${total}問中${count}問正解`,
    allRight: '全問正解です。この調子で続けましょう。',
    comesBack: '間違えた問題は「復習」に入っています。',
    again: '続けて解く',
  },
  {
    title: paper => `${paper} result`,
    pass: 'Pass',
    fail: 'Fail',
    shortBy: count => `${count} short of a pass`,
    reference: (mark, percent) =>
      `${mark} correct (${percent}%) is this app's reference pass mark, not an official result.`,
    timeTaken: 'Time taken',
    duration: (minutes, seconds) => `${minutes} min ${seconds} s`,
    byTopic: 'Score by topic',
    wrong: count => `Wrong (${count})`,
    blank: count => `Left blank (${count})`,
    right: count => `Answered correctly (${count})`,
    reviewNow: 'Review the wrong questions now',
    past: 'Past results',
    seeAll: count => `See all ${count}`,
    summary: 'Summary',
    corrected: (count, total) => `You corrected ${count} of ${total}`,
    correct: (count, total) => `${count} of ${total} correct`,
    allRight: 'Every one right. Keep it up.',
    comesBack: 'Your mistakes are waiting in Review.',
    again: 'Keep going',
  },
);

export const lists = both(
  {
    section: '問題の種類',
    byTopic: '分野で絞り込む',
    byExam: '模擬試験で絞り込む',
    allTopics: '全分野',
    allExams: '全試験',
    startReview: '復習を始める',
    noMistakes: '復習する問題はまだありません。',
    noMistakesHint: '間違えた問題がここに集まり、\n正解すると一覧から消えます。',
    noMatch: 'この条件に合う問題はありません。',
    noMatchHint: 'ほかの分野や模擬試験には、復習する問題が残っています。',
    clearFilter: '絞り込みを解除',
    toExams: '問題を解きに行く',
    practiseAll: 'すべて解く',
    noBookmarks: 'ブックマークはまだありません。',
    noBookmarksHint: '問題の右上にある、しおりのアイコンを\nタップすると、ここに保存されます。',
    withCount: (label: string, count: number) => `${label}（${count}問）`,
  },
  {
    section: 'Kind of question',
    byTopic: 'Filter by topic',
    byExam: 'Filter by exam',
    allTopics: 'All topics',
    allExams: 'All exams',
    startReview: 'Start review',
    noMistakes: 'No mistakes to review yet.',
    noMistakesHint: 'Questions that you get wrong gather here, and leave when you get them right.',
    noMatch: 'Nothing matches this filter.',
    noMatchHint: 'There are mistakes to review under other topics or exams.',
    clearFilter: 'Clear the filter',
    toExams: 'Go to the exams',
    practiseAll: 'Practise all',
    noBookmarks: 'No bookmarks yet.',
    noBookmarksHint: 'Tap the bookmark icon at the top right of any question to keep it here.',
    withCount: (label, count) => `${label} (${count})`,
  },
);
