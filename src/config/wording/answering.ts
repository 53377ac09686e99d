import { both, counted } from './both';

export const question = both(
  {
    correct: '正解',
    wrong: '不正解',
    verdict: (isCorrect: boolean, key: string): string =>
      isCorrect ? '正解です' : `不正解です。正解は${key}`,
    choices: '選択肢',
    figure: '問題の図',
    enlarge: '拡大',
    enlargeChoice: (label: string) => `${label}の図を拡大`,
    openPlan: '配線図を開く',
    bookmark: 'ブックマーク',
    quit: '中断',
    next: '次へ',
    finish: '結果へ',
    done: '完了',
    detail: '問題の詳細',
    tryAgain: 'もう一度解く',
    reveal: '正解を見る',
    unanswered: '未解答',
    lastAnswer: (label: string) => `前回の解答：${label}`,
    sittingAnswer: (label: string) => `この回の解答：${label}`,
  },
  {
    correct: 'Correct',
    wrong: 'Wrong',
    verdict: (isCorrect, key) => (isCorrect ? 'Correct' : `Wrong. The answer is ${key}`),
    choices: 'Choices',
    figure: 'Question figure',
    enlarge: 'Enlarge',
    enlargeChoice: label => `Enlarge picture ${label}`,
    openPlan: 'Open the plan',
    bookmark: 'Bookmark',
    quit: 'Quit',
    next: 'Next',
    finish: 'Result',
    done: 'Done',
    detail: 'Question',
    tryAgain: 'Try again',
    reveal: 'Show the answer',
    unanswered: 'Not answered',
    lastAnswer: label => `Last answer: ${label}`,
    sittingAnswer: label => `In this run: ${label}`,
  },
);

export const explanation = both(
  {
    title: '解説',
    raise: '広げる',
    lower: '縮める',
    yourAnswer: 'あなたの解答',
    correctAnswer: '正解',
    working: '考え方',
    remember: '覚えること',
    otherChoices: 'ほかの選択肢',
    eachChoice: '選択肢ごとの理由',
    figure: '解説の図',
    source: (source: string) => `根拠：${source}`,
    steps: '複線図を1手順ずつ見る',
    note: 'ノートを読む',
    similar: '類題を解く',
    unsure: '自信なし',
    unsureNoted: 'また出題します',
  },
  {
    title: 'Explanation',
    raise: 'More',
    lower: 'Less',
    yourAnswer: 'Your answer',
    correctAnswer: 'Correct',
    working: 'Working',
    remember: 'Remember',
    otherChoices: 'The other choices',
    eachChoice: 'Each choice',
    figure: 'Explanation figure',
    source: source => `Source: ${source}`,
    steps: 'Build the wiring step by step',
    note: 'Read the note',
    similar: 'Try a similar one',
    unsure: 'I guessed',
    unsureNoted: "We'll ask again",
  },
);

export const viewer = both(
  {
    figure: '図',
    plan: '配線図',
    zoomIn: '拡大',
    zoomOut: '縮小',
    whole: '全体を表示',
    callout: '問題の箇所',
    board: '結線図',
    notes: '注意事項',
  },
  {
    figure: 'Figure',
    plan: 'Wiring plan',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    whole: 'Fit to screen',
    callout: 'This part',
    board: 'Panel',
    notes: 'Conditions',
  },
);

export const sitting = both(
  {
    remaining: (minutes: number) => `残り${minutes}分`,
    previous: '前の問題',
    flag: 'あとで見直す',
    overview: '解答一覧',
    backToQuestion: '問題に戻る',
    handIn: '提出',
    cell: (number: number, mark: string | undefined, isFlagged: boolean) =>
      `問${number} ${mark ?? '未解答'}${isFlagged ? ' 見直し' : ''}`,
    tally: (marked: number, blank: number, flagged: number) =>
      `解答済み ${marked}・未解答 ${blank}・見直し ${flagged}`,
    handInTitle: '答案を提出しますか？',
    handInText: (blank: number): string =>
      blank
        ? `未解答が${blank}問あります。\n提出すると、解答は変更できません。`
        : '提出すると採点され、\n解答は変更できません。',
    timeUp: '試験時間が終わったので、答案を提出しました。',
  },
  {
    remaining: minutes => `${counted(minutes, 'minute')} left`,
    previous: 'Previous question',
    flag: 'Flag to check later',
    overview: 'Overview',
    backToQuestion: 'Back to the paper',
    handIn: 'Hand in',
    cell: (number, mark, isFlagged) =>
      `Question ${number}, ${mark ?? 'blank'}${isFlagged ? ', flagged' : ''}`,
    tally: (marked, blank, flagged) => `${marked} answered · ${blank} blank · ${flagged} flagged`,
    handInTitle: 'Hand in your paper?',
    handInText: blank =>
      blank
        ? `You have left ${counted(blank, 'question')} blank. No answer can be changed after handing in.`
        : 'It will be marked, and no answer can then be changed.',
    timeUp: 'Time is up, so your paper has been handed in.',
  },
);
