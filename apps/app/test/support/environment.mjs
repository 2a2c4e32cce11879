import 'tsx/esm';
import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { WebSocket } from 'ws';

/** Gives each test file a real server, which runs outside Jest's sandbox, and Node's own network to reach it by. */
export default class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const { startServer } = await import('../../../server/test/start-server.ts');
    const { PASSWORD } = await import('../../../server/dev/builders.ts');
    const pictures = await import('../../../server/dev/pictures.ts');
    const signingIn = await import('../../../server/test/signing-in.ts');
    const learning = await import('../../../server/test/learning.ts');
    this.server = await startServer();
    this.global.process.env.EXPO_PUBLIC_SERVER_URL = this.server.url;
    this.global.outside = {
      server: this.server,
      PASSWORD,
      ...pictures,
      ...signingIn,
      learning,
      fetch,
      WebSocket,
    };
  }

  async teardown() {
    await this.server?.close();
    await super.teardown();
  }
}
