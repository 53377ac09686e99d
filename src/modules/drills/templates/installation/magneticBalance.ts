import * as v from 'valibot';
import { lineArt } from '../../../drawing';
import { keysOf, unique } from '../../../lists';
import { perKey } from '../../../memo';
import { rowOf } from '../shared/givens';
import { NO_SETUP, oddOneOut } from '../shared/judged';
import { loadOf, pipesOf, pipingParts } from './magneticBalanceFigure';

const SUPPLIES = {
  '1φ2W': {
    name: '単相2線式',
    ways: [
      'A1 A2',
      'A1 A2|B1 B2',
      'A1 A2 B1 B2',
      'A1|A2',
      'A1 B1|A2 B2',
      'A1 A2|B1|B2',
      'A1 A2 B1|B2',
    ],
  },
  '1φ3W': {
    name: '単相3線式',
    ways: [
      'A1 A2 A3',
      'A1 A2|B2 B3',
      'A1 A3|B1 B2',
      'A1|A2|A3',
      'A1 A2|A3',
      'A1 B1|A2 B3',
      'A1 A2 A3|B1 B3',
      'A1 A3|A2',
      'A1 A2 B2 B3',
    ],
  },
  '3φ3W': {
    name: '三相3線式',
    ways: [
      'A1 A2 A3',
      'A1 A2 A3|B1 B2 B3',
      'A1 A3|B1 B2 B3',
      'A1|A2|A3',
      'A1|A2 A3',
      'A1 A2 A3 B1|B2 B3',
      'A1 A2|A3 B1 B2',
      'A1 B1|A2 B2|A3 B3',
      'A1 A2 A3|B1|B2',
    ],
  },
};

const countIn = (pipe: string[], load: string) => pipe.filter(one => loadOf(one) === load).length;

const contentsOf = (pipe: string[]) =>
  unique(pipe.map(loadOf))
    .map(load => `負荷${load}の${countIn(pipe, load)}本`)
    .join('と');

const parted = (shares: number[]) =>
  shares.every(count => count === 1)
    ? `${shares.length}本の電線が1本ずつ`
    : `電線が${shares.join('本と')}本に分かれて`;

/** Every way is judged for every question, so each is drawn only once. */
const pipingsOf = perKey((supply: keyof typeof SUPPLIES) =>
  perKey((way: string) => lineArt(170, 160, pipingParts({ supply, way }))),
);

export const magneticBalanceTemplate = oddOneOut({
  id: 'magnetic-balance-piping',
  skill: 'magnetic-balance',
  ...NO_SETUP,
  work: v.object({ supply: rowOf(SUPPLIES), way: v.string() }),
  candidates: () =>
    keysOf(SUPPLIES).flatMap(supply => SUPPLIES[supply].ways.map(way => ({ supply, way }))),
  judge({ supply, way }) {
    const pipes = pipesOf(way);
    const shares = (load: string) => pipes.map(pipe => countIn(pipe, load)).filter(Boolean);
    const split = pipes
      .flat()
      .map(loadOf)
      .find(load => shares(load).length > 1);
    const { name } = SUPPLIES[supply];
    const contents = pipes.map(contentsOf);
    return {
      holds: !split,
      figure: {
        image: pipingsOf(supply)(way),
        alt: `${name}。${contents.map((held, at) => `${at + 1}本目の管に${held}`).join('，')}`,
      },
      name: `${name}，${split ? '平衡しない配管' : '平衡する配管'}`,
      reason: split
        ? `負荷${split}の${parted(shares(split))}別の管に入り，磁束が打ち消されない。`
        : `${contents.join('，')}が，${pipes.length > 1 ? 'それぞれ' : ''}1本の管にまとまるので，磁束が打ち消し合う。`,
    };
  },
  frame: () => ({
    lead: '交流の負荷へ金属管工事で配線する。電磁的平衡を保つうえで，電線の収め方が',
    point: '1回路の電線は，全部を同じ金属管に収める。',
    working: [
      '1つの負荷に出入りする電流を全部足すと，どの瞬間も 0 になる。',
      '全部が同じ管にあれば磁束は打ち消し合う。1本でも別の管にあると磁束が残り，管が発熱する。',
      '負荷から電線をたどり，同じ管を通っているかを確かめる。',
    ],
    remember: '管を分けるなら，負荷（回路）ごと。線ごとや相ごとには分けない。',
    source: 'アンペールの法則，電磁誘導の法則',
  }),
});
