import { both } from './both';

export const trouble = both(
  {
    notSaved:
      '学習記録を保存できませんでした。自動で保存し直すので、アプリを閉じずに続けてください。',
    bank: {
      title: '問題データに異常があります',
      hint: '誤った採点を防ぐため、出題を止めています。アプリを最新版に更新してください。学習記録はそのまま残っています。',
    },
    storage: {
      damaged: {
        title: '学習記録のデータが壊れています',
        hint: '記録はまだ削除していません。再試行しても開けない場合は、記録を消して最初から始められます。',
      },
      newer: {
        title: '新しいバージョンの学習記録です',
        hint: 'この記録は、より新しいツウデンで保存されています。アプリを更新すると、そのまま続けられます。',
      },
      inUse: {
        title: '別のタブでツウデンが開いています',
        hint: '学習記録を開けるのは1つのタブだけです。ほかのタブを閉じてから、再試行してください。',
      },
      unavailable: {
        title: '学習記録を開けませんでした',
        hint: '端末の空き容量を確かめてから、再試行してください。記録は消していません。',
      },
    },
    retry: '再試行',
    startAfresh: '記録を削除してやり直す',
    afreshTitle: '壊れた記録を削除しますか？',
    afreshText: '解答履歴、ブックマーク、設定がすべて消え、元には戻せません。',
    afreshConfirm: '削除して始める',
    crash: {
      title: 'この画面を表示できませんでした',
      hint: 'ここまでの解答は残っています。ホームに戻って続けてください。',
    },
  },
  {
    notSaved: 'Your progress could not be saved. Carry on with the app open, and it will retry.',
    bank: {
      title: 'The question data failed its integrity check',
      hint: 'Nothing will be graded with faulty data. Please update the app. Your records are untouched.',
    },
    storage: {
      damaged: {
        title: 'Your records are damaged',
        hint: 'The database has been left as it is. If it still will not open, you can delete it and start afresh.',
      },
      newer: {
        title: 'Your records are from a newer version',
        hint: 'A newer Tsuden saved them. Update the app to carry on where you left off.',
      },
      inUse: {
        title: 'Tsuden is open in another tab',
        hint: 'Only one tab can open your records. Close the other tab, then retry.',
      },
      unavailable: {
        title: 'Your records could not be opened',
        hint: 'Check that the device has free space, then retry. Nothing has been deleted.',
      },
    },
    retry: 'Retry',
    startAfresh: 'Delete and start afresh',
    afreshTitle: 'Delete the damaged records?',
    afreshText: 'All answers, bookmarks and settings will go. This cannot be undone.',
    afreshConfirm: 'Delete and start',
    crash: {
      title: 'This screen could not be shown',
      hint: 'Your answers so far are kept. Go back to Home to carry on.',
    },
  },
);
