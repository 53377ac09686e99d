import type { Random } from '../random';
import { generateCircuit } from '../wiring';
import type { Recipe } from '../wiring';

type Words = { ja: string; en: string };

export interface Level {
  id: string;
  name: Words;
  blurb: Words;
  recipe: Recipe;
}

export const LEVELS: readonly Level[] = [
  {
    id: 'one-switch',
    name: { ja: '電灯とスイッチ', en: 'A lamp and a switch' },
    blurb: { ja: '白，黒，帰り線の順に引く', en: 'Neutral, live, then the switch return' },
    recipe: { boxes: [1, 1], singles: [1, 1], secondLamps: [0, 1], outlets: [0, 1] },
  },
  {
    id: 'shared-live',
    name: { ja: '連用器具と送り', en: 'Shared frames and onward feeds' },
    blurb: { ja: '渡り線で電線を減らす', en: 'Jumpers let devices share one live' },
    recipe: { boxes: [1, 1], singles: [2, 3], outlets: [0, 1], feed: 0.6 },
  },
  {
    id: 'two-boxes',
    name: { ja: '2つのボックス', en: 'Two boxes' },
    blurb: { ja: '通り抜ける電線も数える', en: 'Count the wires that only pass through' },
    recipe: {
      boxes: [2, 2],
      singles: [2, 3],
      secondLamps: [0, 1],
      outlets: [0, 1],
      feed: 0.3,
      through: 0.25,
    },
  },
  {
    id: 'mixed-sizes',
    name: { ja: '太さの違う電線', en: 'Mixed wire sizes' },
    blurb: { ja: '2.0 mm が入るとスリーブが変わる', en: 'A 2.0 mm feed changes the sleeve' },
    recipe: { boxes: [1, 2], singles: [1, 2], outlets: [1, 2], feed: 0.5, thick: 1, earth: 0.25 },
  },
  {
    id: 'three-way',
    name: { ja: '3路スイッチ', en: '3-way switches' },
    blurb: { ja: '2か所から点滅する', en: 'One lamp, switched from two places' },
    recipe: {
      boxes: [1, 2],
      threeWays: [1, 1],
      singles: [0, 1],
      secondLamps: [0, 1],
      outlets: [0, 1],
      thick: 0.3,
    },
  },
  {
    id: 'pilot-lamps',
    name: { ja: '確認表示灯', en: 'Pilot lamps' },
    blurb: { ja: '常時点灯，同時点滅，異時点滅', en: 'Always lit, lit when on, lit when off' },
    recipe: { boxes: [1, 2], singles: [1, 2], outlets: [0, 1], pilot: 1, feed: 0.3, thick: 0.3 },
  },
  {
    id: 'four-way',
    name: { ja: '4路スイッチ', en: '4-way switches' },
    blurb: { ja: '3か所から点滅する', en: 'One lamp, switched from three places' },
    recipe: {
      boxes: [2, 2],
      threeWays: [1, 1],
      fourWays: [1, 1],
      secondLamps: [0, 1],
      outlets: [0, 1],
      through: 0.2,
      thick: 0.3,
    },
  },
  {
    id: 'exam',
    name: { ja: '本番レベル', en: 'Exam level' },
    blurb: { ja: 'すべてを組み合わせた回路', en: 'Several boxes, with everything mixed' },
    recipe: {
      boxes: [3, 3],
      threeWays: [1, 1],
      fourWays: [0, 1],
      singles: [1, 2],
      secondLamps: [0, 1],
      outlets: [0, 2],
      pilot: 0.35,
      feed: 0.5,
      through: 0.25,
      thick: 0.6,
    },
  },
];

export const levelCircuit = (level: Level, random: Random) => generateCircuit(level.recipe, random);
