import type { Series, SeriesKind } from '../companies/series';

/** The one of that kind that was used last. */
export function usualSeries(all: readonly Series[], kind: SeriesKind): Series | undefined {
  const ofKind = all.filter(series => series.kind === kind);
  return ofKind.find(({ lastDate }) =>
    ofKind.every(other => (other.lastDate ?? '') <= (lastDate ?? '')),
  );
}
