import * as v from 'valibot';
import { OTHER_PRODUCTS, SPECIFIED_PRODUCTS } from '../../../electrical';
import type { ProductKind } from '../../../electrical';
import { bothForms, NO_SETUP } from '../shared/judged';

const allKinds = () => [...SPECIFIED_PRODUCTS, ...OTHER_PRODUCTS];

export const productKindWords = ({ name, within }: ProductKind) =>
  within ? `${name}（${within}）` : name;

export const productTemplates = bothForms({
  id: 'specified-product',
  skill: 'specified-products',
  ...NO_SETUP,
  work: v.string(),
  candidates: () => allKinds().flatMap(({ examples }) => examples),
  judge(product) {
    const kind = allKinds().find(({ examples }) => examples.includes(product));
    if (!kind) throw new Error(`${product} is in neither list of products`);
    const holds = SPECIFIED_PRODUCTS.includes(kind);
    return {
      holds,
      text: product,
      reason: `${productKindWords(kind)}は，特定電気用品${holds ? '' : '以外の電気用品'}である。`,
    };
  },
  frame: () => ({
    lead: '次の品物は，どれも「電気用品安全法」の電気用品である。このうち，特定電気用品に',
    words: ['**該当する**', '該当しない'],
    point: '特定電気用品は，危険や障害が特に起きやすいものとして政令が挙げた品目である。',
    working: [
      '電線，点滅器，遮断器，接続器など，電流が直接流れる配線材料の多くと，電気温水器やポンプなど一部の機器が特定電気用品である。',
      '電線管類，一般の家電やランプ，22 mm² を超えるケーブル，リモコンリレー，ライティングダクトなどは，それ以外の電気用品である。',
    ],
    remember: '絶縁電線は 100 mm² まで，ケーブルは 22 mm² までが特定。管は特定でない。',
    source: '電気用品安全法施行令 別表第一，別表第二',
  }),
});
