import type { Due } from '../dues';
import type { DayCounts, Figure } from '../payslip';
import type { Stage } from '../steps';

// The papers are in Romanian whatever the app's language, and its Romanian screens say the same.

export const FIGURE_NAMES: Record<Figure, string> = {
  salary: 'Salariu pentru zilele lucrate',
  permanentExtras: 'Sporuri permanente',
  vacationPay: 'Indemnizație de concediu',
  vacationCompensation: 'Concediu neefectuat',
  overtime: 'Ore suplimentare',
  bonus: 'Prime',
  employerSickPay: 'Indemnizație CM, angajator',
  fundSickPay: 'Indemnizație CM, FNUASS',
  adjustment: 'Alte drepturi și corecții',
  gross: 'Venit brut',
  mealTickets: 'Tichete de masă',
  untaxed: 'Sumă netaxabilă',
  cas: 'Pensie (CAS)',
  cass: 'Sănătate (CASS)',
  deduction: 'Deducere personală',
  taxBase: 'Venit impozabil',
  tax: 'Impozit pe venit',
  net: 'Salariu net',
  advance: 'Avans',
  withheld: 'Alte rețineri',
  toPay: 'Rest de plată',
  camBase: 'Bază CAM',
  cam: 'Contribuție de muncă (CAM)',
  casTopUp: 'CAS până la baza minimă',
  cassTopUp: 'CASS până la baza minimă',
  cost: 'Cost total angajator',
};

export const STAGE_NAMES: Record<Stage, string> = {
  gross: 'Drepturi',
  net: 'De la brut la net',
  toPay: 'Avans și rețineri',
  taxBase: 'Baza impozitului',
  cost: 'Costul angajatorului',
};

export const DAY_NAMES: Record<keyof DayCounts, string> = {
  worked: 'Zile lucrate',
  vacation: 'Zile de concediu de odihnă',
  sick: 'Zile de concediu medical',
  childcare: 'Zile de îngrijire a copilului',
  absent: 'Zile neplătite',
  extra: 'Zile peste normă',
};

export const PAYEE_NAMES: Record<Due['payee'], string> = {
  employees: 'Angajați: rest de plată',
  advances: 'Angajați: avansuri',
  creditors: 'Creditori: rețineri',
  ticketIssuer: 'Emitentul tichetelor',
  stateBudget: 'Trezorerie: CAS, CASS, impozit',
  camAccount: 'Trezorerie: CAM',
};
