import type { Figure } from '../course';
import { viewOf } from '../drawing';
import { wiringDiagram } from '../drawing/wiring';
import { bridgedPoles, isPilot, isSwitch, poweredDevices } from '../wiring';
import type { DeviceType } from '../wiring';
import { boardOf, nameOnBoard } from './board';
import type { Spot } from './board';
import type { Exercise } from './exercise';
import { stagesOf } from './stages';

export interface ExerciseView {
  figure: Figure;
  width: number;
  height: number;
  /** Every step. The one at the exercise's `stepsDone` is under way. */
  steps: { title: string; text: string }[];
  finished: boolean;
  terminals: Spot[];
  /** `position` is 入, 切 or the terminals that the switch bridges. */
  switches: (Spot & { position: string })[];
  /** The names of the loads and pilot lamps that are on. None until the drawing is finished. */
  lit: string[];
}

function positionName(type: DeviceType, flipped: boolean): string {
  if (type === 'switch') return flipped ? '入' : '切';
  return bridgedPoles(type, flipped)
    .map(poles => poles.join('−'))
    .join('，');
}

/** All that a screen shows of an exercise. */
export function exerciseView({ circuit, joins, stepsDone, flipped }: Exercise): ExerciseView {
  const { layout, posts, drawn, routeOf } = boardOf(circuit, joins);
  const stages = stagesOf(layout.wiring);
  const stage = stages[stepsDone];
  const powered = stage ? [] : poweredDevices(layout.wiring, flipped);
  const stressed = joins
    .slice(-1)
    .flatMap(routeOf)
    .filter(({ net }) => stages.slice(stepsDone).some(({ role }) => role === net.role));
  const image = wiringDiagram(layout, { wires: drawn, stressed, switching: { flipped, powered } });
  const { width, height } = viewOf(image);
  return {
    figure: { image, alt: stage ? `${stage.title}を描いている途中の複線図` : '完成した複線図' },
    width,
    height,
    steps: stages.map(({ title, rule }) => ({ title, text: rule })),
    finished: !stage,
    terminals: posts.map(({ id, name, x, y }) => ({ id, name, x, y })),
    switches: layout.devices
      .filter(({ member }) => isSwitch(member))
      .map(device => {
        const isOver = flipped.includes(device.member.device);
        return {
          id: String(device.member.device),
          name: nameOnBoard(layout, device),
          x: device.centre[0],
          y: device.centre[1],
          position: positionName(device.member.type, isOver),
        };
      }),
    lit: layout.devices
      .filter(({ member }) => member.type === 'load' || isPilot(member))
      .filter(({ member }) => powered.includes(member.device))
      .map(device => nameOnBoard(layout, device)),
  };
}
