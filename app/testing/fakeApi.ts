import { addAccountRoutes, buildProfile } from '../../dev/fake-api/account';
import { FakeApi } from '../../dev/fake-api/FakeApi';
import { addNotificationRoutes } from '../../dev/fake-api/notifications';
import { addOverviewRoutes } from '../../dev/fake-api/timeReview';
import type { Schemas } from '../api/types';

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
