import { faces } from './type';

export const FONT_FILES: Record<string, number> = {
  [faces.regular]: require('../../assets/fonts/BIZUDPGothic-Regular.ttf'),
  [faces.bold]: require('../../assets/fonts/BIZUDPGothic-Bold.ttf'),
  [faces.numeral]: require('../../assets/fonts/BricolageGrotesque-Bold.ttf'),
};
