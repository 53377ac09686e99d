import { circle, path, place } from '../../../src/modules/drawing';
import { block, dimension, sketch, TINTS, words } from '../../../src/modules/drawing/sketch';
import { CONTACT_PROTECTIONS } from '../../../src/modules/electrical';

const FLOOR = 172;
const PER_M = 58;

function personUnder(x: number, measure: keyof typeof CONTACT_PROTECTIONS, rightArm: string) {
  const { name, indoors, outdoors } = CONTACT_PROTECTIONS[measure];
  const level = FLOOR - indoors * PER_M;
  const body = path(`M-10 0 0-42 10 0M0-42V-79M-14-46 0-73${rightArm}`, { strokeWidth: 2.4 });
  return [
    place([x, FLOOR], [circle(0, -87, 8, { strokeWidth: 2.4 }), body]),
    block(x - 18, level - 12, 76, 12, TINTS.steel),
    words([x - 21, level - 24], name, 'right'),
    dimension([x + 40, level], [x + 40, FLOOR], `屋内 ${indoors} m\n屋外 ${outdoors} m`, 'right'),
  ];
}

export const tables = {
  contact_protection_heights: {
    head: ['措置', '屋内（床上）', '屋外（地表上）'],
    rows: Object.values(CONTACT_PROTECTIONS).map(({ name, indoors, outdoors }) => [
      name,
      `${indoors} m 以上`,
      `${outdoors} m 以上`,
    ]),
  },
};

export const figures = {
  fig_contact_protection_heights: sketch(
    '立った人の頭より高い簡易接触防護措置と，伸ばした手より高い接触防護措置',
    186,
    block(6, FLOOR, 328, 8, TINTS.building),
    personUnder(34, 'simple', ' 14-46'),
    personUnder(202, 'full', ' 14-90 16-118'),
  ),
};
