import { unique } from '../lists';
import { deviceName, devicesOn, isSwitch, ROLE_NAMES, ROLES } from '../wiring';
import type { Circuit, Device, DeviceType, Net, Role, Wiring } from '../wiring';

/** One kind of wire, drawn throughout the circuit. */
interface Stage {
  role: Role;
  title: string;
  /** The rule alone, for a candidate who is to apply it. */
  rule: string;
  /** The rule as it applies to this circuit. */
  text: string;
}

const TITLES: Record<Role, string> = {
  ...ROLE_NAMES,
  neutral: '接地側線（白）',
  live: '非接地側線（黒）',
  return: 'スイッチの帰り線',
  traveller: '3路スイッチの連絡線',
  earth: '接地線（緑）',
};

const RULES: Record<Role, string> = {
  neutral: '電源の N を，電灯やコンセントなど，スイッチ以外の器具の W 側へつなぐ。',
  live: '電源の L を，スイッチと，コンセントなど常に電気の要る器具へつなぐ。',
  phase: '電源の各線を，それぞれすべての負荷へつなぐ。',
  return: 'スイッチの空いている端子と，同じ記号の負荷をつなぐ。',
  traveller: '同じ記号の3路スイッチの 1 と 3 の端子どうしを，2 本の線でつなぐ。',
  earth: '電源の E を，接地の要る器具の E へつなぐ。',
};

const SPECIAL_RULES: Record<Role, Partial<Record<DeviceType, string>>> = {
  neutral: {
    onwardFeed: '他の負荷へも送る。',
    pilotAlways: '常時点灯の確認表示灯は，N と L の間に入れる。',
    pilotWhenOn: '同時点滅の確認表示灯は負荷と並列なので，N が要る。',
  },
  live: {
    switch3way: '3路スイッチは，電線が少なくて済む側の 0 端子だけにつなぐ。',
    pilotAlways: '常時点灯の確認表示灯にもつなぐ。',
    pilotWhenOff: '異時点滅の確認表示灯は，スイッチと並列に入れる。',
  },
  phase: {},
  return: {
    switch3way: '3路スイッチは，L をつながなかった側の 0 端子を使う。',
    pilotWhenOn: '同時点滅の確認表示灯にもつなぐ。',
    pilotWhenOff: '異時点滅の確認表示灯の残りの端子も，スイッチと並列になるようにつなぐ。',
  },
  traveller: { switch4way: '4路スイッチはその途中に入れるので，2 本入って 2 本出る。' },
  earth: {},
};

function applied(role: Role, nets: Net[], circuit: Circuit): string {
  const on = (net: Net) => devicesOn(circuit, net);
  const names = (some: Device[]) => unique(some.map(deviceName)).join('，');
  const reached = nets.flatMap(on);
  if (role === 'return') {
    const links = nets
      .map(on)
      .map(
        ends => `${names(ends.filter(isSwitch))}から${names(ends.filter(one => !isSwitch(one)))}へ`,
      );
    return `${links.join('，')}つなぐ。スイッチを通った電気が負荷へ行く線である。`;
  }
  if (role === 'neutral')
    return `電源の N から，${names(reached)}へつなぐ。スイッチにはつながない。`;
  if (role !== 'live') return RULES[role];
  const shared = unique(reached.map(({ at }) => at)).length < reached.length;
  const jumpers = shared ? '同じ場所の器具へは 1 本だけ引き，渡り線で分ける。' : '';
  return `電源の L から，${names(reached)}へつなぐ。${jumpers}`;
}

/** The stages that the circuit needs, in drawing order. */
export function stagesOf({ nets, circuit }: Wiring): Stage[] {
  return ROLES.flatMap(role => {
    const own = nets.filter(net => net.role === role);
    if (!own.length) return [];
    const special = unique(circuit.devices.map(({ type }) => SPECIAL_RULES[role][type] ?? '')).join(
      '',
    );
    return {
      role,
      title: TITLES[role],
      rule: `${RULES[role]}${special}`,
      text: `${applied(role, own, circuit)}${special}`,
    };
  });
}
