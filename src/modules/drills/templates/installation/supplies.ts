/** As the paper gives them, with the voltage to earth spelt out. */
export const SUPPLIES = {
  single100: { text: '単相 100 V（対地電圧 100 V）', toEarthV: 100 },
  single200: { text: '単相 200 V（対地電圧 100 V）', toEarthV: 100 },
  three200: { text: '三相 200 V（対地電圧 200 V）', toEarthV: 200 },
};
