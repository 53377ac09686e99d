import { both } from './both';

export const stats = both(
  {
    empty: '問題を解くと成績が表示されます。',
    emptyHint: '正答率や得点の推移、\n苦手な分野がここで分かります。',
    accuracy: '正答率',
    overall: '模擬試験の正答率',
    tally: (correct: number, answered: number) => `のべ${answered}問中${correct}問正解`,
    met: '解いたことのある問題',
    trend: '模擬試験の得点の推移',
    trialTrend: '実力テストの得点の推移',
    trialResults: '実力テストの結果',
    noTrend: '模擬試験を最後まで解くと、ここにグラフが表示されます。',
    passLine: (percent: number) => `点線は合格の目安（${percent}%）`,
    byTopic: '分野別の正答率',
    drills: 'ドリルの正答率',
    unanswered: '未解答',
  },
  {
    empty: 'Finish a question to see statistics.',
    emptyHint: 'Your accuracy, scores over time and weak topics will show here.',
    accuracy: 'accuracy',
    overall: 'Overall accuracy',
    tally: (correct, answered) => `${correct} of ${answered} correct on mock exam questions`,
    met: 'Answered at least once',
    trend: 'Mock exam scores',
    trialTrend: 'Level check scores',
    trialResults: 'Level check results',
    noTrend: 'Finish a mock exam to start this graph.',
    passLine: percent => `The dashed line is the reference pass mark, ${percent}%`,
    byTopic: 'Accuracy by topic',
    drills: 'Drill accuracy',
    unanswered: 'no answers',
  },
);

export const settings = both(
  {
    title: '設定',
    textSize: '解説の文字サイズ',
    sizes: { 1: '標準', 1.15: '大', 1.3: '特大' },
    sample: 'オームの法則より，電流は I = {V}/{R} = {100}/{20} = 5 A となる。',
    language: '表示言語',
    languageHint: '問題と解説は、いつも日本語で表示されます。',
    languages: { system: '自動', ja: '日本語', en: 'English' },
    about: 'このアプリについて',
    dataVersion: '問題データ',
    lawDate: '法令の基準日',
    privacy:
      '学習記録はこの端末の中だけに保存され、送信もバックアップもされません。機種変更やアプリの削除をすると、記録は引き継がれません。',
    unofficial:
      '非公式のアプリです。問題と解説はAIが作成したオリジナルで、有資格者の監修は受けていません。実際の工事の根拠には使わないでください。',
    licences: 'ライセンス',
    licencesHint: 'オープンソースソフトウェアとフォント',
    reset: '学習記録をすべてリセット',
    resetTitle: '学習記録をリセットしますか？',
    resetText: (keepsBookmarks: boolean) =>
      `解答履歴、試験の結果、復習リスト、ドリルの記録${keepsBookmarks ? '' : '、ブックマーク'}を削除し、試験日などの設定を初期状態に戻します。`,
    keepBookmarks: 'ブックマークは残す',
    resetNext: '次へ',
    confirmTitle: '本当に削除しますか？',
    confirmText: (keepsBookmarks: boolean): string =>
      keepsBookmarks
        ? 'ブックマーク以外の記録を削除します。\n元には戻せません。'
        : 'すべての記録を削除します。\n元には戻せません。',
    confirm: '削除する',
  },
  {
    title: 'Settings',
    textSize: 'Explanation text size',
    sizes: { 1: 'Normal', 1.15: 'Large', 1.3: 'Largest' },
    sample: 'オームの法則より，電流は I = {V}/{R} = {100}/{20} = 5 A となる。',
    language: 'Language',
    languageHint: 'Questions and explanations are always in Japanese.',
    languages: { system: 'Device', ja: '日本語', en: 'English' },
    about: 'About',
    dataVersion: 'Question data',
    lawDate: 'Law as of',
    privacy:
      'Your progress lives on this device only. It is never sent or backed up, so a new device or a reinstall starts empty.',
    unofficial:
      'This app is unofficial. Its questions and explanations are original and written by AI, and no licensed electrician has reviewed them. Do not rely on them for real wiring.',
    licences: 'Licences',
    licencesHint: 'Open-source software and fonts',
    reset: 'Reset all progress',
    resetTitle: 'Reset all progress?',
    resetText: keepsBookmarks =>
      `This deletes your answers, ${keepsBookmarks ? '' : 'bookmarks, '}exam results, review list and drill records, and returns the exam date and other settings to their defaults.`,
    keepBookmarks: 'Keep bookmarks',
    resetNext: 'Continue',
    confirmTitle: 'Are you sure?',
    confirmText: keepsBookmarks =>
      `Every record${keepsBookmarks ? ' but your bookmarks' : ''} will be deleted. This cannot be undone.`,
    confirm: 'Delete',
  },
);
