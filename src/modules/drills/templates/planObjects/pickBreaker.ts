import { isFeeder, SUPPLY_SYSTEMS, supplyAt } from '../../../plan';
import type { Supply } from '../../../plan';
import { SOURCES } from '../shared/sources';
import type { Spot } from './forms';
import { pickTemplate, SYMBOL_SOURCE } from './picks';

/** What a pictured breaker's label says. */
interface Plate {
  letters: 'B' | 'BE' | 'motor';
  poles: '2P1E' | '2P2E' | '3P2E' | '3P3E';
  amps: number;
}

const PLATES: Record<string, Plate> = {
  pic_mccb_2p1e: { letters: 'B', poles: '2P1E', amps: 20 },
  pic_mccb_2p2e: { letters: 'B', poles: '2P2E', amps: 20 },
  pic_mccb_3p_neutral_loss: { letters: 'B', poles: '3P2E', amps: 50 },
  pic_mccb_3p: { letters: 'B', poles: '3P3E', amps: 50 },
  pic_elcb_2p1e: { letters: 'BE', poles: '2P1E', amps: 20 },
  pic_elcb_2p: { letters: 'BE', poles: '2P2E', amps: 20 },
  pic_elcb_3p_neutral_loss: { letters: 'BE', poles: '3P2E', amps: 50 },
  pic_elcb_3p: { letters: 'BE', poles: '3P3E', amps: 50 },
  pic_motor_breaker: { letters: 'motor', poles: '3P3E', amps: 16 },
};

const LETTERS = {
  B: { symbol: 'B', name: '配線用遮断器', sign: '感度電流（mA）の表示がない' },
  BE: { symbol: 'BE', name: '過負荷保護付の漏電遮断器', sign: 'テストボタンと 30mA の表示がある' },
  motor: {
    symbol: '縦線の入った B',
    name: 'モータブレーカ',
    sign: '電動機の容量（kW）の表示がある',
  },
};

const POLES = {
  '2P1E': '2極1素子（2P1E）で，100 V の分岐回路専用である。',
  '2P2E': '2極2素子（2P2E）で，電線が 2 本の回路用である。',
  '3P2E': '白いリード線のある中性線欠相保護付で，単相3線式用である。',
  '3P3E': '3極3素子（3P3E）で，欠相保護のリード線はない。',
};

const NEEDS: Record<Supply, string> = {
  '1p100': '2極のものを選ぶ。過電流を検出する素子は，1 個でも 2 個でもよい。',
  '1p200':
    '2 線とも大地に対して電圧があるので，両方の極に素子（過電流を検出する部分）がある 2P2E を選ぶ。',
  '1p3w': '欠相保護付と書いてあるので，中性線の断線を検出するリード線の付いた 3極のものを選ぶ。',
  '3p200': '電線は 3 本で中性線はないので，欠相保護のリード線がない 3極3素子（3P3E）を選ぶ。',
};

function objection(other: string, picture: string) {
  const [plate, wanted] = [PLATES[other], PLATES[picture]];
  if (!plate || !wanted) return undefined;
  const { symbol, name, sign } = LETTERS[plate.letters];
  if (plate.letters !== wanted.letters) {
    return `${sign}${name}（${plate.poles}）で，図記号は「${symbol}」である。`;
  }
  const hasSamePoles = plate.poles[0] === wanted.poles[0];
  return `遮断器の種類は合うが，${hasSamePoles ? '' : '極の数が違う。'}${POLES[plate.poles]}`;
}

function explain(picture: string, { plan, target, mark }: Spot) {
  const letters = PLATES[picture]?.letters;
  if (!letters || letters === 'motor') return {};
  const { symbol, name, sign } = LETTERS[letters];
  const { supply, branch } = supplyAt(plan, target.id);
  const guardsBranch = branch && !isFeeder(plan, branch.letter);
  return {
    point: `${mark}は，${SUPPLY_SYSTEMS[supply].name} の回路に使う，${name}である。`,
    working: [`種類：${symbol} は${name}。実物には，${sign}。`, `極と素子：${NEEDS[supply]}`],
    ...(guardsBranch && { source: `${SYMBOL_SOURCE}，${SOURCES.branch}` }),
  };
}

export const pickBreaker = pickTemplate({
  skill: 'pick-breaker',
  families: [PLATES],
  asking(picture, { target }) {
    const isAsRated = target.type === 'breaker' && target.breaker.amps === PLATES[picture]?.amps;
    const proviso = isAsRated ? '' : '\nただし，定格電流や容量の数値の違いは考えないものとする。';
    return `図記号の位置に取り付ける機器は。${proviso}`;
  },
  remember: 'mA の表示があれば BE。単相 200 V は 2P2E，白いリード線は単相3線式の欠相保護。',
  objection,
  explain,
});
