import { TestEnvironment } from 'jest-environment-node';

/** Runs a test file in the timezone America/Toronto. A test cannot set TZ itself, because Jest gives it a copy of process.env. */
export default class TorontoEnvironment extends TestEnvironment {
  private readonly originalTimeZone = process.env.TZ;

  override async setup() {
    await super.setup();
    process.env.TZ = 'America/Toronto';
  }

  override async teardown() {
    if (this.originalTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
}
