import { useState } from 'react';
import { call } from '../../api/call';
import { useCompany } from '../../context/CompanyContext';
import { useServices } from '../../context/ServicesContext';
import type { LocalFile } from '../../device/Device';
import type { Arrival } from '../../domain/efactura/calls';
import { type Problem, problemOf } from '../../domain/errors/AppError';
import { newId } from '../../domain/identifiers/ids';
import { useTask } from '../../hooks/useTask';
import { readToSend } from '../../services/readToSend';
import { refuseIfOffline } from '../../store/sessionStore';

export type FileResult = Arrival | { outcome: 'refused'; name: string; problem: Problem };

export interface Batch {
  total: number;
  results: FileResult[];
}

interface Receiving {
  /** Null until files are picked, and once the user has put their results away. */
  batch: Batch | null;
  pick(): Promise<void>;
  dismiss(): void;
}

/** Has the user pick files, and sends them one by one. A refused file does not stop the rest. */
export function useReceiveFiles(): Receiving {
  const { firebase, device, session } = useServices();
  const companyId = useCompany().id;
  const task = useTask();
  const [batch, setBatch] = useState<Batch | null>(null);

  async function send(picked: LocalFile): Promise<FileResult> {
    try {
      const file = await readToSend(device.files, picked);
      return await call(firebase, 'efactura', 'receive', { companyId, requestId: newId(), file });
    } catch (error) {
      return { outcome: 'refused', name: picked.name, problem: problemOf(error) };
    }
  }

  async function pickAndSend(): Promise<void> {
    refuseIfOffline(session);
    const files = await device.pickers.pickFiles({ accept: 'any', multiple: true });
    const results: FileResult[] = [];
    const show = (): void => setBatch({ total: files.length, results: [...results] });
    for (const file of files) {
      show();
      results.push(await send(file));
      show();
    }
  }

  return { batch, pick: () => task.run(pickAndSend), dismiss: () => setBatch(null) };
}
