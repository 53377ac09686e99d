skill: drop-several-loads
template: sections-far-voltage
givens:
  sections:
    - { wireOhm: 0.1, loadA: 15 }
    - { wireOhm: 0.2, loadA: 5 }
  knownV: 107
position: ロ
