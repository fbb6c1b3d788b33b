import { addAccountRoutes, buildProfile } from '../fake-api/account';
import { FakeApi } from '../fake-api/FakeApi';
import { addNotificationRoutes } from '../fake-api/notifications';
import { addOverviewRoutes } from '../fake-api/timeReview';
import type { Schemas } from '../../app/api/types';

const runningApis: FakeApi[] = [];

afterEach(() => Promise.all(runningApis.splice(0).map((fakeApi) => fakeApi.stop())));

/** Starts a fake API that serves one user, and stops it after the test. */
export async function startFakeApi(profile: Partial<Schemas['Profile']> = {}) {
  const fakeApi = new FakeApi();
  addAccountRoutes(fakeApi, buildProfile(profile));
  addNotificationRoutes(fakeApi);
  addOverviewRoutes(fakeApi);
  await fakeApi.start();
  runningApis.push(fakeApi);
  return fakeApi;
}
