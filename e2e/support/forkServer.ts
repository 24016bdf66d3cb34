import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/** The real server on a new database. `seeded` adds the sample banner and the test account. */
export async function forkServer({ seeded = false } = {}) {
  const child = fork(path.join(__dirname, 'server.mts'), seeded ? ['--seed'] : [], {
    execArgv: ['--import', 'tsx'],
  });
  const exited = once(child, 'exit');
  const [started] = await Promise.race([once(child, 'message'), exited]);
  if (!started?.url) throw new Error('The server did not start. Is PostgreSQL running at DATABASE_URL?');

  const mails = [];
  child.on('message', ({ mail }) => mails.push(mail));
  return {
    url: started.url,
    mails,
    async stop() {
      child.disconnect();
      await exited;
    },
  };
}
