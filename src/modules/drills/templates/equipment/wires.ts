import * as v from 'valibot';
import {
  BURIAL_DEPTHS_M,
  insulatingMaterialOf,
  isCable,
  isOverheadWire,
  WIRE_CODES,
} from '../../../electrical';
import type { WireCode } from '../../../electrical';
import { keysOf } from '../../../lists';
import { defineTemplate } from '../../template';
import { crossedBlanks } from '../shared/crossed';
import { rowOf } from '../shared/givens';
import { oddOneOut } from '../shared/judged';
import { publishedPaper } from '../shared/sources';
import { wireAndCableFigure } from './figures';

export const fullName = (code: WireCode) =>
  `${WIRE_CODES[code].name}（${code}）`.replace('）（', '，');

const BURIAL_SOURCE = '電技解釈 第120条';

function burialVerdict(code: WireCode): string {
  if (isCable(code)) return `${code} はシースのあるケーブルなので，地中に使える。`;
  return isOverheadWire(code)
    ? `${code} は空中に張るための絶縁電線で，シースがなく，地中には使えない。`
    : `${code} はシースのない絶縁電線なので，管やトラフに収めても地中には使えない。`;
}

/** A full name says ケーブル and is the longer for it, so most routes offer bare codes. */
const ROUTES = {
  lamp: {
    route: '敷地内の屋外灯まで，電線を波付硬質合成樹脂管に収めて地中に埋設する。',
    named: true,
  },
  store: { route: '母屋から物置まで，電線をトラフに収めて直接埋設式で施設する。', named: false },
  gate: {
    route: '住宅から門灯まで，電線を硬質ポリ塩化ビニル電線管に収めて地中に埋設する。',
    named: false,
  },
  garage: { route: '住宅から別棟の車庫まで，地中に埋設した管路に電線を通す。', named: false },
};

const buriedWire = oddOneOut({
  id: 'buried-wire',
  skill: 'direct-burial-cable',
  setup: rowOf(ROUTES),
  rollSetup: random => random.pick(keysOf(ROUTES)),
  work: rowOf(WIRE_CODES),
  candidates: () => keysOf(WIRE_CODES),
  judge: (code, to) => ({
    holds: isCable(code),
    text: ROUTES[to].named ? fullName(code) : code,
    reason: burialVerdict(code),
  }),
  frame: to => ({
    lead: `${ROUTES[to].route}この低圧の配線に`,
    words: ['**使用できる**', '使用できない'],
    point: '地中に埋設できる電線は，ケーブルだけである。',
    working: [
      'VVF，VVR，CV などのケーブルは，絶縁物の外側をシース（外装）で包んであり，土の中の水分や外傷に強い。',
      '名称が「絶縁電線」で終わるものにはシースがない。管やトラフに収めても，地中には使えない。',
    ],
    remember: '地中はケーブル。「屋外用」「引込用」という名前に惑わされない。',
    explanationFigure: wireAndCableFigure(),
    source: BURIAL_SOURCE,
  }),
});

const GROUNDS = {
  underHeavyLoads: {
    place: 'トラックが通る構内の道路の下',
    mistaken: BURIAL_DEPTHS_M.elsewhere,
    slip: 'は，重量物の圧力を受けない場所の深さである。',
  },
  elsewhere: {
    place: '重量物の圧力を受けるおそれのない庭',
    mistaken: BURIAL_DEPTHS_M.underHeavyLoads,
    slip: 'が要るのは，重量物の圧力を受ける場所である。',
  },
};

const wireAndDepth = defineTemplate({
  id: 'buried-wire-and-depth',
  skill: 'direct-burial-cable',
  givens: v.pipe(
    v.object({ ground: rowOf(GROUNDS), cable: rowOf(WIRE_CODES), wire: rowOf(WIRE_CODES) }),
    v.check(({ cable, wire }) => isCable(cable) && !isCable(wire), 'Give a cable and a wire'),
  ),
  roll: random => ({
    ground: random.pick(keysOf(GROUNDS)),
    cable: random.pick(keysOf(WIRE_CODES).filter(isCable)),
    wire: random.pick(keysOf(WIRE_CODES).filter(code => !isCable(code))),
  }),
  ask({ ground, cable, wire }) {
    const { place, mistaken, slip } = GROUNDS[ground];
    const depth = BURIAL_DEPTHS_M[ground];
    return {
      stem: `${place}に，低圧の電線をトラフに収めて直接埋設式で施設する。使用する電線と，埋設深さの最小値の組合せとして，適切なものは。`,
      ...crossedBlanks(
        { right: cable, wrong: wire, slip: burialVerdict(wire) },
        { right: depth, wrong: mistaken, slip: `${mistaken} m ${slip}` },
        `${burialVerdict(cable)}深さも，この場所の最小値である。`,
        (code, metres) => `${code}，${metres} m`,
      ),
      point: `電線はケーブルに限られ，この場所の深さは ${depth} m 以上である。`,
      working: [],
      remember: `車両などの圧力を受ける場所は ${BURIAL_DEPTHS_M.underHeavyLoads} m，その他は ${BURIAL_DEPTHS_M.elsewhere} m。`,
      source: BURIAL_SOURCE,
    };
  },
});

const wireCode = defineTemplate({
  id: 'wire-code',
  skill: 'direct-burial-cable',
  givens: v.object({ code: rowOf(WIRE_CODES), others: v.array(rowOf(WIRE_CODES)) }),
  roll(random) {
    const code = random.pick(keysOf(WIRE_CODES));
    // CVT is a kind of CV, so neither is offered against the other.
    const isRival = (other: WireCode) =>
      isCable(other) === isCable(code) && !other.startsWith(code) && !code.startsWith(other);
    return { code, others: random.shuffle(keysOf(WIRE_CODES).filter(isRival)) };
  },
  ask({ code, others }) {
    const option = (one: WireCode) => ({ text: one, reason: `${WIRE_CODES[one].name}を表す。` });
    return {
      stem: `${WIRE_CODES[code].name}を表す記号は。`,
      key: option(code),
      wrong: others.map(option),
      point: `${code} は，絶縁物が${insulatingMaterialOf(code).name}の${isCable(code) ? 'ケーブル' : '絶縁電線'}である。`,
      working: [burialVerdict(code)],
      remember: isCable(code)
        ? 'V はビニル，E はポリエチレン，C は架橋ポリエチレン。絶縁物，シース，形の順に並ぶ。'
        : 'I は屋内，O は屋外，D は引込み，H は耐熱，EM は環境に配慮した材料。',
      source: publishedPaper('2022年上期～2024年下期'),
    };
  },
});

export const wireTemplates = [buriedWire, wireAndDepth, wireCode];
