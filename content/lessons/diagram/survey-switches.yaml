needs: [pick-switch]
keywords: [しようされていないすいっち, てんめつき, せってん, ぼうき, はいせんず]
note:
  rule: |
    図面全体から探す問題は，**選択肢の側から**解く。
    ① 四つの接点の図を，黒丸に添える文字（**傍記**）に直す。
    ② その傍記を図面で探し，一つ見つけたらその選択肢を消す。
    ③ 最後まで見つからないものが，使用されていないスイッチである。
  tables:
    - head: [傍記, まず探す場所]
      rows:
        - [3, 階段，廊下，出入口が二つある部屋]
        - [4, 同じ片仮名の 3路の間]
        - [H, 便所や廊下の入口]
        - [L, 換気扇と同じ片仮名のスイッチ]
        - [D, 便所や浴室の換気扇]
        - [RAS, 玄関，廊下，便所]
        - [A, 屋外灯のそば]
        - [B，BL，F，LF（円の中に黒丸）, 電動機や水槽のそば]
  items:
    - sym_switch_two_pole
    - pic_switch_two_pole
    - sym_switch_three_way
    - pic_switch_three_way
    - sym_switch_four_way
    - pic_switch_four_way
    - sym_switch_locator_lamp
    - pic_switch_locator_lamp
    - sym_switch_pilot_lamp
    - pic_switch_pilot_lamp
    - sym_switch_delay
    - pic_switch_delay
  why: スイッチは 1 枚の図面に 20 個以上あることも多いが，探す傍記は四つだけである。用途から場所の見当を付ければ，全部を読まずに済む。
  example: 選択肢が 3路，4路，H，L のとき，階段に 3，便所に H，台所の換気扇に L が見つかれば，残る 4路が答えの候補になる。3路と同じ片仮名の黒丸に 4 がないことを確かめて決める。
  trap: H と L の接点の図を逆に覚えていると，正しく探しても間違える。また，コンセントの横の 2 は口数，遮断器の横の 2P は遮断器の極数で，2極スイッチではない。
  source: JIS C 0303，電気技術者試験センター 公表問題・解答（2023年上期，2025年上期）
items: [sym_switch_two_pole, sym_switch_three_way, sym_switch_four_way, sym_switch_locator_lamp, sym_switch_pilot_lamp, sym_switch_delay]
