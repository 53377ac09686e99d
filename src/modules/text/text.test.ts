import { isNegativeStem, isWellFormed, num, plainText, stressPolarity } from '.';

test.each([
  ['{4ρL×10^{6}}/{πD²}', '(4ρL×10^6)/(πD²)'],
  ['{V}/{√{R²+X_{L}²}}', 'V/(√(R²+XL²))'],
  ['**必ず** {200}/{√3} V', '必ず 200/√3 V'],
])('%s reads on one line as %s', (marked, plain) => {
  expect(plainText(marked)).toBe(plain);
  expect(isWellFormed(marked)).toBe(true);
});

test.each(['X_{L', '{1}', '**太字', 'a}/{b'])('%s is not well formed', text => {
  expect(isWellFormed(text)).toBe(false);
});

test.each([
  ['記述として，**誤っている**ものは。', true],
  ['接地工事を**省略できない**ものは。\nただし，正しいものとする。', true],
  ['この配線図で**使用されていない**スイッチは。', true],
  ['点検できない場所である。工事として，**適切な**ものは。', false],
  ['点検できない場所に施設した。その長さ［m］は。', false],
])('the polarity of %s', (stressed, isNegative) => {
  const stem = plainText(stressed);
  expect([stressPolarity(stem), isNegativeStem(stem)]).toEqual([stressed, isNegative]);
});

test('numbers print as on the paper', () => {
  expect([num(3600), num(0.1 + 0.2), num(1.005, 2), num(-2.5)]).toEqual([
    '3\u00a0600',
    '0.3',
    '1.01',
    '−2.5',
  ]);
});
