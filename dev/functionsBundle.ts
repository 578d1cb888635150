import { spawn, spawnSync } from 'node:child_process';
import { SetupError } from './preflight';

const BUILD = ['run', '-s', 'build', '--workspace', 'functions'];

export function buildFunctions(): void {
  if (spawnSync('npm', BUILD, { stdio: 'inherit' }).status !== 0) {
    throw new SetupError('The functions were not built.');
  }
}

/** Rebuilds on each edit; the emulator reloads the bundle by itself. */
export function watchFunctions(): { stop(): void } {
  const watcher = spawn('npm', [...BUILD, '--', '--watch'], {
    stdio: ['pipe', 'ignore', 'inherit'],
  });
  // esbuild stops watching when its input closes.
  return { stop: () => watcher.stdin.end() };
}
