import { lightFormat } from 'date-fns/lightFormat';
import type { TopicId } from '../../modules/bank';
import { both, counted } from './both';

const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );
const englishDate = (date: Date) =>
  `${date.getDate()} ${MONTHS[date.getMonth()]} ${date.getFullYear()}`;

export const common = both(
  {
    appName: 'ツウデン',
    back: '戻る',
    cancel: 'キャンセル',
    home: 'ホーム',
    drill: 'ドリル',
    fromDrill: 'ドリル',
    loading: '読み込み中',
    mockExams: '模擬試験',
    none: '—',
    paper: (examNo?: number): string => (examNo ? `模擬試験${examNo}` : '実力テスト'),
    origin: (examNo: number, number: number) => `模擬試験${examNo}・問${number}`,
    questions: (count: number) => `${count}問`,
    resumeAt: (done: number, total: number) => `続きから（${done}/${total}）`,
    date: (date: Date) => lightFormat(date, 'yyyy年M月d日'),
    dateAndTime: (date: Date) => lightFormat(date, 'yyyy年M月d日 H:mm'),
    shortDate: (date: Date) => lightFormat(date, 'M/d'),
    month: (date: Date) => lightFormat(date, 'yyyy年M月'),
    weekdays: ['日', '月', '火', '水', '木', '金', '土'],
  },
  {
    appName: 'Tsuden',
    back: 'Back',
    cancel: 'Cancel',
    home: 'Home',
    drill: 'Drills',
    fromDrill: 'Drill',
    loading: 'Loading',
    mockExams: 'Mock exams',
    none: '—',
    paper: examNo => (examNo ? `Mock exam ${examNo}` : 'Level check'),
    origin: (examNo, number) => `Exam ${examNo} · Q${number}`,
    questions: count => counted(count, 'question'),
    resumeAt: (done, total) => `Resume (${done}/${total})`,
    date: englishDate,
    dateAndTime: date => `${englishDate(date)}, ${lightFormat(date, 'H:mm')}`,
    shortDate: date => `${lightFormat(date, 'd')} ${MONTHS[date.getMonth()]?.slice(0, 3)}`,
    month: date => `${MONTHS[date.getMonth()]} ${date.getFullYear()}`,
    weekdays: ['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa'],
  },
);

export const tabs = both(
  { Home: 'ホーム', Review: '復習', Bookmarks: 'ブックマーク', Stats: '成績' },
  { Home: 'Home', Review: 'Review', Bookmarks: 'Bookmarks', Stats: 'Stats' },
);

export const topics = both<Record<TopicId, string>>(
  {
    theory: '基礎理論',
    distribution: '配電・設計',
    equipment: '機器・材料・工具',
    installation: '施工方法',
    inspection: '検査方法',
    law: '法令',
    diagram: '配線図',
  },
  {
    theory: 'Theory',
    distribution: 'Distribution',
    equipment: 'Equipment',
    installation: 'Installation',
    inspection: 'Inspection',
    law: 'Law',
    diagram: 'Wiring diagrams',
  },
);
