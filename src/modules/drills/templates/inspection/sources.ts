export const ORDINANCE = '「電気設備に関する技術基準を定める省令」';
export const INTERPRETATION = '「電気設備の技術基準の解釈」';

export const publishedPaper = (sitting: string) =>
  `電気技術者試験センター 公表問題・解答（${sitting}）`;
