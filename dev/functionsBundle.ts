import { execFileSync, spawn } from 'node:child_process';

const BUILD = ['run', '-s', 'build', '--workspace', 'functions'];

export function buildFunctions(): void {
  execFileSync('npm', BUILD, { stdio: 'inherit' });
}

/** Rebuilds on each edit; the emulator reloads the bundle by itself. */
export function watchFunctions(): { stop(): void } {
  const watcher = spawn('npm', [...BUILD, '--', '--watch'], {
    stdio: ['pipe', 'ignore', 'inherit'],
  });
  // esbuild stops watching when its input closes.
  return { stop: () => watcher.stdin.end() };
}
