skill: dwelling-board-poles
template: board-branch-wiring
givens:
  works:
    - { lines: [L1, L2], bare: L2, loadV: 200 }
    - { lines: [L1, N], bare: L1, loadV: 100 }
    - { lines: [L1, N], loadV: 200 }
    - { lines: [N, L2], bare: N, loadV: 100 }
position: ニ
