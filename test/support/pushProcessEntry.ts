// The child process of runPushProcess.
import { appendFileSync } from 'node:fs';

import { pino } from 'pino';

import { createFakeReceiptVerifier } from '../../dev/store/fakeReceiptVerifier';
import { parseConfig } from '../../server/config';
import { createServer } from '../../server/server';
import { createWorkerPool } from '../../server/workers/workerPool';
import { createFakeClock } from './fakeClock';

const [outputPath, fatalSendCount] = process.argv.slice(2);
let sendCount = 0;

const server = await createServer({
  config: parseConfig(process.env),
  clock: createFakeClock(),
  logger: pino(),
  workers: createWorkerPool(),
  receiptVerifier: createFakeReceiptVerifier(),
  pushSender: {
    async send({ token }, { collapseId }) {
      appendFileSync(outputPath, `${token} ${collapseId}\n`);
      sendCount += 1;
      if (sendCount === Number(fatalSendCount)) {
        process.kill(process.pid, 'SIGKILL');
      }
      return { status: 'sent' };
    },
  },
});
server.context.loops.startTimers();
await server.context.loops.drainLoops();
await server.stopServer();
process.exit();
