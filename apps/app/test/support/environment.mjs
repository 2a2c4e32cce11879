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
    const paying = await import('../../../server/test/paying.ts');
    this.servers = [];
    const anotherServer = async (options) => this.servers[this.servers.push(await startServer(options)) - 1];
    this.global.outside = {
      server: await anotherServer(),
      anotherServer,
      openDemo: async (server) => (await import('../../../server/test/demo.ts')).openDemo(server),
      PASSWORD,
      ...pictures,
      ...signingIn,
      learning,
      paying,
      fetch,
      WebSocket,
    };
  }

  async teardown() {
    await Promise.all(this.servers?.map((server) => server.close()) ?? []);
    await super.teardown();
  }
}
