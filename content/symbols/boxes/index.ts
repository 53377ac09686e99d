import { cardsOf } from '../cards';

export const drawings = {
  ...cardsOf('vvf_box', 'joint_box', 'pull_box', 'panelboard', 'switchboard', 'control_board'),
};
