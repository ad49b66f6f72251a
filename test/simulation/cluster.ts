import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { open } from 'node:fs/promises';
import type { Settings } from '@dental-shifts/server/config';
import type { ManualClock } from '../../dev/stand-ins/manual-clock';

const SERVER_COUNT = 2;
const SERVER_ENTRY_POINT = new URL('server-process.ts', import.meta.url);

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

/** Two server processes that share a database and `clock`. Both append their output to `logPath`. */
export async function startCluster(settings: Settings, clock: ManualClock, logPath: string) {
  const logFile = await open(logPath, 'a');
  const urlsByProcess = new Map<ChildProcess, string>();
  const runningProcesses = new Set<ChildProcess>();
  const crash = new AbortController();

  async function startProcess() {
    const child = fork(SERVER_ENTRY_POINT, [clock.now().toISOString()], {
      execArgv: ['--import', 'tsx'],
      env: { ...process.env, ...settings },
      stdio: ['ignore', logFile.fd, logFile.fd, 'ipc'],
    });
    runningProcesses.add(child);
    child.on('exit', (exitCode) => {
      runningProcesses.delete(child);
      urlsByProcess.delete(child);
      if (!child.killed) crash.abort(new Error(`a server crashed: exitCode=${exitCode} logPath=${logPath}`));
    });
    const [url] = await once(child, 'message', { signal: crash.signal });
    urlsByProcess.set(child, url);
    // The clock may have moved while the process was starting.
    child.send(clock.now().toISOString());
  }

  async function killProcess(child: ChildProcess) {
    urlsByProcess.delete(child);
    child.kill('SIGKILL');
    await once(child, 'exit');
  }

  await Promise.all(Array.from({ length: SERVER_COUNT }, startProcess));
  return {
    listProcesses: () => [...runningProcesses],
    isRestarting: () => urlsByProcess.size < SERVER_COUNT,
    /** The servers that are listening. Throws once any server has exited without being killed. */
    listUrls() {
      crash.signal.throwIfAborted();
      return [...urlsByProcess.values()];
    },
    async restartProcess(child: ChildProcess) {
      await killProcess(child);
      await startProcess();
    },
    advanceClock(durationMs: number) {
      clock.advanceBy(durationMs);
      for (const child of urlsByProcess.keys()) child.send(clock.now().toISOString());
    },
    async stop() {
      await Promise.all([...runningProcesses].map(killProcess));
      await logFile.close();
    },
  };
}
