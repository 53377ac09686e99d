skill: specified-products
template: specified-product
givens:
  works:
    - 外径 25 mm の鋼製のねじなし電線管
    - 300 V 15 A のタンブラースイッチ
    - 38 mm²，3心の 600V CV ケーブル
    - 250 V 30 A のカバー付ナイフスイッチ
position: ロ
