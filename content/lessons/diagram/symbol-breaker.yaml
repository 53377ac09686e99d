keywords: [しゃだんき, かいへいき, はいせんようしゃだんき, ろうでんしゃだんき, かふかほご, かでんりゅう, ちらく, ずきごう, ブレーカー]
note:
  rule: |
    遮断器は異常のときに自動で，開閉器は操作したときに電路を切る。どちらも**四角の中の文字**で表す。
    **過電流**は使いすぎや短絡で流れる大きな電流，**地絡電流**は大地へ漏れる電流（漏電）である。
    横の 3P は極数，50AF はフレーム（本体）の大きさ，40A は定格電流，30mA は漏電を検出する電流である。
  tables:
    - head: [図記号, 名称, 自動で遮断するもの]
      rows:
        - [B, 配線用遮断器, 過電流]
        - [E, 漏電遮断器, 地絡電流]
        - [BE, 漏電遮断器（過負荷保護付）, 過電流と地絡電流]
        - [線の入った B, モータブレーカ, 電動機の過電流]
        - [円で囲んだ S と f, 電流計付開閉器（ヒューズ付）, 過電流]
  items: &family
    - sym_breaker
    - sym_leakage_breaker
    - sym_leakage_only_breaker
    - sym_motor_breaker
    - sym_isolator
    - sym_ammeter_switch
    - sym_time_switch
  why: B は Breaker（遮断器），E は Earth leakage（漏電），S は Switch（開閉器），f は fuse（ヒューズ）の頭文字である。文字が分かれば，働きも分かる。
  example: 分電盤の主幹（おおもとの遮断器）に BE と「3P 40A 30mA」があれば，定格 40 A で過電流を，感度 30 mA で地絡電流を遮断する。
  trap: 目的を問われたとき，地絡電流まで遮断できるのは E の付くものだけである。S は開閉器でも，f30A のような傍記があればヒューズで過電流を遮断する。
  source: JIS C 0303
items: *family
