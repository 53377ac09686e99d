skill: judge-test-results
template: test-results
givens:
  setup: { machine: lathe, tripSeconds: 1 }
  works:
    - { ohms: 8, megohms: 0.1 }
    - { ohms: 40, megohms: 0.15 }
    - { ohms: 90, megohms: 0.3 }
    - { ohms: 250, megohms: 5 }
position: ハ
