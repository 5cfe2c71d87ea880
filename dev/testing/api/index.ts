import { ApiStandIn } from './ApiStandIn';

export type { ApiStandIn };

const runningStandIns: ApiStandIn[] = [];

afterEach(async () => {
  await Promise.all(runningStandIns.splice(0).map(api => api.stop()));
});

/** Starts an empty API stand-in, which stops after the current test. */
export async function startApi(): Promise<ApiStandIn> {
  const api = new ApiStandIn();
  await api.start();
  runningStandIns.push(api);
  return api;
}
