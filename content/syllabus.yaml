# What the exam tests. `asked` counts questions in 19 real papers (2019 to 2025), model-labelled.
# The mock exams must test every `core` skill: the 50 that are asked most.

- id: combined-resistance
  topic: theory
  kind: calc
  ja: 直並列回路の合成抵抗
  en: "Combined resistance of a series-parallel network"
  slots: 1
  asked: 5

- id: dc-open-terminal-voltage
  topic: theory
  kind: calc
  ja: スイッチを含む直流回路の端子間電圧
  en: "Terminal voltage when a switch shorts or opens a resistor"
  slots: 1
  asked: 4

- id: dc-current-division
  topic: theory
  kind: calc
  ja: 直並列回路の電流・電圧（分流と分圧）
  en: "Current or meter reading in a series-parallel DC circuit"
  slots: 1
  asked: 4

- id: dc-potential-difference
  topic: theory
  kind: calc
  ja: 2電源の直流回路の2点間の電位差
  en: "Potential difference between two points with two sources"
  slots: 1
  asked: 3

- id: dc-resistor-power
  topic: theory
  kind: calc
  ja: 直流回路の特定の抵抗の消費電力
  en: "Power in one resistor of a DC network"
  slots: 1
  asked: 3

- id: wire-resistance-ratio
  topic: theory
  kind: calc
  ja: 太さ・長さの異なる電線の抵抗の比較
  en: "Resistance ratio of two wires, or the wire of equal resistance"
  slots: 2
  asked: 8
  core: true

- id: resistivity-formula
  topic: theory
  kind: calc
  ja: 抵抗率・直径・長さと抵抗の式
  en: "Formula linking resistivity, diameter, length and resistance"
  slots: 2
  asked: 6

- id: wire-properties
  topic: theory
  kind: recall
  ja: 電線の抵抗・許容電流と太さ・長さ・温度の関係
  en: "How resistance and ampacity vary with size, length and temperature"
  slots: 2
  asked: 3

- id: ohm-power-formulas
  topic: theory
  kind: calc
  ja: オームの法則と電力の式の変形
  en: "Rearranging Ohm's law and the power formulas"
  slots: 2
  asked: 2

- id: heater-energy
  topic: theory
  kind: calc
  ja: 電熱器・抵抗器の発熱量と電力量
  en: "Heat and energy of a heater or resistor over a given time"
  slots: 3
  asked: 9
  core: true

- id: contact-resistance-heat
  topic: theory
  kind: calc
  ja: 接触抵抗による発熱量
  en: "Heat at a bad joint from its contact resistance"
  slots: 3
  asked: 8
  core: true

- id: water-heating
  topic: theory
  kind: calc
  ja: 水の加熱に必要な電力量
  en: "Energy needed to heat water"
  slots: 3
  asked: 2

- id: ac-power-factor
  topic: theory
  kind: calc
  ja: 単相交流回路の力率
  en: "Power factor of a series or parallel AC circuit"
  slots: 4
  asked: 6

- id: ac-power
  topic: theory
  kind: calc
  ja: 単相交流回路の消費電力と電流
  en: "Real power and current in a single-phase circuit"
  slots: 4
  asked: 6

- id: ac-series-voltage
  topic: theory
  kind: calc
  ja: RL直列回路のインピーダンスと電圧
  en: "Impedance and element voltage in a series RL circuit"
  slots: 4
  asked: 3

- id: ac-reactance-phase
  topic: theory
  kind: calc
  ja: コイル・コンデンサの位相と周波数特性
  en: "Phase and frequency behaviour of a coil or capacitor"
  slots: 4
  asked: 3

- id: three-phase-power-factor
  topic: theory
  kind: calc
  ja: 三相電動機の力率を表す式
  en: "Power-factor formula of a three-phase motor"
  slots: 4,5
  asked: 3

- id: star-current-voltage
  topic: theory
  kind: calc
  ja: Y結線の線電流と線間電圧
  en: "Line current and line voltage of a star load"
  slots: 5
  asked: 10
  core: true

- id: delta-power
  topic: theory
  kind: calc
  ja: Δ結線負荷の全消費電力
  en: "Total power of a delta load"
  slots: 5
  asked: 4

- id: three-phase-open-line
  topic: theory
  kind: calc
  ja: 三相回路の断線後の電圧・電流
  en: "Voltage or current after a break in a three-phase circuit"
  slots: 5
  asked: 3

- id: drop-several-loads
  topic: distribution
  kind: calc
  ja: 負荷が複数ある単相2線式の電圧降下
  en: "Two-wire voltage drop with several loads along the line"
  slots: 6
  asked: 8
  core: true

- id: three-phase-line-loss
  topic: distribution
  kind: calc
  ja: 三相3線式の電力損失・電圧降下
  en: "Line loss or voltage drop, three-phase three-wire"
  slots: 6,7
  asked: 6

- id: three-wire-drop
  topic: distribution
  kind: calc
  ja: 単相3線式の電圧降下と中性線電流
  en: "Voltage drop and neutral current, single-phase three-wire"
  slots: 6,7
  asked: 6

- id: drop-single-load
  topic: distribution
  kind: calc
  ja: こう長による単相2線式の電圧降下と電線の太さ
  en: "Two-wire drop from route length, or the smallest wire within a limit"
  slots: 6
  asked: 5

- id: open-neutral-voltage
  topic: distribution
  kind: calc
  ja: 単相3線式の中性線断線時の負荷電圧
  en: "Load voltage after the neutral opens"
  slots: 6,7
  asked: 4

- id: three-wire-loss
  topic: distribution
  kind: calc
  ja: 単相3線式の電力損失（2線式との比較を含む）
  en: "Line loss of a three-wire supply, and its ratio to two-wire"
  slots: 7
  asked: 9
  core: true

- id: ampacity-derating
  topic: distribution
  kind: calc
  ja: 電線の許容電流と電流減少係数
  en: "Ampacity in a conduit or cable from the memorised base value"
  slots: 8
  asked: 19
  core: true

- id: feeder-tap-rule
  topic: distribution
  kind: calc
  ja: 幹線からの分岐の長さと許容電流（35 %・55 %）
  en: "Tap length against ampacity (35% and 55% rule)"
  slots: 9
  asked: 12
  core: true

- id: feeder-design
  topic: distribution
  kind: calc
  ja: 電動機を含む幹線の許容電流と過電流遮断器
  en: "Feeder design current and breaker rating with motor loads"
  slots: 9
  asked: 7
  core: true

- id: branch-circuit-design
  topic: distribution
  kind: recall
  ja: 分岐回路の遮断器・電線・コンセントの組合せ
  en: "Matching breaker, wire size and receptacle on a branch circuit"
  slots: 10
  asked: 19
  core: true

- id: box-use
  topic: equipment
  kind: recall
  ja: アウトレットボックス・プルボックスの用途
  en: "Uses of outlet boxes and pull boxes"
  slots: 11
  asked: 9
  core: true

- id: conduit-fitting-use
  topic: equipment
  kind: recall
  ja: 電線管の附属品の用途
  en: "Purpose and handling of conduit fittings"
  slots: 11
  asked: 7
  core: true

- id: direct-burial-cable
  topic: equipment
  kind: recall
  ja: 地中配線に使用できる電線
  en: "Wire types allowed underground"
  slots: 11,12
  asked: 3

- id: receptacle-for-appliance
  topic: equipment
  kind: recall
  ja: 機器に適したコンセントの選定
  en: "Receptacle suited to an appliance"
  slots: 11
  asked: 1

- id: insulation-temperature
  topic: equipment
  kind: recall
  ja: 絶縁物の最高許容温度と耐熱性
  en: "Temperature limits of wire and cable insulation"
  slots: 12
  asked: 11
  core: true

- id: eco-cable
  topic: equipment
  kind: picture
  ja: EM-EEFケーブルの識別と特徴
  en: "Recognising EM-EEF cable and its properties"
  slots: 12,16
  asked: 6

- id: vinyl-cord-use
  topic: equipment
  kind: recall
  ja: ビニルコードを使用できる器具
  en: "Appliances that may use vinyl cord"
  slots: 12
  asked: 3

- id: cord-ampacity
  topic: equipment
  kind: calc
  ja: コードの許容電流と使用できる負荷
  en: "Largest load a cord can carry"
  slots: 12
  asked: 3

- id: tool-work-pairing
  topic: equipment
  kind: recall
  ja: 工事・作業と工具の対応
  en: "Pairing a kind of work with its tool"
  slots: 13
  asked: 9
  core: true

- id: tool-set-for-task
  topic: equipment
  kind: recall
  ja: 管の切断・曲げ・固定に使う工具一式
  en: "Set of tools to cut, bend or fix conduit"
  slots: 13
  asked: 5

- id: tool-purpose
  topic: equipment
  kind: recall
  ja: 工具の名称と用途
  en: "Purpose of a named tool"
  slots: 13
  asked: 5

- id: motor-characteristics
  topic: equipment
  kind: recall
  ja: 誘導電動機の特性（周波数・始動電流・逆転）
  en: "Motor behaviour: frequency, starting current, reversal"
  slots: 14
  asked: 7
  core: true

- id: motor-speed
  topic: equipment
  kind: calc
  ja: 誘導電動機の同期速度
  en: "Motor speed from poles and frequency"
  slots: 14
  asked: 6

- id: star-delta-starting
  topic: equipment
  kind: recall
  ja: スターデルタ始動
  en: "Star-delta starting"
  slots: 14
  asked: 6

- id: overcurrent-trip-time
  topic: equipment
  kind: recall
  ja: 配線用遮断器・ヒューズの動作時間
  en: "Operating-time limits of breakers and fuses"
  slots: 15
  asked: 6

- id: lamp-characteristics
  topic: equipment
  kind: recall
  ja: LED・蛍光灯などの光源の特徴
  en: "Properties of LED and fluorescent lamps"
  slots: 15
  asked: 4

- id: leakage-breaker-basics
  topic: equipment
  kind: recall
  ja: 漏電遮断器と零相変流器
  en: "Earth-leakage breaker and its zero-phase transformer"
  slots: 15
  asked: 3

- id: power-factor-correction
  topic: equipment
  kind: recall
  ja: 機器の力率と進相コンデンサ
  en: "Appliance power factor and correction capacitors"
  slots: 15,22
  asked: 3

- id: device-pairing
  topic: equipment
  kind: recall
  ja: 組み合わせて使う機器の対応
  en: "Devices that belong together"
  slots: 15
  asked: 3

- id: solar-equipment
  topic: equipment
  kind: recall
  ja: 太陽光発電設備に使う機器
  en: "Equipment for grid-tied solar generation"
  slots: 15,21
  asked: 2

- id: photo-conduit-fitting
  topic: equipment
  kind: picture
  ja: 写真鑑別：電線管の附属品
  en: "Pictures: conduit fittings"
  slots: 16
  asked: 7
  core: true

- id: photo-box-terminal
  topic: equipment
  kind: picture
  ja: 写真鑑別：スイッチボックス・圧着端子
  en: "Pictures: switch boxes and crimp terminals"
  slots: 16
  asked: 4

- id: photo-raceway
  topic: equipment
  kind: picture
  ja: 写真鑑別：線ぴ・ケーブルラック
  en: "Pictures: raceways and cable racks"
  slots: 16
  asked: 3

- id: photo-motor-gear
  topic: equipment
  kind: picture
  ja: 写真鑑別：進相コンデンサ・電磁開閉器
  en: "Pictures: capacitors and parts of a magnetic starter"
  slots: 17
  asked: 6

- id: photo-control-device
  topic: equipment
  kind: picture
  ja: 写真鑑別：自動点滅・リモコン用の器具
  en: "Pictures: automatic and remote switching devices"
  slots: 17
  asked: 5

- id: photo-breaker
  topic: equipment
  kind: picture
  ja: 写真鑑別：配線用遮断器・漏電遮断器
  en: "Pictures: motor breakers and leakage breakers"
  slots: 17
  asked: 4

- id: photo-lighting-part
  topic: equipment
  kind: picture
  ja: 写真鑑別：ソケット・安定器
  en: "Pictures: lamp holders and ballasts"
  slots: 17
  asked: 3

- id: photo-site-tool
  topic: equipment
  kind: picture
  ja: 写真鑑別：穴あけ・墨出しの工具
  en: "Pictures: drilling and marking tools"
  slots: 17,18
  asked: 3

- id: photo-conduit-tool
  topic: equipment
  kind: picture
  ja: 写真鑑別：管の加工工具
  en: "Pictures: conduit tools"
  slots: 18
  asked: 7
  core: true

- id: photo-wire-tool
  topic: equipment
  kind: picture
  ja: 写真鑑別：電線用の工具
  en: "Pictures: stripping, crimping and tensioning tools"
  slots: 18
  asked: 5

- id: photo-instrument
  topic: equipment
  kind: picture
  ja: 写真鑑別：測定器
  en: "Pictures: measuring instruments"
  slots: 18
  asked: 5

- id: method-by-location
  topic: installation
  kind: recall
  ja: 施設場所と工事の種類
  en: "Wiring methods allowed in each kind of location"
  slots: 19,20
  asked: 9
  core: true

- id: joint-taping
  topic: installation
  kind: recall
  ja: 接続部の絶縁処理
  en: "Insulating a joint with tape"
  slots: 19
  asked: 7
  core: true

- id: joint-requirements
  topic: installation
  kind: recall
  ja: 電線接続の条件
  en: "Requirements for a wire joint"
  slots: 19
  asked: 6

- id: sleeve-size-and-mark
  topic: installation
  kind: recall
  ja: リングスリーブの種類と刻印
  en: "Sleeve size and crimp mark for given wires"
  slots: 19
  asked: 4

- id: mixed-method-rules
  topic: installation
  kind: recall
  ja: 各種工事（ダクト・線ぴを含む）の施工方法の正誤
  en: "Spotting the breach across wiring methods, ducts and raceways included"
  slots: 20,21
  asked: 9
  core: true

- id: earthing-omission
  topic: installation
  kind: recall
  ja: D種接地工事の省略条件
  en: "When class D earthing may be left out"
  slots: 20,22
  asked: 7
  core: true

- id: cable-work
  topic: installation
  kind: recall
  ja: ケーブル工事の施工方法
  en: "Cable work: support, bending, protection"
  slots: 20
  asked: 3

- id: exterior-wiring
  topic: installation
  kind: recall
  ja: 屋側配線の工事の種類
  en: "Methods allowed on outside walls"
  slots: 20
  asked: 2

- id: contact-protection
  topic: installation
  kind: recall
  ja: 簡易接触防護措置の高さ
  en: "Heights for simple contact protection"
  slots: 20
  asked: 1

- id: dwelling-three-phase
  topic: installation
  kind: recall
  ja: 住宅の三相200 V機器の施設条件
  en: "Three-phase 200 V appliances in a dwelling"
  slots: 21
  asked: 6

- id: metal-conduit-work
  topic: installation
  kind: recall
  ja: 金属管工事の施工方法
  en: "Metal conduit work, bonding and outdoor end caps included"
  slots: 21,23
  asked: 6

- id: pilot-lamp-circuit
  topic: installation
  kind: wiring
  ja: パイロットランプの点滅回路
  en: "Pilot-lamp circuits"
  slots: 21
  asked: 2

- id: line-symbol-to-method
  topic: installation
  kind: symbol
  ja: 配線の図記号と施工方法の対応
  en: "Matching a line symbol to the wiring method"
  slots: 21
  asked: 2

- id: dwelling-board-poles
  topic: installation
  kind: recall
  ja: 住宅用分電盤の遮断器の極数・素子数
  en: "Breaker poles and elements in a dwelling board"
  slots: 21
  asked: 2

- id: leakage-breaker-omission
  topic: installation
  kind: recall
  ja: 漏電遮断器の省略条件
  en: "When a leakage breaker may be left out"
  slots: 21
  asked: 1

- id: earthing-work
  topic: installation
  kind: recall
  ja: D種接地工事の接地線と接地抵抗
  en: "Class D earthing: conductor, resistance, practice"
  slots: 22
  asked: 7
  core: true

- id: hazardous-locations
  topic: installation
  kind: recall
  ja: 特殊場所の工事
  en: "Methods allowed in hazardous locations"
  slots: 22
  asked: 3

- id: separation-from-signal-lines
  topic: installation
  kind: recall
  ja: 弱電流電線との離隔
  en: "Separation from signal wiring"
  slots: 22
  asked: 2

- id: plastic-conduit-work
  topic: installation
  kind: recall
  ja: 合成樹脂管工事の施工方法
  en: "Rigid plastic conduit work"
  slots: 23
  asked: 7

- id: flexible-conduit-work
  topic: installation
  kind: recall
  ja: 金属可とう電線管工事
  en: "Flexible metal conduit work"
  slots: 23
  asked: 3

- id: magnetic-balance
  topic: installation
  kind: wiring
  ja: 金属管内の電磁的平衡
  en: "Magnetic balance of wires in metal conduit"
  slots: 23
  asked: 2

- id: derating-factors
  topic: installation
  kind: recall
  ja: 管内の電線数と電流減少係数
  en: "Derating factor by number of wires"
  slots: 23
  asked: 2

- id: multimeter-use
  topic: inspection
  kind: recall
  ja: 回路計の使い方と読み方
  en: "Using and reading a multimeter"
  slots: 24,27
  asked: 8
  core: true

- id: instrument-purpose
  topic: inspection
  kind: recall
  ja: 測定器と用途の対応
  en: "Matching instruments to measurements"
  slots: 24
  asked: 6

- id: open-neutral-diagnosis
  topic: inspection
  kind: recall
  ja: 単相3線式の異常電圧の原因
  en: "Diagnosing an abnormal voltage on a three-wire supply"
  slots: 24,25
  asked: 3

- id: three-wire-voltages
  topic: inspection
  kind: recall
  ja: 単相3線式の線間電圧・対地電圧と電線の色
  en: "Voltages between coloured wires and earth"
  slots: 24
  asked: 2

- id: voltage-detector
  topic: inspection
  kind: recall
  ja: 検電器の使い方
  en: "Using a voltage detector"
  slots: 24
  asked: 2

- id: completion-inspection
  topic: inspection
  kind: recall
  ja: 竣工検査の手順と導通試験
  en: "Completion inspection and continuity test"
  slots: 24,27
  asked: 2

- id: insulation-limits
  topic: inspection
  kind: recall
  ja: 絶縁抵抗の最小値
  en: "Minimum insulation resistance by voltage"
  slots: 25
  asked: 6

- id: insulation-tester
  topic: inspection
  kind: recall
  ja: 絶縁抵抗計の取扱い
  en: "Handling an insulation tester"
  slots: 25
  asked: 6

- id: leakage-current-limit
  topic: inspection
  kind: recall
  ja: 漏えい電流による絶縁性能の判定
  en: "Judging insulation by leakage current"
  slots: 25
  asked: 3

- id: insulation-test-setup
  topic: inspection
  kind: recall
  ja: 絶縁抵抗の測定方法
  en: "Setting up an insulation test"
  slots: 25
  asked: 2

- id: judge-test-results
  topic: inspection
  kind: recall
  ja: 接地抵抗・絶縁抵抗の測定値の良否判定
  en: "Judging earthing and insulation results together"
  slots: 26
  asked: 12
  core: true

- id: earth-probe-layout
  topic: inspection
  kind: recall
  ja: 接地抵抗測定の補助接地極の配置
  en: "Placing the auxiliary earth electrodes"
  slots: 26
  asked: 4

- id: earth-tester
  topic: inspection
  kind: recall
  ja: 接地抵抗計の取扱い
  en: "Handling an earth tester"
  slots: 26
  asked: 3

- id: clamp-meter
  topic: inspection
  kind: recall
  ja: クランプ形電流計と漏れ電流の測定
  en: "Clamp meters and which wires to enclose"
  slots: 27
  asked: 6

- id: meter-connection
  topic: inspection
  kind: wiring
  ja: 電圧計・電流計・電力計の結線
  en: "Connecting voltmeter, ammeter and wattmeter"
  slots: 27
  asked: 4

- id: meter-dial-symbols
  topic: inspection
  kind: symbol
  ja: 計器の目盛板の記号
  en: "Symbols on a meter dial"
  slots: 27
  asked: 4

- id: analogue-vs-digital
  topic: inspection
  kind: recall
  ja: アナログ計器とディジタル計器
  en: "Analogue against digital instruments"
  slots: 27
  asked: 3

- id: licensed-work
  topic: law
  kind: recall
  ja: 電気工事士でなければできない作業と軽微な工事
  en: "Work that needs a licence against minor work"
  slots: 28
  asked: 8
  core: true

- id: electrician-duties
  topic: law
  kind: recall
  ja: 電気工事士法の目的・義務・免状
  en: "Purpose of the Electricians Act, duties and licence"
  slots: 28
  asked: 4

- id: class-two-scope
  topic: law
  kind: recall
  ja: 第二種電気工事士の作業範囲
  en: "Limits of the class-two licence"
  slots: 28
  asked: 4

- id: safety-laws-overview
  topic: law
  kind: recall
  ja: 電気保安に関する各法令の役割
  en: "What each safety law governs"
  slots: 28
  asked: 3

- id: pse-marking
  topic: law
  kind: recall
  ja: 電気用品安全法の表示と販売・使用の制限
  en: "PSE marks and limits on sale and use"
  slots: 29
  asked: 10
  core: true

- id: specified-products
  topic: law
  kind: recall
  ja: 特定電気用品の判別
  en: "Which products are specified electrical products"
  slots: 29
  asked: 9
  core: true

- id: general-use-facilities
  topic: law
  kind: recall
  ja: 一般用電気工作物の範囲
  en: "Scope of general-use electrical facilities"
  slots: 30
  asked: 9
  core: true

- id: voltage-classes
  topic: law
  kind: recall
  ja: 電圧の区分
  en: "Voltage classes"
  slots: 30
  asked: 8
  core: true

- id: technical-ordinance
  topic: law
  kind: recall
  ja: 電気設備技術基準の用語と保護の原則
  en: "Terms and protection principles of the technical ordinance"
  slots: 30
  asked: 2

- id: minimum-conductors
  topic: diagram
  kind: wiring
  ja: 最少電線本数（心線数）
  en: "Fewest conductors on a marked run"
  slots: 31-40
  asked: 18
  core: true

- id: plan-earthing
  topic: diagram
  kind: recall
  ja: 配線図の接地工事の種類・抵抗値・接地線
  en: "Earthing class, resistance and conductor at a marked point"
  slots: 31-40
  asked: 17
  core: true

- id: symbol-switch
  topic: diagram
  kind: symbol
  ja: 点滅器・表示灯の図記号と傍記
  en: "Switch and pilot-lamp symbols and suffixes"
  slots: 31-40
  asked: 17
  core: true

- id: plan-insulation-limit
  topic: diagram
  kind: recall
  ja: 配線図の回路の絶縁抵抗の最小値
  en: "Minimum insulation resistance of a marked circuit"
  slots: 31-40
  asked: 16
  core: true

- id: symbol-conduit
  topic: diagram
  kind: symbol
  ja: 電線管の記号と太さの表し方
  en: "Conduit codes and what the size number means"
  slots: 31-40
  asked: 13
  core: true

- id: plan-bell-circuit
  topic: diagram
  kind: recall
  ja: 小勢力回路の電圧と電線の太さ
  en: "Voltage and wire limits of a bell circuit"
  slots: 31-40
  asked: 10
  core: true

- id: symbol-luminaire
  topic: diagram
  kind: symbol
  ja: 照明器具の図記号
  en: "Luminaire symbols"
  slots: 31-40
  asked: 10
  core: true

- id: symbol-breaker
  topic: diagram
  kind: symbol
  ja: 遮断器・開閉器の図記号と目的
  en: "Breaker and fused-switch symbols and their purpose"
  slots: 31-40
  asked: 10
  core: true

- id: symbol-receptacle
  topic: diagram
  kind: symbol
  ja: コンセントの図記号・傍記・取付位置
  en: "Receptacle symbols, suffixes and mounting place"
  slots: 31-40
  asked: 9
  core: true

- id: receptacle-blade-pattern
  topic: diagram
  kind: symbol
  ja: コンセントの極配置
  en: "Blade pattern for a receptacle on the plan"
  slots: 31-40
  asked: 9
  core: true

- id: symbol-motor-control
  topic: diagram
  kind: symbol
  ja: 動力制御機器の図記号
  en: "Motor-control symbols"
  slots: 31-40
  asked: 8
  core: true

- id: plan-branch-breaker
  topic: diagram
  kind: recall
  ja: 分岐回路の遮断器の定格・極数・素子数
  en: "Rating, poles and elements of a marked breaker"
  slots: 31-40
  asked: 7

- id: symbol-appliance
  topic: diagram
  kind: symbol
  ja: エアコン・電力量計・チャイムの図記号と傍記
  en: "Air-conditioner, watt-hour meter and chime symbols"
  slots: 31-40
  asked: 7

- id: symbol-box
  topic: diagram
  kind: symbol
  ja: ボックスの図記号
  en: "Box symbols"
  slots: 31-40
  asked: 6

- id: plan-entrance-switch
  topic: diagram
  kind: recall
  ja: 引込口開閉器の省略条件
  en: "When an outbuilding needs no entrance switch"
  slots: 31-40
  asked: 6

- id: plan-permitted-wire
  topic: diagram
  kind: recall
  ja: 地中配線・電球線に使用できる電線
  en: "Wire allowed on a buried run or a pendant"
  slots: 31-40
  asked: 6

- id: plan-service-method
  topic: diagram
  kind: recall
  ja: 木造の屋側電線路の工事方法
  en: "Method allowed for the service run on a wooden house"
  slots: 31-40
  asked: 6

- id: symbol-remote-control
  topic: diagram
  kind: symbol
  ja: リモコン機器の図記号
  en: "Remote-control symbols"
  slots: 31-40
  asked: 5

- id: plan-service-height
  topic: diagram
  kind: recall
  ja: 引込線取付点の高さ
  en: "Height of the service attachment point"
  slots: 31-40
  asked: 4

- id: symbol-cable
  topic: diagram
  kind: symbol
  ja: 電線・ケーブルの記号
  en: "Wire and cable codes"
  slots: 31-40
  asked: 3

- id: symbol-line-style
  topic: diagram
  kind: symbol
  ja: 配線方法を表す線の種類
  en: "Line styles for wiring routes"
  slots: 31-40
  asked: 3

- id: box-connector-count
  topic: diagram
  kind: wiring
  ja: ボックス内の差込形コネクタの種類と個数
  en: "Push-in connector sizes and count in a box"
  slots: 41-50
  asked: 19
  core: true

- id: box-sleeve-count
  topic: diagram
  kind: wiring
  ja: ボックス内のリングスリーブの種類と個数
  en: "Ring-sleeve sizes and count in a box"
  slots: 41-50
  asked: 18
  core: true

- id: cable-for-run
  topic: diagram
  kind: wiring
  ja: 区間に必要なケーブルと心線数
  en: "Cable and core count for a marked run"
  slots: 41-50
  asked: 16
  core: true

- id: box-sleeve-marks
  topic: diagram
  kind: wiring
  ja: ボックス内のリングスリーブの刻印
  en: "Ring-sleeve crimp marks in a box"
  slots: 41-50
  asked: 15
  core: true

- id: tools-for-plan-work
  topic: diagram
  kind: picture
  ja: 配線図の工事に使う・使わない工具
  en: "Tools needed or not needed for work on the plan"
  slots: 41-50
  asked: 12
  core: true

- id: pick-breaker
  topic: diagram
  kind: picture
  ja: 図記号に対応する遮断器の写真
  en: "Picture of the breaker for a symbol"
  slots: 41-50
  asked: 11
  core: true

- id: fittings-for-run
  topic: diagram
  kind: picture
  ja: 指定区間に使う管の附属品・支持材・防護材
  en: "Fittings, supports and protection for a marked run"
  slots: 41-50
  asked: 10
  core: true

- id: pick-luminaire
  topic: diagram
  kind: picture
  ja: 図記号に対応する照明器具・換気扇・ダクトの写真
  en: "Picture of the luminaire, fan or lighting duct for a symbol"
  slots: 41-50
  asked: 8
  core: true

- id: device-rear-wiring
  topic: diagram
  kind: wiring
  ja: 器具の裏面の結線
  en: "Correct wiring seen from the back of the devices"
  slots: 41-50
  asked: 7

- id: pick-apparatus
  topic: diagram
  kind: picture
  ja: 図記号に対応するリレー・変圧器・動力機器の写真
  en: "Picture of the relay, transformer or power device for a symbol"
  slots: 41-50
  asked: 7

- id: survey-materials
  topic: diagram
  kind: picture
  ja: 配線図の施工で使わない材料
  en: "Which material the plan does not need"
  slots: 41-50
  asked: 7

- id: pick-receptacle
  topic: diagram
  kind: picture
  ja: 図記号に対応するコンセントの写真
  en: "Picture of the receptacle for a symbol"
  slots: 41-50
  asked: 6

- id: pick-instrument
  topic: diagram
  kind: picture
  ja: 指定箇所の測定に使う測定器の写真
  en: "Instrument for a measurement at a marked point"
  slots: 41-50
  asked: 6

- id: switch-mounting-parts
  topic: diagram
  kind: picture
  ja: 点滅器の取付けに使うボックス・材料
  en: "Box and parts for mounting a switch"
  slots: 41-50
  asked: 6

- id: pick-box
  topic: diagram
  kind: picture
  ja: 図記号に対応するボックスの写真
  en: "Picture of the box for a symbol"
  slots: 41-50
  asked: 5

- id: pick-switch
  topic: diagram
  kind: picture
  ja: 図記号に対応する点滅器の写真と接点構成
  en: "Picture and contact diagram of the switch for a symbol"
  slots: 41-50
  asked: 5

- id: jointing-tool-and-sleeve
  topic: diagram
  kind: picture
  ja: 太い電線の接続に使う工具とスリーブ
  en: "Tool and sleeve for joining larger conductors"
  slots: 41-50
  asked: 5

- id: survey-receptacles
  topic: diagram
  kind: picture
  ja: 配線図で使われている・いないコンセント
  en: "Which receptacle the plan does or does not use"
  slots: 48-50
  asked: 12
  core: true

- id: survey-switches
  topic: diagram
  kind: picture
  ja: 配線図で使われていないスイッチ
  en: "Which switch the plan does not use"
  slots: 48-50
  asked: 11
  core: true

- id: survey-pairs
  topic: diagram
  kind: picture
  ja: 施工に使う材料・工具の組合せの正誤
  en: "The mismatched pair of materials or tools"
  slots: 50
  asked: 4
