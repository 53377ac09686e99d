export { wiringDiagram } from './diagram';
export { layOut } from './layout';
export type { Layout } from './layout';
export type { Wire } from './rack';
export { singleLineFigure } from './singleLine';
