import type { Element } from '@xmldom/xmldom';
import { AppError } from '../../../../src/domain/errors/AppError';
import type { Balance, BankFile, Movement } from '../../../../src/domain/statements/movement';
import { elementsAt, textAt, textsAt } from '../../files/xml';
import { ibanIn, wording } from './text';
import { badEntry, strictAmount, strictDay } from './values';

const FEE_CODES = ['CHRG', 'COMM', 'FEES'];
const DETAILS = [
  'NtryDtls/TxDtls/RmtInf/Ustrd',
  'NtryDtls/TxDtls/RmtInf/Strd/RfrdDocInf/Nb',
  'NtryDtls/TxDtls/RmtInf/Strd/CdtrRefInf/Ref',
  'NtryDtls/TxDtls/AddtlTxInf',
  'AddtlNtryInf',
];

/** An entry and a balance state their money alike. */
function moneyOf(element: Element, moment: string, account: string | null): Balance {
  const side = textAt(element, 'CdtDbtInd');
  const amount = textAt(element, 'Amt');
  const currency = elementsAt(element, 'Amt')[0]?.getAttribute('Ccy') ?? '';
  if (!['CRDT', 'DBIT'].includes(side) || !/^[A-Z]{3}$/.test(currency)) {
    throw badEntry(`${amount} ${currency} ${side}`);
  }
  return {
    account,
    currency,
    date: strictDay(moment.slice(0, 10)),
    amount: strictAmount(amount, side === 'DBIT'),
  };
}

function movementOf(entry: Element, account: string | null): Movement {
  const money = moneyOf(entry, textAt(entry, 'BookgDt') || textAt(entry, 'ValDt'), account);
  const party = `NtryDtls/TxDtls/RltdPties/${money.amount < 0 ? 'Cdtr' : 'Dbtr'}`;
  // Later versions of the format put a party's details one level down.
  const ofParty = (path: string): string =>
    textAt(entry, `${party}/${path}`) || textAt(entry, `${party}/Pty/${path}`);
  const codes = [textAt(entry, `${party}Acct/Id/IBAN`), ofParty('Id/OrgId/Othr/Id')];
  return {
    ...money,
    ...wording(
      DETAILS.map(path => textsAt(entry, path).join(' ')),
      ofParty('Nm'),
      codes,
    ),
    isFee: FEE_CODES.includes(textAt(entry, 'BkTxCd/Domn/Fmly/SubFmlyCd')),
  };
}

function accountOf(statement: Element): string | null {
  return ibanIn(textAt(statement, 'Acct/Id'));
}

function movementsOf(statement: Element): Movement[] {
  const account = accountOf(statement);
  return elementsAt(statement, 'Ntry')
    .filter(entry => textAt(entry, 'Sts').toUpperCase() === 'BOOK')
    .map(entry => movementOf(entry, account));
}

function closingsOf(statement: Element): Balance[] {
  return elementsAt(statement, 'Bal')
    .filter(balance => textAt(balance, 'Tp/CdOrPrtry/Cd') === 'CLBD')
    .map(balance => moneyOf(balance, textAt(balance, 'Dt'), accountOf(statement)));
}

export function readCamt(root: Element): BankFile {
  const statements = elementsAt(root, 'BkToCstmrStmt/Stmt');
  if (statements.length === 0) {
    throw new AppError('statements.notAStatement');
  }
  return {
    format: 'camt',
    movements: statements.flatMap(movementsOf),
    closings: statements.flatMap(closingsOf),
  };
}
