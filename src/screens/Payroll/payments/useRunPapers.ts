import { useTranslation } from 'react-i18next';
import { call } from '../../../api/call';
import { useToast } from '../../../components';
import { useCompany } from '../../../context/CompanyContext';
import { useServices } from '../../../context/ServicesContext';
import { PAYSLIPS_PER_PAPER } from '../../../domain/payroll/calls';
import type { PayrollRun } from '../../../domain/payroll/run';
import { useArchivePaper } from '../../../hooks/useArchivePaper';
import { useTask } from '../../../hooks/useTask';
import { archivePaper, type PaperToArchive } from '../../../services/archivePaper';
import type { RunPaper } from '../papers';

const XLSX = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

interface PaperButton {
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

export function useNetPaySpreadsheet({ month }: PayrollRun): PaperButton {
  const { firebase, device } = useServices();
  const companyId = useCompany().id;
  const task = useTask();

  async function share(): Promise<void> {
    const { base64 } = await call(firebase, 'payroll', 'netPaySpreadsheet', { companyId, month });
    const name = `Salarii ${month}.xlsx`;
    await device.shareFile(await device.files.writeBase64({ name, mime: XLSX, base64 }));
  }

  return { busy: task.busy, onPress: () => task.run(share) };
}
