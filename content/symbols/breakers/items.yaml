family: 遮断器・開閉器・計器の図記号
items:
  - id: sym_breaker
    name: 配線用遮断器
    aliases: [はいせんようしゃだんき, ブレーカ, MCCB]
    use: 過電流が流れたときに，電路を遮断する。
    look: 四角の中に B の文字
    clue: B は Breaker。地絡（漏電）は検出しない。
    lookAlikes: [sym_leakage_breaker, sym_leakage_only_breaker, sym_ammeter_switch, sym_time_switch]
    objects: [pic_mccb_2p1e, pic_mccb_2p2e, pic_mccb_3p, pic_mccb_3p_neutral_loss]

  - id: sym_leakage_breaker
    name: 漏電遮断器（過負荷保護付）
    aliases: [ろうでんしゃだんき, かふかほごつき, 漏電ブレーカ, ELCB, BE]
    use: 過電流と地絡電流のどちらでも，電路を遮断する。
    look: 四角の中に BE の文字
    clue: 過電流の B と，地絡の E の両方の働きをもつ。
    lookAlikes: [sym_breaker, sym_motor_breaker, sym_ammeter_switch, sym_time_switch]
    objects: [pic_elcb_2p1e, pic_elcb_2p, pic_elcb_3p, pic_elcb_3p_neutral_loss]

  - id: sym_leakage_only_breaker
    name: 漏電遮断器
    aliases: [ろうでんしゃだんき, 漏電ブレーカ, ELCB]
    use: 地絡電流が流れたときに，電路を遮断する。
    look: 四角の中に E の文字
    clue: E は漏電（Earth leakage）。
    lookAlikes: [sym_breaker, sym_motor_breaker, sym_ammeter_switch, sym_earth_terminal]

  - id: sym_motor_breaker
    name: モータブレーカ
    aliases: [もーたぶれーか, 電動機保護用配線用遮断器]
    use: 電動機の過負荷と短絡のときに，電路を遮断する。
    look: 四角の中の B の文字を，縦線が貫く
    clue: B に線が 1 本入る。B の横に M と書くこともある。
    lookAlikes: [sym_leakage_breaker, sym_ammeter_switch, sym_leakage_only_breaker, sym_time_switch]
    objects: [pic_motor_breaker]

  - id: sym_isolator
    name: 開閉器
    aliases: [かいへいき, 手元開閉器, ナイフスイッチ]
    use: 機器の近くなどで，電路を入り切りする。
    look: 四角の中に S の文字
    clue: S は Switch。円で囲むと電流計付になる。
    lookAlikes: [sym_breaker, sym_leakage_breaker, sym_meter, sym_capacitor]
    objects: [pic_knife_switch, pic_magnetic_starter]

  - id: sym_ammeter_switch
    name: 電流計付開閉器
    aliases: [でんりゅうけいつきかいへいき, 箱開閉器]
    use: 電動機の手元で電路を入り切りし，ヒューズで過電流を遮断する。
    look: 四角の中の円に S の文字。横に f30A
    clue: S を囲む円が電流計。f の後はヒューズの定格電流である。
    lookAlikes: [sym_motor_breaker, sym_leakage_breaker, sym_time_switch, sym_meter]
    objects: [pic_box_switch]

  - id: sym_time_switch
    name: タイムスイッチ
    aliases: [たいむすいっち, TS]
    use: 決めた時刻に，屋外灯などを入り切りする。
    look: 四角の中に TS の文字
    clue: TS は Time Switch。
    lookAlikes: [sym_ammeter_switch, sym_meter, sym_transformer, sym_photo_switch]
    objects: [pic_time_switch]

  - id: sym_meter
    name: 電力量計
    aliases: [でんりょくりょうけい, メータ, Wh]
    use: 使った電力量を量る。
    look: 四角の中に Wh の文字
    clue: Wh は電力量の単位。四角は箱入りで，円で囲むこともある。
    lookAlikes: [sym_time_switch, sym_ammeter_switch, sym_heater, sym_leakage_breaker]
    objects: [pic_watt_hour_meter]
