import { PLAIN_OUTLET_AMPS, suffixesOf } from '../../../drawing/symbols';
import type { Outlet } from '../../../drawing/symbols';
import { deviceOf, PICTURED_OUTLETS } from '../../../plan';
import { pickTemplate } from './picks';

/** What each suffix means, and how it shows on the real thing. */
export const SUFFIXES: Record<string, [means: string, shows: string]> = {
  2: ['2口', '差込口が二つ'],
  E: ['接地極付', 'かまぼこ形の穴がある'],
  ET: ['接地端子付', '接地線を留めるねじがある'],
  EET: ['接地極付接地端子付', '接地極の穴とねじの両方がある'],
  '20A': ['定格 20 A', '穴の片方が T 字形か L 字形'],
  '250V': ['200 V の回路用', '2 本の穴が一直線に並ぶ'],
  '3P': ['三相用', '穴は三つ，接地極付なら四つ'],
  LK: ['抜け止め形', '短い円弧の穴が向かい合う'],
  T: ['引掛形', '円弧の穴が輪になって並ぶ'],
  EL: ['漏電遮断器付', 'テストボタンがある'],
  WP: ['防雨形', 'フードがある'],
};

/** On a three-phase face, the other suffixes do not show in the usual way. */
const SHOWN_ON_THREE_PHASE = ['3P', 'T'];

function readingOf(outlet: Outlet): string[] {
  const written = suffixesOf({ kind: 'receptacle', outlet }).flatMap(suffix => {
    const [means, shows] = SUFFIXES[suffix] ?? [];
    const shown = !outlet.poles || SHOWN_ON_THREE_PHASE.includes(suffix);
    return means ? `傍記 ${suffix}：${means}。${shown ? `${shows}。` : ''}` : [];
  });
  const unwritten = [
    !outlet.outlets && '口数は 1 口',
    !outlet.amps && `定格電流は ${PLAIN_OUTLET_AMPS} A`,
    !outlet.volts && '定格電圧は 125 V',
  ].filter(Boolean);
  return [...written, ...(unwritten.length ? [`傍記のない項目：${unwritten.join('，')}。`] : [])];
}

export const pickReceptacle = pickTemplate({
  skill: 'pick-receptacle',
  families: [PICTURED_OUTLETS],
  asking: () => '図記号の位置に取り付けるコンセントは。',
  remember: '穴が平行なら 125 V，一直線なら 250 V，片方が曲がれば 20 A。E は穴，ET はねじ。',
  explain: (picture, { plan, target, item, mark }) => ({
    point: `${mark}の図記号は，${item(picture).name}を表す。`,
    working: readingOf(deviceOf(plan, target.id).outlet ?? {}),
  }),
});
