import { useRef, useState } from 'react';
import { call } from '../../api/call';
import { useCompany } from '../../context/CompanyContext';
import { useFirebase } from '../../context/ServicesContext';
import type { StoredFile } from '../../domain/documents/files';
import type { Bookmark } from '../../domain/exports/calls';
import { useTask } from '../../hooks/useTask';
import { useAppNavigation } from '../../navigation/useAppNavigation';

interface ExportParts {
  parts: StoredFile[];
  isComplete: boolean;
  busy: boolean;
  /** After a failure, it carries on from the last part that was made. */
  prepare(): Promise<void>;
}

/** Asks for one part after another, for as long as the screen is in front. */
export function useExportParts(): ExportParts {
  const firebase = useFirebase();
  const navigation = useAppNavigation();
  const companyId = useCompany().id;
  const task = useTask();
  const [made, setMade] = useState({ parts: [] as StoredFile[], isComplete: false });
  // A toast's retry runs an earlier render's function, which would not see newer state.
  const after = useRef<Bookmark | null>(null);

  async function makeTheRest(): Promise<void> {
    do {
      const request = { companyId, after: after.current };
      const { file, bookmark } = await call(firebase, 'exports', 'nextPart', request);
      after.current = bookmark;
      setMade(({ parts }) => ({ parts: [...parts, file], isComplete: bookmark === null }));
    } while (after.current && navigation.isFocused());
  }

  return { ...made, busy: task.busy, prepare: () => task.run(makeTheRest) };
}
