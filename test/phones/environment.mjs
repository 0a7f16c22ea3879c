import { setInterval, setTimeout } from 'node:timers';

import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { register } from 'tsx/esm/api';

register();

/** Gives the tests `outside`, which runs in plain Node and not among React Native's globals. */
export default class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    // The app's timers, some of them minutes long, must not keep Jest from ending.
    this.global.setTimeout = (...timer) => setTimeout(...timer).unref();
    this.global.setInterval = (...timer) => setInterval(...timer).unref();
    const { openOutside } = await import('./outside.ts');
    this.global.outside = await openOutside();
  }

  async teardown() {
    await this.global.outside?.close();
    await super.teardown();
  }
}
