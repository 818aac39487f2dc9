import { resolve } from 'node:path';

/** Runs a command whose arguments are the folders that `usage` names in capitals. */
export function runCommand(usage: string, main: (...dirs: string[]) => Promise<void>): void {
  const start = async (paths: string[]): Promise<void> => {
    if (paths.length !== usage.match(/[A-Z]+/g)?.length) throw new Error(`Usage: ${usage}`);
    // npm runs a script in the project's root, and keeps the folder it was called from in INIT_CWD.
    await main(...paths.map((path) => resolve(process.env.INIT_CWD ?? '', path)));
  };
  start(process.argv.slice(2)).catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
