import { isPilot } from '../../../drawing/rear';
import type { Hookup, Lit, Mounted, Terminal } from '../../../drawing/rear';
import { COLOUR_NAMES } from '../../../electrical';
import { unique } from '../../../lists';
import type { Fault } from './simulate';

export const FAULTS: Record<Fault, [name: string, reason: string]> = {
  deadShort: ['短絡する結線', '黒線と白線が渡り線で直接つながり，短絡する。'],
  switchedShort: ['「入」で短絡する結線', 'スイッチを入れると，黒線と白線がつながって短絡する。'],
  neutralSwitched: ['黒線のない結線', '非接地側の黒線の代わりに，接地側の白線をつないでいる。'],
  loadDead: ['負荷が働かない結線', 'スイッチを入れても，黒線からの電気が届かない負荷がある。'],
  loadStuck: ['負荷を切れない結線', '赤線がスイッチを通らずに黒線とつながり，その負荷を切れない。'],
  loadsEntangled: [
    '別々に点滅できない結線',
    '渡り線がスイッチの負荷側につながり，負荷を別々に点滅できない。',
  ],
  outletReversed: ['極性が逆の結線', '白線がコンセントの W でない側につながり，極性が逆である。'],
  outletSwitched: [
    'コンセントも切れる結線',
    'コンセントへの電気がスイッチを通るので，「切」にするとコンセントも使えない。',
  ],
  outletInSeries: [
    'コンセントが負荷と直列の結線',
    'コンセントが黒線と赤線の間に入り，負荷と直列になる。',
  ],
  outletDead: ['コンセントが使えない結線', 'コンセントが黒線と白線の間に入らず，電圧が出ない。'],
  'pilot-always': ['常時点灯の結線', '表示灯が，スイッチに関係なく点灯する（常時点灯）。'],
  'pilot-whenOn': ['同時点滅の結線', '表示灯が，スイッチを入れたときだけ点灯する（同時点滅）。'],
  'pilot-whenOff': ['異時点滅の結線', '表示灯が，スイッチを切ったときだけ点灯する（異時点滅）。'],
  'pilot-never': ['表示灯がつかない結線', '表示灯の両端に電圧がかからず，点灯しない。'],
};

const PILOT_MODES: Record<Lit, string> = {
  always: '常時点灯',
  whenOn: '負荷と同時点滅',
  whenOff: '負荷と異時点滅',
};

const CONNECTIONS: Record<Mounted, string> = {
  switch: 'スイッチは黒線と赤線の間',
  receptacle: 'コンセントは黒線と白線（W 側）の間',
  always: '表示灯は黒線と白線の間',
  whenOn: '表示灯は赤線と白線の間',
  whenOff: '表示灯は黒線と赤線の間',
};

const PURPOSES: Record<Mounted, string> = {
  switch: '非接地側を入り切りして，負荷へ送るためである。左右の区別はない。',
  receptacle: 'スイッチに関係なく，いつも電圧がかかるようにする。',
  always: '電源と並列なので，いつも点灯する。',
  whenOn: '負荷と並列なので，負荷と一緒に点灯する。',
  whenOff: 'スイッチと並列なので，「切」のときだけ電圧がかかって点灯する。',
};

export function conditionsOf(devices: readonly Mounted[]): string {
  const pilot = devices.find(isPilot);
  const colours =
    'ただし，黒線は電源の非接地側，白線は電源の接地側，赤線は負荷につながるものとする。';
  return pilot
    ? `${colours}また，選択肢の上側の器具は確認表示灯で，${PILOT_MODES[pilot]}とする。`
    : colours;
}

export function teachingOf(devices: readonly Mounted[]) {
  const kinds = unique<Mounted>(['switch', ...devices]);
  const plain = devices.includes('receptacle')
    ? '白は W へ，黒はスイッチとコンセントの両方へ，赤はスイッチの残りの側へ。'
    : 'スイッチだけなら白線は要らない。黒を渡り線で配り，赤を 1 本ずつ出す。';
  return {
    keyReason: `${kinds.map(kind => CONNECTIONS[kind]).join('，')}に，正しく入っている。`,
    point: '同じ側の二つの穴は中でつながっている。器具ごとに，左右が何色の線につながるかをたどる。',
    working: kinds.map(kind => `${CONNECTIONS[kind]}に入れる。${PURPOSES[kind]}`),
    remember: devices.some(isPilot)
      ? '表示灯は，常時点灯なら電源と，同時点滅なら負荷と，異時点滅ならスイッチと並列。'
      : plain,
  };
}

export const namesOf = (devices: readonly Mounted[]) =>
  devices
    .map(device =>
      isPilot(device) ? '確認表示灯' : { switch: 'スイッチ', receptacle: 'コンセント' }[device],
    )
    .join('，');

/** Where every wire goes, for a screen reader. */
export function describe(devices: readonly Mounted[], { leads, jumpers }: Hookup): string {
  const levels = devices.length === 2 ? '上下' : '上中下';
  const at = ({ device, side }: Terminal) =>
    `${levels[device]}の${side === 'left' ? '左' : devices[device] === 'receptacle' ? '右（W）' : '右'}`;
  const wires = [
    ...leads.map(lead => `${COLOUR_NAMES[lead.colour]}線は${at(lead)}`),
    ...jumpers.map(({ upper, lower }) => `渡り線は${at(upper)}から${at(lower)}`),
  ];
  return `上から${namesOf(devices)}の裏面。${wires.join('，')}`;
}
