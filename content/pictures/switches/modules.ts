import { picture } from '../../../src/modules/drawing';
import type { Children } from '../../../src/modules/drawing';
import {
  dome,
  frontPortrait,
  IVORY,
  looseModule,
  patch,
  RED,
  rule,
  slab,
  WHITE,
  ZINC,
} from '../deviceParts';
import { gloss, move, portrait, print, scene, screwHead, steps, warp } from '../solids';
import type { Solid } from '../solids';
import { CONTACTS } from './contacts';

const VIEW = { yaw: -9, pitch: 58 };
const ABOVE_CONTACTS = { x: 30, y: 10, width: 260, height: 150 };
const GAP = '#4E4838';

/** The right end stands proud, as it does when the switch is off. */
const rocker = (mark: Children): Solid => [
  print([0, 0, 0], patch([0, 0], [23, 17.4], GAP, 1)),
  warp(slab([-0.3, 0, 0], [21.4, 16, 3], IVORY, 1.4, mark), ([x, y, z]) => [
    x,
    y,
    z * (1 + x / 14),
  ]),
];

const tumbler = (contacts: Children, mark: Children = []) =>
  picture(scene({ ...VIEW, frame: ABOVE_CONTACTS }, looseModule(rocker(mark))), contacts);

const ON_MARK = patch([7, 0], [1.3, 5.4], '#23262A');

const lampWindow = (width: number, height: number, tint: string) => [
  patch([6, 0], [width + 0.7, height + 0.7], '#A59F8E'),
  patch([6, 0], [width, height], tint),
  patch([5.6, -height / 5], [width / 2.5, height / 3], '#FFFFFF90'),
];

const REMOTE_FACE: Solid = [
  print([0, 0, 0], patch([0, -7.4], [25, 5], '#C9C2AC', 1), patch([0, 2.8], [24, 14], GAP, 1)),
  dome([-8.5, 7.4, 0], 1.9, 1.8, gloss('green')),
  dome([8.5, 7.4, 0], 1.9, 1.8, RED),
  slab(
    [0, -2.9, 0],
    [22.8, 12.6, 2],
    IVORY,
    1.2,
    patch([0, 0], [19.6, 9.6], '#C4C6C4'),
    patch([0.1, 0.1], [19, 9], '#FCFCFA'),
  ),
];

const LENS_RIBS = steps(-8, 8, 11).map(x => rule([x, -5], [x, 5], 0.35, '#FFB4A470'));

const remoteSelector = frontPortrait(
  slab([0, 0, -24], [96, 96, 24], WHITE, 3),
  slab([0, 0, 0], [116, 120, 5], ZINC, 5),
  [-23, 23].map(x => [
    [47, -47].map(y => move([x, y, 5], screwHead(3.2))),
    print([x, 0, 5], patch([0, 0], [30, 70.6], GAP)),
    [23, 0, -23].map(y => [slab([x, y, 5], [28.4, 22.4, 2], IVORY), move([x, y, 7], REMOTE_FACE)]),
  ]),
);

export const switchModules = {
  pic_switch_single_pole: tumbler(CONTACTS.singlePole, ON_MARK),
  pic_switch_two_pole: tumbler(CONTACTS.twoPole, ON_MARK),
  pic_switch_three_way: tumbler(CONTACTS.threeWay),
  pic_switch_four_way: tumbler(CONTACTS.fourWay),
  pic_switch_locator_lamp: tumbler(CONTACTS.locatorLamp, lampWindow(3, 6, '#C3D6C4')),
  pic_switch_pilot_lamp: tumbler(CONTACTS.pilotLamp, lampWindow(5, 11, '#DCC4C0')),
  pic_switch_delay: tumbler(CONTACTS.delay, ON_MARK),
  pic_remote_switch: portrait(VIEW, looseModule(REMOTE_FACE)),
  pic_remote_selector: remoteSelector,
  pic_pilot_lamp: portrait(VIEW, looseModule(slab([0, 0, 0], [20, 13, 1.4], RED, 2.4, LENS_RIBS))),
};
