import { both, counted } from './both';

export const learn = both(
  {
    trainer: '複線図トレーナー',
    trainerHint: '1手順ずつ、自分で描いて覚える',
    book: '図鑑',
    bookHint: '器具・材料・工具と図記号',
    trialHint: '毎回新しい50問を、本番と同じ形式で',
    notes: 'ノートとドリル',
    often: 'よく出る',
    sometimes: 'ときどき出る',
    seldom: 'まれに出る',
    stages: { new: '未学習', learning: '学習中', learnt: '習得' },
    drillUnderWay: (done: number, total: number) => `ドリル ${done}/${total}`,
  },
  {
    trainer: 'Wiring trainer',
    trainerHint: 'Draw a 複線図 a step at a time',
    book: 'Picture book',
    bookHint: 'Materials, devices, tools and symbols',
    trialHint: '50 new questions, under exam conditions',
    notes: 'Notes and drills',
    often: 'Often asked',
    sometimes: 'Sometimes asked',
    seldom: 'Seldom asked',
    stages: { new: 'New', learning: 'Learning', learnt: 'Learnt' },
    drillUnderWay: (done, total) => `Drill ${done}/${total}`,
  },
);

export const note = both(
  {
    title: 'ノート',
    firstTime: '初めての項目',
    why: 'なぜそうなる？',
    example: '例',
    trap: 'ひっかけに注意',
    needs: '先に読むと分かりやすい項目',
    startDrill: 'ドリルを始める',
    toQuestion: '問題へ',
  },
  {
    title: 'Note',
    firstTime: 'New to you',
    why: 'Why?',
    example: 'Example',
    trap: 'The usual trap',
    needs: 'Easier if you read these first',
    startDrill: 'Start the drill',
    toQuestion: 'Question',
  },
);

export const book = both(
  {
    kind: '図鑑の種類',
    kinds: { picture: '器具・材料・工具', symbol: '図記号' },
    family: '分類',
    use: '用途・意味',
    clue: '見分け方',
    lookAlikes: '間違えやすいもの',
    objects: 'この図記号が表すもの',
    symbols: '配線図での図記号',
  },
  {
    kind: 'Kind of picture',
    kinds: { picture: 'Objects', symbol: 'Symbols' },
    family: 'Family',
    use: 'Use or meaning',
    clue: 'How to tell',
    lookAlikes: 'Look-alikes',
    objects: 'What it stands for',
    symbols: 'Its symbol on a plan',
  },
);

export const search = both(
  {
    title: '検索',
    field: 'ノート・図鑑・解いた問題を検索',
    example: '例：せっち、メガー、VVF',
    clear: '入力を消す',
    hint: 'ひらがなの読みや、現場での呼び名でも探せます。',
    found: (count: number) => `検索結果 ${count}件`,
    nothing: (query: string) => `「${query}」は見つかりませんでした。`,
    nothingHint: '短い言葉や別の呼び方でお試しください。まだ解いていない問題は検索されません。',
  },
  {
    title: 'Search',
    field: 'Search notes, pictures and questions you have met',
    example: 'Try せっち, メガー or VVF',
    clear: 'Clear',
    hint: 'You can also search by kana reading or on-site nickname.',
    found: count => counted(count, 'result'),
    nothing: query => `Nothing matches "${query}".`,
    nothingHint:
      'Try a shorter word or another name. Questions that you have not met are left out.',
  },
);

export const trainer = both(
  {
    intro:
      '複線図は毎回4〜5問出ます。描く順番はいつも同じなので、やさしい回路から手を動かして覚えましょう。',
    level: (number: number) => `レベル ${number}`,
    draw: '自分で描く',
    solve: '問題を解く',
    steps: '複線図の手順',
    step: (number: number, total: number) => `手順 ${number} / ${total}`,
    previous: '前へ',
    close: '閉じる',
    singleLine: '単線図',
    howTo: '端子を 2 つ続けてタップすると，線がつながる。',
    picked: (terminal: string) => `${terminal}を選んだ。次に，つなぐ先をタップする。`,
    hint: 'ヒント',
    undo: '1つ戻す',
    check: '確かめる',
    finished: '完成',
    lit: (loads: string[]): string =>
      loads.length ? `動作中：${loads.join('，')}` : 'すべて消えている。',
    another: '別の回路を描く',
  },
  {
    intro:
      'Every paper has four or five 複線図 questions. The drawing order never changes, so start with an easy circuit and learn by doing.',
    level: number => `Level ${number}`,
    draw: 'Draw it',
    solve: 'Questions',
    steps: 'Wiring steps',
    step: (number, total) => `Step ${number} of ${total}`,
    previous: 'Previous',
    close: 'Close',
    singleLine: 'Single-line diagram',
    howTo: 'Tap two terminals to join them.',
    picked: terminal => `${terminal} is chosen. Tap the terminal to join it to.`,
    hint: 'Hint',
    undo: 'Undo',
    check: 'Check',
    finished: 'Finished',
    lit: loads => (loads.length ? `On: ${loads.join(', ')}` : 'Everything is off.'),
    another: 'Draw another',
  },
);
