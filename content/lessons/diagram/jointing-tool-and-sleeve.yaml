needs: [sleeve-size-and-mark, photo-wire-tool]
keywords: [あっちゃく, ゆあつしき, ぴーすりーぶ, ちょくせんかさねあわせ, しゅうたんせつぞく, あっちゃくたんし, Pスリーブ, Eスリーブ, 圧着ペンチ]
note:
  rule: |
    **圧着**は，金属の筒（スリーブ）ごと電線を押しつぶしてつなぐ方法である。傍記から**電線の太さ**を読み，スリーブを決めてから，それに合う工具を選ぶ。
    傍記の 1.6，2.0，2.6 は直径［mm］，3.5，5.5，8，14 などは断面積［mm²］である。
    先端をそろえてつなぐのが**終端接続**，両側から入れて重ねるのが**直線重合せ接続**である。
    リングスリーブは「Eスリーブ」，P形スリーブは「Pスリーブ」とも書かれる。
  tables:
    - head: [接続, 材料, 工具]
      rows:
        - [5.5 mm² までの終端接続, リングスリーブ（E形）, 黄色の柄]
        - [5.5 mm² までの直線重合せ接続, P形スリーブ, 赤色の柄]
        - [8 mm² までのねじ止め, 裸圧着端子, 赤色の柄]
        - [14 mm² 以上の接続, P形スリーブ, 手動油圧式]
  items:
    - pic_ring_sleeve
    - pic_crimper_ring_sleeve
    - pic_p_sleeve
    - pic_crimper_terminal
    - pic_crimp_terminal
    - pic_hydraulic_crimper
    - pic_cable_cutter
    - pic_electrician_knife
  why: 工具の歯形は，スリーブの種類ごとに違う。合わない工具では十分につぶれず，接続部が発熱する。取り違えないように，リングスリーブ用だけは柄が黄色である。
  example: CV14 と IV14 をつなぐボックスでは，ケーブルカッタで切り，電工ナイフで被覆をはぎ，P形スリーブを手動油圧式圧着器で圧着する。黄色の柄の工具は使わない。
  trap: 5.5 mm² は直径 2.6 mm と同じに扱い，リングスリーブでつなげる。2 本なら「中」，3 本なら「大」で，工具は黄色の柄である。
  source: 電気技術者試験センター 公表問題・解答（2024年上期，2024年下期）
quizzes:
  - id: pictured-in-line
    stem: 直径 2.0 mm の電線 2 本を，スリーブの両側から入れて一直線につなぐ（直線重合せ接続）。スリーブと工具の組合せとして，適切なものは。
    choices:
      - image: fig_pair_crimper_terminal_and_p_sleeve
        name: P形スリーブと裸圧着端子用圧着工具
        correct: true
        reason: 端の広がりがない P形スリーブを，赤色の柄の工具で圧着する。
      - image: fig_pair_crimper_ring_sleeve_and_p_sleeve
        name: P形スリーブとリングスリーブ用圧着工具
        reason: 黄色の柄の工具は，P形スリーブには使えない。
      - image: fig_pair_crimper_terminal_and_ring_sleeve
        name: リングスリーブと裸圧着端子用圧着工具
        reason: 赤色の柄の工具は，リングスリーブには使えない。
      - image: fig_pair_crimper_ring_sleeve_and_ring_sleeve
        name: リングスリーブとリングスリーブ用圧着工具
        reason: 工具とスリーブは合うが，先端をそろえる終端接続用である。
    point: 直線重合せ接続には，P形スリーブと赤色の柄の工具を使う。
    working:
      - 接続の形からスリーブを決める。直線重合せは P形である。
      - スリーブから工具を決める。P形は裸圧着端子用の工具で圧着する。
    remember: 端がラッパ状ならリングスリーブ，まっすぐで厚ければ P形。
    source: 電気技術者試験センター 公表問題・解答（2024年上期）
