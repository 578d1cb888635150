import { useTranslation } from 'react-i18next';
import { call } from '../../../api/call';
import { useToast } from '../../../components';
import { useCompany } from '../../../context/CompanyContext';
import { useServices } from '../../../context/ServicesContext';
import { PAYSLIPS_PER_PAPER } from '../../../domain/payroll/calls';
import type { PayrollRun } from '../../../domain/payroll/run';
import { useArchivePaper } from '../../../hooks/useArchivePaper';
import { archivePaper, type PaperToArchive } from '../../../services/archivePaper';
import type { RunPaper } from '../papers';

export interface PaperButton {
  busy: boolean;
  onPress(): void;
}

/** Archives a paper of the whole run, in as many parts as it takes, and shows the first. */
export function useRunPaper(run: PayrollRun, paperOf: RunPaper): PaperButton {
  const { t } = useTranslation();
  const services = useServices();
  const company = useCompany();
  const toast = useToast();
  const archive = useArchivePaper();

  async function archiveParts(): Promise<PaperToArchive> {
    const request = { companyId: company.id, month: run.month, after: '' };
    const papers: PaperToArchive[] = [];
    for (let offset = 0; offset < run.tally.headcount; offset += PAYSLIPS_PER_PAPER) {
      const payslips = await call(services.firebase, 'payroll', 'payslips', request);
      const paper = paperOf(company, { run, payslips, offset });
      await archivePaper(services, company.id, paper);
      papers.push(paper);
      request.after = payslips[payslips.length - 1].sortKey;
    }
    if (papers.length > 1) {
      toast.info(t('payroll.papers.inParts'));
    }
    return papers[0];
  }

  return { busy: archive.busy, onPress: () => archive.run(archiveParts) };
}
