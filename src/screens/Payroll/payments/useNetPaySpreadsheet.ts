import { call } from '../../../api/call';
import { useCompany } from '../../../context/CompanyContext';
import { useServices } from '../../../context/ServicesContext';
import type { PayrollRun } from '../../../domain/payroll/run';
import { useTask } from '../../../hooks/useTask';
import type { PaperButton } from './useRunPaper';

const XLSX = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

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
