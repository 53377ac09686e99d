skill: direct-burial-cable
template: buried-wire
givens: { setup: lamp, works: [VVR, OW, EM-IE, HIV] }
position: イ
