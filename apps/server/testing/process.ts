import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const BUILT_CLI = fileURLToPath(new URL('../../../dist/server/cli.js', import.meta.url));

const { PATH, NODE_COMPILE_CACHE } = process.env;

/** Runs the built command with exactly these settings. */
export function runCommand(
  env: Record<string, string>,
  args: string[] = [],
  [program, ...programArgs]: [string, ...string[]] = [process.execPath, BUILT_CLI],
) {
  const child = spawn(program, [...programArgs, ...args], {
    env: { PATH, NODE_COMPILE_CACHE, PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([status]) => ({ status, output }));

  /** The first match in what the command has printed, or will. */
  function printed(pattern: RegExp): Promise<RegExpExecArray> {
    return new Promise((resolve, reject) => {
      const look = () => {
        const match = pattern.exec(output);
        if (!match) return;
        child.stdout.off('data', look);
        resolve(match);
      };
      child.stdout.on('data', look);
      look();
      void ended.then(() => reject(new Error(`The command ended, having printed:\n${output}`)));
    });
  }
  return { child, ended, printed };
}

/** The built server in a process of its own. */
export async function startProcess(env: Record<string, string>, command?: [string, ...string[]]) {
  const running = runCommand(env, [], command);
  const [, url] = await running.printed(/running at (\S+)\n/);
  return {
    ...running,
    url: url!,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      running.child.kill(signal);
      return running.ended;
    },
  };
}
