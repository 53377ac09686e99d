skill: leakage-current-limit
template: leakage-readings-all
givens:
  works:
    - { circuit: 単相 100 V の照明回路, milliamps: 0.3 }
    - { circuit: 単相 100 V のコンセント回路, milliamps: 1 }
    - { circuit: 単相 200 V の温水器回路, milliamps: 1.4 }
    - { circuit: 三相 200 V のポンプ回路, milliamps: 1.8 }
  decoys: [a, abd, abc]
position: ロ
