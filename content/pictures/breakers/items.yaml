family: 遮断器・開閉器
items:
  - id: pic_mccb_2p1e
    name: 配線用遮断器（2極1素子）
    aliases: [はいせんようしゃだんき, 2P1E, 安全ブレーカ, MCCB]
    use: 100 V の分岐回路に限って，過電流だけを遮断するのに用いる。
    look: 端子が上下に二つずつで，L と N の表示がある黒い器具。銘板は 2P1E，20A，100V
    clue: 端子に N の表示があり，回路図の素子（コの字）は片側だけ。テストボタンはない。
    lookAlikes: [pic_mccb_2p2e, pic_elcb_2p1e, pic_elcb_2p, pic_mccb_3p]

  - id: pic_mccb_2p2e
    name: 配線用遮断器（2極2素子）
    aliases: [はいせんようしゃだんき, 2P2E, 安全ブレーカ, MCCB]
    use: 単相 200 V の分岐回路にも使え，過電流だけを遮断するのに用いる。
    look: 端子が上下に二つずつの黒い器具。銘板は 2P2E，20A，100/200V
    clue: 100/200V の表示があり，回路図の素子（コの字）が両側にある。テストボタンはない。
    lookAlikes: [pic_mccb_2p1e, pic_elcb_2p, pic_elcb_2p1e, pic_mccb_3p]

  - id: pic_mccb_3p
    name: 配線用遮断器（3極）
    aliases: [はいせんようしゃだんき, 3P, ノーヒューズブレーカ, MCCB]
    use: 電線 3 本の幹線などで，過電流だけを遮断するのに用いる。
    look: 端子が上下に三つずつで，赤い小さなボタンがある灰色の器具。銘板は 3P3E，50A，5kA
    clue: 端子が三つ並び，mA や kW の表示がない。赤いボタンは漏電のテスト用ではない。
    lookAlikes: [pic_elcb_3p, pic_elcb_3p_neutral_loss, pic_mccb_2p1e, pic_elcb_2p]

  - id: pic_mccb_3p_neutral_loss
    name: 配線用遮断器（中性線欠相保護付）
    aliases: [はいせんようしゃだんき, ちゅうせいせんけっそうほご, 単3]
    use: 単相3線式の主幹で，過電流と中性線の断線のときだけ遮断するのに用いる。
    look: 端子が上下に三つずつで，白い線が 1 本出ている灰色の器具。銘板は 3P2E，1φ3W，5kA
    clue: 白いリード線とテストボタンがあるが，感度電流（mA）の表示はない。
    lookAlikes: [pic_elcb_3p_neutral_loss, pic_elcb_3p, pic_mccb_2p2e]

  - id: pic_elcb_2p1e
    name: 漏電遮断器（2極1素子）
    aliases: [ろうでんしゃだんき, 2P1E, 漏電ブレーカ, ELCB]
    use: 100 V の分岐回路に限って，地絡電流と過電流を遮断するのに用いる。
    look: 端子が上下に二つずつで，L と N の表示と丸いボタンがある黒い器具。銘板は 2P1E，100V，30mA
    clue: テストボタンと 30mA の表示がある。端子は二つで，N の表示がある。
    lookAlikes: [pic_elcb_2p, pic_mccb_2p1e, pic_mccb_2p2e]

  - id: pic_elcb_2p
    name: 漏電遮断器（2極2素子）
    aliases: [ろうでんしゃだんき, 2P2E, 漏電ブレーカ, 過負荷保護付, ELCB]
    use: 単相 200 V の分岐回路にも使え，地絡電流と過電流を遮断するのに用いる。
    look: 端子が上下に二つずつで，丸いボタンがある黒い器具。銘板は 2P2E，100/200V，30mA
    clue: テストボタンと 30mA の表示がある。端子は二つで，100/200V の表示がある。
    lookAlikes: [pic_mccb_2p2e, pic_mccb_2p1e, pic_elcb_3p, pic_mccb_3p]

  - id: pic_elcb_3p
    name: 漏電遮断器（3極3素子）
    aliases: [ろうでんしゃだんき, 3P3E, 漏電ブレーカ, 過負荷保護付, ELCB]
    use: 三相の動力回路にも使え，地絡電流と過電流を遮断するのに用いる。
    look: 端子が上下に三つずつで，黄色と灰色のボタンがある灰色の器具。銘板は 3P3E，50A，30mA
    clue: テストボタンと 30mA の表示がある。端子は三つで，リード線はない。
    lookAlikes: [pic_mccb_3p, pic_motor_breaker, pic_elcb_3p_neutral_loss, pic_mccb_2p2e]

  - id: pic_elcb_3p_neutral_loss
    name: 漏電遮断器（中性線欠相保護付）
    aliases: [ろうでんしゃだんき, ちゅうせいせんけっそうほご, 単3, 3P2E, 過負荷保護付]
    use: 単相3線式の主幹で，地絡，過電流，中性線の断線のいずれでも遮断するのに用いる。
    look: 端子が上下に三つずつで，黄色と灰色のボタンと白い線 1 本がある灰色の器具。銘板は 3P2E，1φ3W，30mA
    clue: 30mA の表示に加え，中央の端子に N の表示があり，白いリード線が出ている。
    lookAlikes: [pic_elcb_3p, pic_mccb_3p, pic_motor_breaker, pic_mccb_2p2e]

  - id: pic_motor_breaker
    name: モータブレーカ
    aliases: [もーたぶれーかー, 配線用遮断器（電動機保護兼用）, でんどうきほごけんよう]
    use: 電動機の容量に合わせて選び，電動機を過負荷から保護するのに用いる。
    look: 端子が上下に三つずつで，ハンドルのある灰色の器具。銘板は 16A，200V，3.7kW
    clue: 配線用遮断器と同じ形で，適合する電動機の容量（kW）の表示がある。
    lookAlikes: [pic_elcb_3p, pic_elcb_3p_neutral_loss, pic_leakage_fire_alarm, pic_capacitor]

  - id: pic_knife_switch
    name: カバー付ナイフスイッチ
    aliases: [かばーつきないふすいっち, 刃形開閉器, CKS]
    use: 電路を手動で開閉し，過電流をヒューズで遮断するのに用いる。
    look: 白い台に黒い覆いがあり，細い溝から銅の刃 3 枚と握りが斜めに立ち上がる
    clue: カバーの溝に，ハンドルと一体の刃が入る。下側のカバーの中にヒューズを付ける。
    lookAlikes: [pic_magnetic_starter, pic_elcb_3p, pic_remote_relay_double, pic_time_switch]

  - id: pic_box_switch
    name: 電流計付箱開閉器
    aliases: [でんりゅうけいつきはこかいへいき, 手元開閉器, てもとかいへいき, 配電函]
    use: 電動機の手元で，運転電流を見ながら電路を開閉するのに用いる。
    look: A と書かれた丸い計器と赤いランプがあり，側面にレバーが付いた灰色の箱
    clue: 箱の正面に電流計（A），側面に操作レバーがある。
    lookAlikes: [pic_watt_hour_meter, pic_magnetic_starter, pic_time_switch, pic_leakage_fire_alarm]

  - id: pic_leakage_fire_alarm
    name: 漏電火災警報器
    aliases: [ろうでんかさいけいほうき, 漏電警報器, 零相変流器, れいそうへんりゅうき, ZCT]
    use: 地絡電流を検出し，音で知らせるのに用いる。
    look: mA の切換つまみと音の出る穴がある箱に，黒い輪の形の部品がつながる
    clue: 電線を通す輪（零相変流器）と受信機の組。電路を切るハンドルはない。
    lookAlikes: [pic_elcb_3p, pic_thermal_relay, pic_time_switch, pic_box_switch]
