// Expo's command line, kept off the network.
const { createRequire } = require('node:module');

// The last also turns off a DevTools download, DHCP and Bonjour. It is internal: recheck on upgrades.
Object.assign(process.env, {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
});

const cli = createRequire(require.resolve('expo/package.json')).resolve('@expo/cli');

// No flag stops it from probing a public address to learn this machine's own.
const network = createRequire(cli)('lan-network');
for (const name of ['lanNetwork', 'lanNetworkSync']) {
  const lookUp = network[name];
  network[name] = () => lookUp({ noProbe: true, noDhcp: true });
}

require(cli);
