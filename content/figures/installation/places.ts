import type { Table } from '../../../src/modules/course';
import { PAPER, rect } from '../../../src/modules/drawing';
import { block, pointer, sketch, TINTS, words } from '../../../src/modules/drawing/sketch';
import {
  HAZARDS,
  INDOOR_REACH,
  isAllowedForServiceRun,
  isAllowedInHazard,
  isAllowedOnOutsideWall,
  WIRING_METHODS,
} from '../../../src/modules/electrical';
import type { WiringMethod } from '../../../src/modules/electrical';
import { keysOf, unique } from '../../../src/modules/lists';

const REACH_MARKS = { any: '○', dry: '乾燥のみ', none: '×' };
const MARK_TINTS: Record<string, string> = {
  [REACH_MARKS.any]: TINTS.allowed,
  [REACH_MARKS.dry]: TINTS.limited,
  [REACH_MARKS.none]: TINTS.barred,
};

const mark = (allowed: boolean) => REACH_MARKS[allowed ? 'any' : 'none'];
const shortName = (method: WiringMethod) => WIRING_METHODS[method].replace('工事', '');

/** Methods that reach the same places share a row. */
function reachRows(separator: string): string[][] {
  const methods = keysOf(WIRING_METHODS);
  const marksOf = (method: WiringMethod) =>
    Object.values(INDOOR_REACH[method])
      .map(reach => REACH_MARKS[reach])
      .join();
  return unique(methods.map(marksOf)).map(marks => [
    methods
      .filter(method => marksOf(method) === marks)
      .map(shortName)
      .join(separator),
    ...marks.split(','),
  ]);
}

const hazardRows = (separator: string) =>
  (
    [
      ['explosiveDust', 'マグネシウムの粉'],
      ['flammableGas', 'プロパン，シンナー'],
      ['combustibleDust', '小麦粉，でん粉'],
      ['dangerousGoods', '石油の貯蔵'],
    ] as const
  ).map(([hazard, example]) => [
    `${HAZARDS[hazard].name}${separator}（${example}）`,
    ...(['metalConduit', 'cable', 'resinConduit'] as const).map(method =>
      mark(isAllowedInHazard({ method, sturdy: true }, hazard)),
    ),
  ]);

const wallRow = (name: string, method: WiringMethod, metalSheathed = false) => [
  name,
  mark(isAllowedOnOutsideWall(method, 'exposed')),
  ...[true, false].map(timber =>
    mark(isAllowedForServiceRun(method, { timber, exposure: 'exposed', metalSheathed })),
  ),
];

const WALL_METHODS: WiringMethod[] = [
  'resinConduit',
  'insulator',
  'metalConduit',
  'busDuct',
  'flexibleConduit2',
  'metalRaceway',
];

/** A name column and three columns of marks, for an explanation, which cannot hold a table. */
function drawnTable(alt: string, { head, rows }: Table) {
  let top = 3;
  const cells = [head, ...rows].map(row => {
    const height = 9 + 16 * Math.max(...row.map(cell => cell.split('\n').length));
    const y = top;
    top += height;
    return row.map((cell, column) => {
      const [x, width] = column ? [105 + 58 * column, 58] : [3, 160];
      return [
        rect(x, y, width, height, { fill: MARK_TINTS[cell] ?? PAPER, strokeWidth: 0.8 }),
        words([x + width / 2, y + height / 2], cell),
      ];
    });
  });
  return sketch(alt, top + 3, cells);
}

export const tables = {
  indoor_methods: {
    head: ['工事', '展開した場所', '点検できる隠ぺい', '点検できない隠ぺい'],
    rows: reachRows('，'),
  },
  outside_wall_methods: {
    head: ['工事', '屋側配線', '引込口まで（木造）', '引込口まで（木造以外）'],
    rows: [
      wallRow('VVR，CV', 'cable'),
      wallRow('MIケーブル', 'cable', true),
      ...WALL_METHODS.map(method => wallRow(shortName(method), method)),
    ],
  },
  hazard_methods: { head: ['場所', '金属管', 'ケーブル', '合成樹脂管'], rows: hazardRows('') },
};

export const figures = {
  fig_indoor_methods: drawnTable('工事の種類ごとに，施設できる場所を示した表', {
    head: [
      '工事（300 V 以下）',
      '展開した\n場所',
      '点検\nできる\n隠ぺい',
      '点検\nできない\n隠ぺい',
    ],
    rows: reachRows('\n'),
  }),
  fig_hazard_methods: drawnTable('4種類の特殊場所で施設できる工事を示した表', {
    head: ['場所', '金属管', 'ケーブル', '合成\n樹脂管'],
    rows: hazardRows('\n'),
  }),
  fig_kinds_of_place: sketch(
    '建物の断面。室内は展開した場所，点検口のある天井裏は点検できる隠ぺい場所，壁や床の中は点検できない隠ぺい場所',
    196,
    block(8, 8, 324, 180, TINTS.barred),
    block(8, 8, 282, 54, TINTS.limited),
    block(8, 62, 282, 82, TINTS.allowed),
    block(26, 58, 44, 8, PAPER),
    pointer([48, 66], [48, 78], '点検口', 'below'),
    words([160, 34], '点検できる隠ぺい場所\n（点検口のある天井裏，押入れ）'),
    words([170, 104], '展開した場所\n（壁や天井の表面）'),
    words([170, 166], '点検できない隠ぺい場所\n（壁の中，コンクリートの床の中）'),
    words([311, 80], '壁\nの\n中'),
  ),
};
