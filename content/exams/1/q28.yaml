skill: licensed-work
template: licensed-job-pair
givens:
  licensed: true
  pairs:
    - [露出型コンセントを取り換える, 電線どうしを差込形コネクタでつなぐ]
    - [金属製のボックスを柱に取り付ける, 接地線を接地極につなぐ]
    - [ケーブルをステープルで柱に留める, 200 V の電動機の端子に電線をねじ止めする]
    - [電鈴用の小型変圧器の二次側（24 V）を配線する, 100 V 用の電力量計を取り外す]
position: ロ
