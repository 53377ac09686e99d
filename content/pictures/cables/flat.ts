import { label, picture, rect, shaded } from '../../../src/modules/drawing';
import { inset, print, turn } from '../solids';
import { cablePicture, cableScene, flatCable, flatSection } from './parts';

export const vvfTwoCore = cablePicture(flatCable(2), 11, flatSection(2));
export const vvfThreeCore = cablePicture(flatCable(3), 12, flatSection(3));

const LEGEND = 'EM 600V EEF/F';

const legend = turn(
  'z',
  90,
  print([3, 0, 3.1], label(0, 0, `${LEGEND} 2.0mm タイネン`, { size: 2.8, anchor: 'start' })),
);

export const emEef = picture(
  cableScene(flatCable(2, legend)),
  inset(
    { x: 106, y: 200, width: 204, height: 68 },
    [240, 88],
    rect(106, 210, 204, 48, { fill: shaded('grey', 'lying') }),
    rect(106, 219, 204, 30, { fill: '#CBCECF' }),
    label(208, 234, LEGEND, { size: 21, bold: true }),
  ),
);
