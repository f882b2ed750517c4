import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join, resolve } from 'node:path';

export interface SpawnOptions {
  /** Defaults to a free port. */
  port?: number;
  /** A build of the computer app to serve. */
  webDirectory?: string;
  /** Without it, the server keeps its data in memory. */
  databaseUrl?: string;
  /** Used with `databaseUrl`. */
  mediaDirectory?: string;
  nodeOptions?: string;
}

export interface DevServerProcess {
  origin: string;
  processId: number;
  /** Kills the process without a shutdown, as a crash would. */
  killProcess(): Promise<void>;
}

/** Starts the development backend in a child process and resolves once it is listening. */
export async function spawnDevServer(options: SpawnOptions = {}): Promise<DevServerProcess> {
  const child = fork(join(__dirname, 'main.ts'), {
    cwd: join(__dirname, '..'),
    execArgv: ['--require', '@swc-node/register'],
    env: {
      ...process.env,
      NODE_OPTIONS: options.nodeOptions,
      PORT: String(options.port ?? 0),
      WEB_DIRECTORY: options.webDirectory && resolve(options.webDirectory),
      DEV_DATABASE_URL: options.databaseUrl,
      DEV_MEDIA_DIRECTORY: options.mediaDirectory,
    },
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const exited = once(child, 'exit');
  const [message] = await Promise.race([
    once(child, 'message'),
    exited.then(([exitCode]) => {
      throw new Error(`the dev server exited with code (${exitCode}) before listening`);
    }),
  ]);
  return {
    ...(message as Pick<DevServerProcess, 'origin' | 'processId'>),
    killProcess: async () => {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
