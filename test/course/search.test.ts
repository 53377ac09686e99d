import bank from '../../assets/bank/questions.json';
import { teaching } from '../../src/services/bundledTeaching';

const found = query =>
  teaching
    .searchWith(bank.questions)(query)
    .map(hit => hit.id);

test.each([
  ['リングスリーブ', ['りんぐすりーぶ', 'ﾘﾝｸﾞｽﾘｰﾌﾞ', ' リングスリーブ　']],
  ['リレー', ['りれー', 'ﾘﾚｰ']],
  ['カバー', ['かばー']],
  ['VVF', ['vvf', 'ＶＶＦ', 'ｖｖｆ']],
  ['コネクタ', ['コネクター', 'こねくた']],
  ['EM-EEF', ['emeef', 'ＥＭ－ＥＥＦ']],
  ['3路', ['３路', '三路', 'さんろ']],
  ['接地', ['せっち', 'セッチ', 'ｾｯﾁ']],
  ['隠ぺい', ['隠蔽', 'いんぺい']],
  ['絶縁抵抗', ['ぜつえんていこう', '絶縁ていこう']],
])('%s is found alike however it is typed', (clean, spellings) => {
  expect(found(clean).length).toBeGreaterThan(2);
  for (const spelling of spellings) expect(found(spelling)).toEqual(found(clean));
});

test.each([
  ['メガー', 'insulation-tester'],
  ['テスター', 'multimeter-use'],
  ['アース 省略', 'earthing-omission'],
  ['ホールソー', 'pic_hole_saw'],
  ['ohm', 'ohm-power-formulas'],
])('%s puts %s near the top', (query, id) => {
  expect(found(query).slice(0, 3)).toContain(id);
});

test('a short word does not match inside another', () => {
  expect(found('メガー')).not.toContain('pic_receptacle_locking');
});

test.each(['', '　', 'ー', '.+$', '[[', 'ぬるぽ', '接地 ぬるぽ'])('%j finds nothing', query => {
  expect(found(query)).toEqual([]);
});
