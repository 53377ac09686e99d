import { serve } from './serve';

export default async function startServers() {
  const [release, standIns] = await Promise.all([serve('dist'), serve('dev/dist')]);
  Object.assign(process.env, { RELEASE_URL: release.url, STAND_INS_URL: standIns.url });
  return () => [release, standIns].forEach(server => server.close());
}
