import { wholeOf } from '../../../bank';
import { roomsOf } from '../../../drawing/plan';
import { around, centreOf, grown, holds } from '../../../drawing/plan/regions';
import { unique } from '../../../lists';
import { inventoryOf, perPlan, PICTURED_OUTLETS, picturesOf, withAkin } from '../../../plan';
import type { Plan } from '../../../plan';
import type { Setting } from '../../template';
import { MOTOR_CONTROLS, sketchOf, SWITCHES } from './families';
import { survey, unmarked } from './forms';
import { SYMBOL_SOURCE } from './picks';
import { picturedDevices, placeName, placesOf } from './rooms';
import { candidate } from './sorting';
import type { Candidate, Sorting } from './sorting';

type Finder = Setting['item'];

const located = (picture: string, fits: boolean, where: string, item: Finder) =>
  candidate(item(picture), fits, `${sketchOf(picture, item)?.words}で，${where}。`);

/** Those of the pictures that the plan plainly has, or plainly has not. */
export function surveyed(plan: Plan, pictures: string[], item: Finder): Candidate[] {
  const { pictures: sure, doubtful } = inventoryOf(plan);
  const possible = withAkin([...sure, ...doubtful]);
  return pictures.flatMap(picture => {
    const places = placesOf(plan, picture);
    if (!places && possible.includes(picture)) return [];
    return located(
      picture,
      !!places,
      places ? `${places}にある` : 'この配線図のどこにもない',
      item,
    );
  });
}

const teaching = (key: Candidate, area: string, item: Finder) => ({
  point: `${key.name}は，${area}に${key.fits ? 'ある' : 'ない'}。`,
  working: [
    `見分ける：${item(key.picture).clue}これが${key.name}である。`,
    `探す：${key.reason}`,
    `確かめる：ほかの三つの図記号は，どれも${area}に${key.fits ? 'ない' : 'ある'}。`,
  ],
  explanationFigure: sketchOf(key.picture, item)?.figure,
  source: SYMBOL_SOURCE,
});

const deviceSurvey = (skill: string, noun: string, family: object, remember: string) =>
  survey({ skill }, (plan, item) => ({
    candidates: surveyed(plan, Object.keys(family), item),
    askFit: `次の${noun}のうち，この配線図で使用されているものは。`,
    askMisfit: `次の${noun}のうち，この配線図で使用されていないものは。`,
    teach: key => ({ ...teaching(key, 'この配線図', item), remember }),
  }));

/** A symbol this near a room, on the far side of its wall, could be taken to be in it. */
const ROOM_MARGIN = 30;
const CROP = { narrowest: 304, widest: 440, lowest: 228 };

/** A plain switch or a dimmer has near relatives that no picture shows. */
const PLAINLY_ABSENT = Object.keys({ ...SWITCHES, ...MOTOR_CONTROLS })
  .filter(picture => picture !== 'pic_switch_single_pole' && picture !== 'pic_dimmer')
  .concat('pic_pull_box', 'pic_downlight', 'pic_exit_sign');

/** The rooms that a name picks out, and whose crop can be read on a phone. */
const askableRooms = perPlan(plan =>
  roomsOf(plan).flatMap(room => {
    const reach = grown(room.box, ROOM_MARGIN);
    const width = Math.max(CROP.narrowest, reach.width, reach.height);
    const focus = around(centreOf(reach), width, Math.max(CROP.lowest, reach.height));
    const hasTwin = roomsOf(plan).some(
      other => other !== room && placeName(other) === placeName(room),
    );
    if (!room.isNamed || hasTwin || width > CROP.widest || !holds(wholeOf(plan), focus)) return [];
    const near = plan.devices.filter(({ at }) => holds(reach, around(at, 0)));
    const possible = withAkin(near.flatMap(({ id }) => picturesOf(plan, id)));
    return {
      place: placeName(room),
      focus,
      present: unique(picturedDevices(plan).flatMap(one => (one.room === room ? one.picture : []))),
      absent: PLAINLY_ABSENT.filter(picture => !possible.includes(picture)),
    };
  }),
);

const roomSurvey = unmarked({ skill: 'survey-materials', id: 'survey-room' }, ({ plan, item }) => {
  if (!plan) return {};
  const sortings = askableRooms(plan).map(
    ({ place, focus, present, absent }): [string, Sorting] => {
      const judged = (fits: boolean) => (picture: string) =>
        located(picture, fits, `${place}に${fits ? 'ある' : 'はない'}`, item);
      const drawn = present.filter(picture => sketchOf(picture, item));
      return [
        place,
        {
          candidates: [...drawn.map(judged(true)), ...absent.map(judged(false))],
          askMisfit: `この配線図の${place}の中で，使用されていないものは。`,
          teach: key => ({
            ...teaching(key, place, item),
            remember: '部屋を指定されたら，その壁の内側だけを探す。ほかの部屋にあっても数えない。',
            plan: { sheet: plan.id, focus },
          }),
        },
      ];
    },
  );
  return Object.fromEntries(sortings);
});

export const deviceSurveys = [
  deviceSurvey(
    'survey-switches',
    'スイッチ',
    { ...SWITCHES, ...MOTOR_CONTROLS },
    '図面を端から読まず，選択肢を傍記（3，4，H，L，D，2P）に直してから探す。',
  ),
  deviceSurvey(
    'survey-receptacles',
    'コンセント',
    PICTURED_OUTLETS,
    'E は穴，ET はねじ，EET は両方。口数と定格まで同じものを探す。',
  ),
  roomSurvey,
];
