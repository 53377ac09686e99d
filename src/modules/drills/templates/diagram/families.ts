import type { Item } from '../../../course';
import { familyOf, suffixesOf } from '../../../drawing/symbols';
import type { Family, Kind, Sign } from '../../../drawing/symbols';
import { deviceOf, isA, picturesOf, symbolsOf } from '../../../plan';
import type { Target } from '../../../plan';
import { figureOf } from '../../items';
import type { Asking, Reader, Spot } from './onPlan';
import { whereIs } from './sheet';

export const SYMBOL_SOURCE = 'JIS C 0303';

const TEACHING = {
  'symbol-switch': {
    point: 'スイッチの種類は，図記号の形と，横に添えた英字や数字（傍記）で読む。',
    remember:
      'H は位置表示灯，L は確認表示灯，D は遅延，A は自動点滅器，RAS は熱線式。片仮名は，組になる器具を示す。',
  },
  'symbol-luminaire': {
    point: '照明器具の種類は，外形と，中の文字・線・塗り方で見分ける。',
    remember:
      '横線はペンダント，CL は直付，CH はシャンデリヤ，DL は埋込，( ) は引掛シーリング。円が砂時計の形なら誘導灯，黒一色なら非常用照明。',
  },
  'symbol-breaker': {
    point: '遮断器と開閉器は，四角の中の文字と，それに加えた線や円で見分ける。',
    remember:
      'B は配線用遮断器，BE は過負荷保護付の漏電遮断器，線の入った B はモータブレーカ，S は開閉器。',
  },
  'symbol-motor-control': {
    point: '動力の機器は図記号の形で，円で囲んだ黒丸は横の英字（傍記）で見分ける。',
    remember: '円で囲んだ黒丸は，B が押しボタン，P が圧力，F がフロート，LF がフロートレス。',
  },
  'symbol-appliance': {
    point: '機器の図記号は，英語の頭文字か，その働きを表す絵でできている。',
    remember: 'RC はエアコンで I が屋内，O が屋外。Wh は電力量計，T は変圧器，音符はチャイム。',
  },
  'symbol-box': {
    point: 'ボックスと盤は，外形と，中の線や塗り方で見分ける。',
    remember:
      '空の正方形はジョイントボックス，×入りはプルボックス，斜線の円は VVF 用。横長の長方形は盤で，半分黒ければ分電盤。',
  },
  'symbol-remote-control': {
    point: 'リモコン配線は，変圧器，スイッチ，リレーの三つを組にして読む。',
    remember:
      'T に R は変圧器，黒丸に R はスイッチ，6 等分の円はセレクタスイッチ，黒い三角はリレー。',
  },
  'symbol-line-style': {
    point: '線の端にある図記号は，配線がその先どこへつながるかを表す。',
    remember: '白丸の矢印は，上向きが立上り，下向きが引下げ。稲妻の形は受電点，横線 3 本は接地極。',
  },
};
export type SymbolSkill = keyof typeof TEACHING;

const SKILL_OF_FAMILY: Partial<Record<Family, SymbolSkill>> = {
  switch: 'symbol-switch',
  pilot: 'symbol-switch',
  light: 'symbol-luminaire',
  breaker: 'symbol-breaker',
  switchgear: 'symbol-breaker',
  control: 'symbol-motor-control',
  machine: 'symbol-appliance',
  fan: 'symbol-appliance',
  transformer: 'symbol-appliance',
  bell: 'symbol-appliance',
  box: 'symbol-box',
  board: 'symbol-box',
  riser: 'symbol-line-style',
  earth: 'symbol-line-style',
  service: 'symbol-line-style',
};
const MOTOR_GEAR: Kind[] = ['motor', 'capacitor', 'magnetic_starter'];

function skillOf(kind: Kind): SymbolSkill | undefined {
  if (kind.startsWith('remote_')) return 'symbol-remote-control';
  if (kind.startsWith('meter')) return 'symbol-appliance';
  return MOTOR_GEAR.includes(kind) ? 'symbol-motor-control' : SKILL_OF_FAMILY[familyOf(kind)];
}

export function signOf(target: Target): Sign | undefined {
  if (target.type === 'device') return target.device;
  if (target.type === 'breaker') return target.breaker;
  return target.type === 'apparatus' ? target : undefined;
}

/** Without its control wiring, a magnetic starter is drawn as any other switch is. */
const showsControlWiring = ({ plan, target }: Spot) =>
  'branch' in target
    ? target.branch?.control !== undefined
    : plan.runs.some(({ from, to }) => from === target.id && isA(deviceOf(plan, to), 'control'));

function isFair(spot: Spot, { kind }: Sign): boolean {
  const { plan, target } = spot;
  const captioned = target.type === 'device' && /[\u3000-\u9fff]/.test(target.device.note ?? '');
  const inLegend =
    familyOf(kind) === 'board' && plan.devices.some(one => one.kind === 'power_board');
  if (captioned || inLegend) return false;
  return kind !== 'magnetic_starter' || showsControlWiring(spot);
}

/** A symbol on the sheet, with its entry in the picture book. */
export interface Shown extends Spot {
  skill: SymbolSkill;
  sign: Sign;
  entry: Item;
}
export type SymbolReader = (shown: Shown) => Asking[];

/** Puts each of a skill's symbols to the readers. */
export const symbolsUnder =
  (skill: SymbolSkill, readers: SymbolReader[]): Reader =>
  spot => {
    const sign = signOf(spot.target);
    if (!sign || skillOf(sign.kind) !== skill || !isFair(spot, sign)) return [];
    const [id] = symbolsOf(spot.plan, spot.target.id);
    return id ? readers.flatMap(read => read({ ...spot, skill, sign, entry: spot.item(id) })) : [];
  };

/** The object that an entry stands for at this spot, or else the entry's own card. */
export function objectFigure({ plan, target, item }: Spot, entry: Item) {
  const picture = picturesOf(plan, target.id).find(id => entry.objects.includes(id));
  return figureOf(picture ? item(picture) : entry);
}

export function symbolTeaching(shown: Shown) {
  const { plan, target, skill, sign, entry } = shown;
  const [suffix] = suffixesOf(sign);
  return {
    ...TEACHING[skill],
    working: [
      `${whereIs(plan, target)}で，矢印の先を見る。${suffix ? `ここの傍記は「${suffix}」である。` : ''}`,
      entry.clue,
      `これは${entry.name}で，${entry.use}`,
    ],
    explanationFigure: objectFigure(shown, entry),
    source: SYMBOL_SOURCE,
  };
}
