keywords: [はいせんようしゃだんき, ろうでんしゃだんき, もーたぶれーか, ぶれーかー, ちゅうせいせんけっそうほご, そし, かんどでんりゅう, ろうでんかさいけいほうき, かんべつ]
note:
  rule: |
    遮断器（ブレーカ）は，異常のときに自動で回路を切る。形が似ているので，**銘板（定格の表示）**で見分ける。
    過電流は電流の流れすぎ，地絡（漏電）は電流が大地へ漏れることである。
    P は極（入り切りする電線）の数，E は素子（過電流を検出する部品）の数。**2P1E は 100 V 専用**で，単相 200 V には 2P2E を使う。
  tables:
    - head: [種類, 目印, 切るとき]
      rows:
        - [配線用遮断器, mA も kW もない, 過電流]
        - [漏電遮断器（過負荷保護付）, mA とテストボタン, 地絡と過電流]
        - [モータブレーカ, kW, 電動機の過負荷と短絡]
        - [中性線欠相保護付, 白いリード線, 単相3線式の中性線の断線でも]
  figures: [fig_breaker_senses_leakage]
  items: &family
    - pic_mccb_2p1e
    - pic_mccb_2p2e
    - pic_elcb_2p1e
    - pic_elcb_2p
    - pic_mccb_3p
    - pic_elcb_3p
    - pic_mccb_3p_neutral_loss
    - pic_elcb_3p_neutral_loss
    - pic_motor_breaker
    - pic_leakage_fire_alarm
    - pic_knife_switch
    - pic_watt_hour_meter
  why: 漏れる電流は小さく，過電流の素子では検出できない。漏電遮断器は，行きと帰りの電流のわずかな差を零相変流器でとらえるので，感度を mA で表示する。
  example: 端子が三つ並び，銘板に「200V 3.7kW」とあればモータブレーカである。試験では「配線用遮断器（電動機保護兼用）」とも書かれる。
  trap: ボタンがあるだけでは，漏電遮断器と決められない。配線用遮断器にも赤いトリップボタンや，欠相保護のテストボタンがある。mA の表示を確かめる。
  source: &source 電気技術者試験センター 公表問題・解答（2023年上期午前，2024年下期，2025年上期）
quizzes:
  - id: motor-duty-name
    stem: 図に示す器具の名称は。
    image: pic_motor_breaker
    choices:
      - { text: 配線用遮断器（電動機保護兼用）, correct: true, reason: 適合する電動機の容量（kW）の表示がある。モータブレーカともいう。 }
      - { text: 配線用遮断器（中性線欠相保護付）, reason: 欠相保護付なら，N の表示と白いリード線がある。 }
      - { text: 漏電遮断器（過負荷保護付）, reason: 漏電遮断器なら，定格感度電流（mA）の表示がある。 }
      - { text: 電流計付箱開閉器, reason: 箱開閉器なら，正面に電流計，側面にレバーがある。 }
    point: kW の表示がある遮断器は，電動機の保護を兼ねる。
    remember: mA があれば漏電遮断器，kW があればモータブレーカ。
    source: *source
  - id: two-hundred-volts
    stem: 単相 200 V の分岐回路を，過電流と地絡の両方から 1 台で保護できる器具は。
    choices:
      - { image: pic_elcb_2p, correct: true, reason: 30mA の表示があり，2P2E なので 200 V の回路に使える。 }
      - { image: pic_elcb_2p1e, reason: 地絡は検出できるが，2P1E なので 100 V 専用である。 }
      - { image: pic_mccb_2p2e, reason: 200 V の回路に使えるが，地絡は検出できない。 }
      - { image: pic_mccb_2p1e, reason: 100 V 専用で，地絡も検出できない。 }
    point: 地絡の保護には mA の表示，単相 200 V には 2P2E が必要である。
    remember: 単相 200 V の回路は 2 本とも非接地側なので，両方の極に素子が要る。
    source: *source
  - id: three-wire-main
    stem: 単相3線式の主幹に取り付けて，地絡のときにも中性線が断線したときにも回路を遮断できる器具は。
    choices:
      - { image: pic_elcb_3p_neutral_loss, correct: true, reason: 30mA の表示と，中性線の断線を検出する白いリード線の両方がある。 }
      - { image: pic_mccb_3p_neutral_loss, reason: リード線はあるが mA の表示がなく，地絡は検出できない。 }
      - { image: pic_elcb_3p, reason: 地絡は検出できるが，中性線の断線を検出するリード線がない。 }
      - { image: pic_mccb_3p, reason: 過電流だけを遮断する。 }
    point: mA の表示と白いリード線の両方があるものを選ぶ。
    remember: 白いリード線は欠相保護，mA は漏電保護の目印。
    source: *source
items: *family
