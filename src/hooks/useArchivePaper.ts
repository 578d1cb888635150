import { useCompany } from '../context/CompanyContext';
import { useServices } from '../context/ServicesContext';
import { type GeneratedDocument, storedFileOf } from '../domain/templates/archive';
import type { Routes } from '../navigation/types';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { archivePaper, type PaperToArchive } from '../services/archivePaper';
import { localCopyOf } from '../services/localCopy';
import { refuseIfOffline } from '../store/sessionStore';
import { useTask } from './useTask';

export interface Archived {
  paper: GeneratedDocument;
  pdf: Routes['Pdf'];
}

type MakePaper = () => PaperToArchive | Promise<PaperToArchive>;

/** Puts a paper in the open company's archive. Unless given `onDone`, it then shows the PDF. */
export function useArchivePaper(): {
  busy: boolean;
  run(make: MakePaper, onDone?: (archived: Archived) => void): Promise<void>;
} {
  const services = useServices();
  const companyId = useCompany().id;
  const navigation = useAppNavigation();
  const task = useTask();

  async function archive(make: MakePaper): Promise<Archived> {
    refuseIfOffline(services.session);
    const paper = await archivePaper(services, companyId, await make());
    const file = await localCopyOf(services.device.media, companyId, storedFileOf(paper));
    return { paper, pdf: { title: paper.title, file } };
  }

  const show = ({ pdf }: Archived): void => navigation.navigate('Pdf', pdf);

  return { busy: task.busy, run: (make, onDone = show) => task.run(() => archive(make), onDone) };
}
