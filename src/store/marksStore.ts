import { createStore, type StoreApi } from 'zustand/vanilla';
import { type Problem, problemOf } from '../domain/errors/AppError';
import type { Mark } from '../domain/hr/attendance';
import { MAX_MARKS, type Revisions } from '../domain/hr/calls';

const PAUSE_MS = 800;

interface OwnMark {
  mark: Mark;
  /** The revision of the sheet that holds it; null until the server has answered. */
  savedIn: number | null;
}

interface MarksState {
  marks: OwnMark[];
  add(mark: Mark): void;
  /** Sends what waits at once, and tells whether all of it was saved. */
  flush(): Promise<boolean>;
}

export type MarksStore = StoreApi<MarksState>;

interface Server {
  save(marks: Mark[]): Promise<Revisions>;
  onRefused(problem: Problem, retry: () => void): void;
}

/** Taps on the attendance grid. They show at once, and are saved together when the tapping pauses. */
export function createMarksStore({ save, onRefused }: Server): MarksStore {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let sending: Promise<boolean> | null = null;

  return createStore<MarksState>((set, get) => {
    const waiting = (): OwnMark[] => get().marks.filter(({ savedIn }) => savedIn === null);

    async function send(batch: OwnMark[]): Promise<void> {
      const revisions = await save(batch.map(({ mark }) => mark));
      const saved = ({ mark }: OwnMark): OwnMark => ({ mark, savedIn: revisions[mark.employeeId] });
      set({ marks: get().marks.map(own => (batch.includes(own) ? saved(own) : own)) });
    }

    /** Later taps go back with a refused batch, so that a retry repeats them all in order. */
    function putBack(problem: Problem): void {
      const unsaved = waiting();
      set({ marks: get().marks.filter(own => !unsaved.includes(own)) });
      onRefused(problem, () => unsaved.forEach(({ mark }) => get().add(mark)));
    }

    async function sendWaiting(): Promise<boolean> {
      try {
        while (waiting().length > 0) {
          await send(waiting().slice(0, MAX_MARKS));
        }
        return true;
      } catch (error) {
        putBack(problemOf(error));
        return false;
      }
    }

    return {
      marks: [],
      add(mark) {
        set({ marks: [...get().marks, { mark, savedIn: null }] });
        clearTimeout(timer);
        timer = setTimeout(get().flush, PAUSE_MS);
      },
      flush() {
        clearTimeout(timer);
        sending ??= sendWaiting().finally(() => {
          sending = null;
        });
        return sending;
      },
    };
  });
}

/** An employee's marks that the sheet on screen does not hold yet. */
export function marksAhead(marks: OwnMark[], employeeId: string, revision: number): Mark[] {
  return marks
    .filter(({ savedIn }) => savedIn === null || savedIn > revision)
    .map(({ mark }) => mark)
    .filter(mark => mark.employeeId === employeeId);
}
