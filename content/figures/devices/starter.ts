import type { Figure } from '../../../src/modules/course';
import { label, picture, rect } from '../../../src/modules/drawing';
import { MAGNETIC_STARTER } from '../../pictures/apparatus/starter';
import { frontView } from '../../pictures/deviceParts';

interface Section {
  top: number;
  height: number;
}

const CONTACTOR: Section = { top: 7, height: 140 };
const THERMAL_RELAY: Section = { top: 147, height: 125 };
const WIDTH = 140;
const CENTRED = 90;

const starterAt = (x: number) =>
  frontView(MAGNETIC_STARTER, { x, y: 12, width: WIDTH, height: 252 });

const outlined = (x: number, { top, height }: Section) =>
  rect(x, top, WIDTH, height, { rx: 14, fill: 'none', stroke: '#E0231A', strokeWidth: 3.5 });

const named = ({ top, height }: Section, name: string, job: string[]) => [
  label(160, top + height / 2 - 26, name, { size: 20, bold: true, anchor: 'start' }),
  job.map((text, at) =>
    label(160, top + height / 2 + 2 + at * 21, text, { size: 15, anchor: 'start' }),
  ),
];

const starter = starterAt(CENTRED);

export const figures: Record<string, Figure> = {
  fig_starter_upper_part: {
    image: picture(starter, outlined(CENTRED, CONTACTOR)),
    alt: '上下二つの機器がつながったもの。枠は，ねじ端子と黒い四角の可動部がある上の機器を囲む',
  },
  fig_starter_lower_part: {
    image: picture(starter, outlined(CENTRED, THERMAL_RELAY)),
    alt: '上下二つの機器がつながったもの。枠は，A の目盛のダイヤルと RESET のボタンがある下の機器を囲む',
  },
  fig_starter_parts: {
    image: picture(
      starterAt(8),
      [CONTACTOR, THERMAL_RELAY].map(section => outlined(8, section)),
      named(CONTACTOR, '電磁接触器', ['電磁石の力で', '主回路を開閉する']),
      named(THERMAL_RELAY, '熱動継電器', ['電流による熱で', '過負荷を検出する']),
    ),
    alt: '電磁開閉器。上が主回路を開閉する電磁接触器，下が過負荷を検出する熱動継電器',
  },
};
