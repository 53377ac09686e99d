import type { Sign } from '../../../drawing/symbols';
import { keysOf } from '../../../lists';
import { symbolTeaching } from './families';
import type { SymbolReader } from './families';

const PROTECTIONS = {
  overcurrent: {
    text: '過電流だけを遮断する。',
    reason: '配線用遮断器，モータブレーカ，ヒューズ付の開閉器の働きである。',
  },
  leakage: {
    text: '地絡電流だけを遮断する。',
    reason: '過負荷保護のない漏電遮断器（E）の働きである。',
  },
  both: {
    text: '過電流も地絡電流も遮断する。',
    reason: '過負荷保護付の漏電遮断器（BE）の働きである。',
  },
  neither: {
    text: '過電流も地絡電流も遮断しない。',
    reason: 'ヒューズのない開閉器（S）は，電路を入り切りするだけである。',
  },
};

function protectionOf({ kind, detail }: Sign): keyof typeof PROTECTIONS | undefined {
  if (kind === 'leakage_breaker') return 'both';
  const fused = detail?.startsWith('f');
  return kind === 'breaker' || kind === 'motor_breaker' || fused ? 'overcurrent' : undefined;
}

export const protection: SymbolReader = shown => {
  const given = protectionOf(shown.sign);
  if (!given) return [];
  const others = keysOf(PROTECTIONS).filter(other => other !== given);
  return [
    {
      asks: 'protection',
      about: shown.entry.id,
      pose: mix => ({
        // Not "any fault": a main with 欠相保護 also trips on an open neutral.
        stem: '図記号の器具が，過電流と地絡電流に対して自動的に行う動作は。',
        key: PROTECTIONS[given],
        wrong: mix(others).map(other => PROTECTIONS[other]),
        ...symbolTeaching(shown),
        point: 'B とヒューズ（f）は過電流を，E は地絡電流（漏電）を遮断する。',
      }),
    },
  ];
};

const OTHER_METERS = [
  {
    text: 'その時々の電力を測定する。',
    reason: '電力計の働きである。電力の単位は W で，h が付かない。',
  },
  { text: '負荷の力率を測定する。', reason: '力率計の働きである。力率は割合で，Wh では表さない。' },
  {
    text: '大地へ漏れる電流を測定する。',
    reason: '漏れ電流計の働きである。電流の単位は A である。',
  },
];

export const metering: SymbolReader = shown =>
  shown.entry.id === 'sym_meter'
    ? [
        {
          asks: 'use',
          pose: mix => ({
            stem: '図記号の計器を取り付ける目的は。',
            key: {
              text: '使った電力量を測定する。',
              reason: 'Wh は，電力に時間を掛けた電力量の単位である。',
            },
            wrong: mix(OTHER_METERS),
            ...symbolTeaching(shown),
          }),
        },
      ]
    : [];
