import { definePlan } from '..';
import { boards } from './boards';
import { groundFloor, upperFloor } from './floors';
import { lighting } from './lighting';
import { power } from './power';
import { pumps } from './pumps';

export const plan = definePlan({
  id: 'block',
  examNo: 3,
  title: '鉄筋コンクリート造集合住宅の共用部',
  description:
    '鉄筋コンクリート造の集合住宅のうち，1階と2階の共用部の配線図。上から順に，2階平面図，1階平面図，四つの盤の結線図が並ぶ。電源は単相3線式 100/200 V と三相3線式 200 V である。',
  width: 1300,
  height: 1870,
  building: {
    structure: 'concrete',
    use: 'common',
    name: '集合住宅',
    boardCase: 'metal',
    powerCable: 'CV',
  },
  notes: ['住戸の中と，3階から上の配線は描いていない。'],
  floors: [upperFloor, groundFloor],
  parts: [lighting, power, pumps],
  boards,
  legendAt: [511, 1555],
  callouts: [
    { number: 1, target: 'selector' },
    { number: 2, target: 'q2' },
    { number: 3, target: 'refuseSw' },
    { number: 4, target: 'frontExit' },
    { number: 5, target: 'pump2.earth' },
    { number: 6, target: 'n.breaker', blank: 'label', at: [480, 1722] },
    { number: 7, target: 'yard1>yard4' },
    { number: 8, target: 'chime>bellPush', at: [724, 1002] },
    { number: 9, target: 'float' },
    { number: 10, target: 'i1>i2' },
    { number: 11, target: 'd1' },
    { number: 12, target: 'b1', at: [905, 1030] },
    { number: 13, target: 'wcSw.2' },
    { number: 14, target: 'j1' },
    { number: 15, target: 'boardRoomSw', at: [845, 772] },
    { number: 16, target: 'r.breaker' },
    { number: 17, target: 'f1' },
    { number: 18, target: 'c2>storeSw' },
  ],
});
