import { DEMO_LOGINS, DEMO_PASSWORD, FISCAL_CODE_TO_TRY } from './demo/logins';
import { LOOPBACK, type Ports } from './ports';
import { findChromium, NO_CHROMIUM } from './preview/chromium';

export function printWelcome(ports: Ports, logFile: string, dataFolder: string): void {
  const logins = Object.values(DEMO_LOGINS).map(
    ({ email, about }) => `  ${email.padEnd(20)}${about}`,
  );
  console.log(`
Răboj is at http://${LOOPBACK}:${ports.preview}

Sign up, or sign in with the password ${DEMO_PASSWORD} as:
${logins.join('\n')}

A fiscal code to try: ${FISCAL_CODE_TO_TRY}
Metro is on port ${ports.metro}; docs/phone.md tells how to connect a phone.
The emulators' log, with any password-reset links, is ${logFile}.
Ctrl-C stops everything and saves the data in ${dataFolder}; delete that folder to start afresh.`);
  if (!findChromium()) {
    console.warn(`\nThe preview cannot make PDFs. ${NO_CHROMIUM}`);
  }
}
