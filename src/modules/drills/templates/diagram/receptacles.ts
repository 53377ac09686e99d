import type { Option } from '../../../course';
import { bladePatternOf, PLAIN_OUTLET_AMPS, suffixesOf } from '../../../drawing/symbols';
import type { Kind } from '../../../drawing/symbols';
import { isA } from '../../../plan';
import type { Device } from '../../../plan';
import { pictured } from '../../items';
import { crossedBlanks } from '../shared/crossed';
import { publishedPaper } from '../shared/sources';
import { objectFigure, SYMBOL_SOURCE } from './families';
import { mountingsFigure, singlePhaseFacesFigure } from './figures';
import type { Asking, Reader, Spot } from './onPlan';
import { whereIs } from './sheet';

const PLAIN_OUTLET_VOLTS = 125;
const UNRATED = `定格の傍記がなければ，${PLAIN_OUTLET_AMPS} A ${PLAIN_OUTLET_VOLTS} V である。`;

function socketAt(spot: Spot, device: Device) {
  const { amps = PLAIN_OUTLET_AMPS, volts = PLAIN_OUTLET_VOLTS } = device.outlet ?? {};
  const words = suffixesOf(device);
  const where = whereIs(spot.plan, spot.target);
  const seen = `${where}にあるコンセントで，傍記は${words.length ? `「${words.join(' ')}」である` : 'ない'}。`;
  return { ...spot, device, amps, volts, words, where, seen };
}
type Socket = ReturnType<typeof socketAt>;

const ofReceptacles =
  (read: (socket: Socket) => Asking[]): Reader =>
  spot =>
    spot.target.type === 'device' && isA(spot.target.device, 'receptacle')
      ? read(socketAt(spot, spot.target.device))
      : [];

const MOUNTINGS: (Option & { kind?: Kind })[] = [
  { kind: 'receptacle', text: '壁面', reason: '壁付は，円の壁側を黒く塗る。' },
  { kind: 'receptacle_floor', text: '床面', reason: '床付は，円の下に小さな黒い三角を付ける。' },
  { kind: 'receptacle_ceiling', text: '天井面', reason: '天井付は，黒い塗りも三角も付けない。' },
  { text: '二重床の中', reason: '二重床用は，四角を使った別の図記号で表す。' },
];

export const mounting = ofReceptacles(({ device, where, words }) =>
  MOUNTINGS.filter(({ kind }) => kind === device.kind).map(key => ({
    asks: 'mounting',
    about: key.text,
    pose: mix => ({
      stem: 'コンセントを取り付ける場所は。',
      key,
      wrong: mix(MOUNTINGS.filter(other => other !== key)),
      point: 'コンセントを取り付ける面は，図記号の黒い部分で読む。',
      working: [
        `${where}で，平行線が 2 本入った円を見る。`,
        `${key.reason}これに当たるので，${key.text}に取り付ける。`,
        ...(words.length ? [`傍記の「${words.join(' ')}」は，取り付ける面とは関係がない。`] : []),
      ],
      remember:
        '片側が黒ければ壁，黒い三角が付けば床，どちらもなければ天井。壁付は，黒い側を壁に向けて描く。',
      explanationFigure: mountingsFigure(),
      source: SYMBOL_SOURCE,
    }),
  })),
);

export const rating = ofReceptacles(({ amps, volts, seen, words }) => {
  const reading = (value: number, unit: string, name: string) =>
    `${name}は${words.includes(`${value}${unit}`) ? '傍記のとおり' : '傍記がないので'} ${value} ${unit} である。`;
  const current = {
    right: amps,
    wrong: amps === 20 ? PLAIN_OUTLET_AMPS : 20,
    slip: reading(amps, 'A', '定格電流'),
  };
  const voltage = {
    right: volts,
    wrong: volts === 250 ? PLAIN_OUTLET_VOLTS : 250,
    slip: reading(volts, 'V', '定格電圧'),
  };
  return [
    {
      asks: 'rating',
      about: `${amps}/${volts}`,
      pose: () => ({
        stem: 'コンセントの定格電流と定格電圧の組合せは。',
        ...crossedBlanks(
          current,
          voltage,
          '電流も電圧も，傍記の決まりに合う。',
          (a, b) => `${a} A，${b} V`,
        ),
        point: UNRATED,
        working: [seen, current.slip, voltage.slip],
        remember: '書くのは 20 A 以上と 250 V だけ。数字だけの傍記は，差込口の数。',
        source: SYMBOL_SOURCE,
      }),
    },
  ];
});

const EARTHINGS = ['E', 'ET', 'EET'];
const FEATURES = ['LK', 'T', 'EL', 'WP', ...EARTHINGS];
/** Suffixes that no plan of ours uses, offered only as wrong choices. */
const UNDRAWN: Record<string, string> = { H: '医用', EX: '防爆形' };

/** EET is both of the other earthings, and no receptacle takes two of the three. */
function mistakenFor(asked: string, words: string[]): string[] {
  const earthingSettled = words.some(
    word => word === 'EET' || (word !== asked && EARTHINGS.includes(word)),
  );
  const barred = [...words, ...(earthingSettled ? EARTHINGS : ['EET'])];
  return [...FEATURES, ...Object.keys(UNDRAWN)].filter(word => !barred.includes(word));
}

interface FeatureForm extends Pick<Asking, 'blank'> {
  stem(word: string, meaning: string): string;
  option(word: string, meaning: string): Option;
}

const ofFeatures = ({ blank, stem, option }: FeatureForm) =>
  ofReceptacles(socket => {
    const entryOf = (word: string) => socket.item(`sym_receptacle_${word.toLowerCase()}`);
    const meaningOf = (word: string) =>
      UNDRAWN[word] ?? entryOf(word).name.replace('コンセント', '');
    const features = socket.words.filter(word => FEATURES.includes(word));
    return features.map(word => ({
      asks: word,
      blank,
      pose: mix => ({
        stem: stem(word, meaningOf(word)),
        key: option(word, meaningOf(word)),
        wrong: mix(mistakenFor(word, socket.words)).map(other => option(other, meaningOf(other))),
        point: `コンセントの傍記 ${word} は，${meaningOf(word)}を表す。`,
        working: [socket.seen, entryOf(word).clue, entryOf(word).use],
        remember:
          'E は接地極，ET は接地端子，EL は漏電遮断器，LK は抜け止め，T は引掛，WP は防雨。',
        explanationFigure: objectFigure(socket, entryOf(word)),
        source: SYMBOL_SOURCE,
      }),
    }));
  });

export const featureMeaning = ofFeatures({
  stem: word => `コンセントの傍記「${word}」が表すものは。`,
  option: (word, meaning) => ({ text: meaning, reason: `その傍記は ${word} である。` }),
});

export const blankedFeature = ofFeatures({
  blank: 'suffix',
  stem: (_, meaning) => `コンセントは，${meaning}である。そのことを表すために，空欄に書く傍記は。`,
  option: (word, meaning) => ({ text: word, reason: `${meaning}を表す。` }),
});

export const bladePattern = ofReceptacles(socket => {
  const { device, item, amps, volts, seen } = socket;
  const { outlet = {} } = device;
  const id = bladePatternOf(outlet);
  if (!id) return [];
  const face = item(id);
  return [
    {
      asks: 'blades',
      about: id,
      pose: mix => ({
        stem: 'コンセントを正面から見たときの，極配置（刃受）は。',
        key: pictured(face, face.clue),
        wrong: mix(face.lookAlikes.map(item)).map(rival => pictured(rival, rival.clue)),
        point: '傍記から定格と接地極の有無を読み，それに合う穴の形を選ぶ。',
        working: [
          seen,
          `定格は ${amps} A ${volts} V で，${outlet.poles ? '3P なので三相用' : '3P の傍記がないので単相用'}である。`,
          face.clue,
        ],
        remember: `単相は，縦の穴が 125 V，横の穴が 250 V。${UNRATED}`,
        explanationFigure: outlet.poles || outlet.lock ? undefined : singlePhaseFacesFigure(outlet),
        source: publishedPaper('2019年下期～2024年下期'),
      }),
    },
  ];
});
