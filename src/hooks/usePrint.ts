import { useDevice } from '../context/ServicesContext';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useTask } from './useTask';

export interface Paper {
  /** Also names the file. */
  title: string;
  html: string;
  landscape?: boolean;
}

/** Makes a paper into a PDF, and shows it with a button to share it. */
export function usePrint(): {
  busy: boolean;
  run(make: () => Paper | Promise<Paper>): Promise<void>;
} {
  const device = useDevice();
  const navigation = useAppNavigation();
  const task = useTask();
  return {
    busy: task.busy,
    run: make =>
      task.run(
        async () => {
          const { title, ...job } = await make();
          return { title, file: await device.printToPdf({ ...job, fileName: `${title}.pdf` }) };
        },
        pdf => navigation.navigate('Pdf', pdf),
      ),
  };
}
