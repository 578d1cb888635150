import type { Day } from '../../src/domain/dates/days';
import type { LeaveStatus } from '../../src/domain/hr/employee';
import type { NewEmployee } from '../../src/domain/hr/schemas';
import type { Trade } from './cast';

/** A day of a month, counted from the current one, so that the demo suits any today. */
export type DemoDate = [monthsAgo: number, dayOfMonth: number];

export interface DemoEmployee {
  name: string;
  jobTitle: string;
  born: [sex: 'male' | 'female', day: Day];
  hired: DemoDate;
  left?: DemoDate;
  terms: Partial<NewEmployee['terms']> & { grossSalary: number };
  raise?: { monthsAgo: number; grossSalary: number };
  leaves?: [status: LeaveStatus, from: DemoDate, workingDays: number][];
  absent?: DemoDate;
}

const workshop = { startTime: '08:00', mealTicket: 30_00, vacationDaysPerYear: 21 };

export const STAFF: Record<Trade, DemoEmployee[]> = {
  workshop: [
    {
      name: 'Barbu Andrei',
      jobTitle: 'Maistru tâmplar',
      born: ['male', '1979-03-14'],
      hired: [84, 3],
      terms: { ...workshop, grossSalary: 5800_00, dependants: 2, schoolChildren: 2 },
      raise: { monthsAgo: 4, grossSalary: 6300_00 },
      leaves: [
        ['vacation', [9, 13], 5],
        ['vacation', [5, 3], 12],
      ],
    },
    {
      name: 'Dumitrescu Elena',
      jobTitle: 'Proiectant mobilier',
      born: ['female', '1990-07-22'],
      hired: [52, 15],
      terms: { ...workshop, grossSalary: 5900_00, startTime: '09:00' },
      leaves: [
        ['vacation', [6, 6], 15],
        ['vacation', [1, 21], 2],
      ],
    },
    {
      name: 'Munteanu Ștefan',
      jobTitle: 'Tâmplar',
      born: ['male', '1985-11-02'],
      hired: [63, 10],
      terms: { ...workshop, grossSalary: 4900_00, dependants: 1, schoolChildren: 1 },
      leaves: [
        ['vacation', [5, 10], 15],
        ['vacation', [0, 4], 5],
      ],
    },
    {
      name: 'Neagu Raluca',
      jobTitle: 'Agent de vânzări',
      born: ['female', '1994-05-09'],
      hired: [40, 2],
      terms: { ...workshop, grossSalary: 5000_00, startTime: '09:00' },
      leaves: [
        ['vacation', [10, 9], 9],
        ['childcare_leave', [7, 1], 420],
      ],
    },
    {
      name: 'Oprița Mihai',
      jobTitle: 'Lăcuitor',
      born: ['male', '1988-01-27'],
      hired: [29, 17],
      terms: { ...workshop, grossSalary: 4700_00 },
      leaves: [['vacation', [4, 1], 18]],
      absent: [1, 15],
    },
    {
      name: 'Rusu Vasile',
      jobTitle: 'Montator mobilier',
      born: ['male', '1972-09-18'],
      hired: [45, 6],
      left: [3, 16],
      terms: { ...workshop, grossSalary: 4600_00 },
      leaves: [['vacation', [6, 1], 17]],
    },
    {
      name: 'Szabo Attila',
      jobTitle: 'Tapițer',
      born: ['male', '1983-12-05'],
      hired: [22, 8],
      terms: { ...workshop, grossSalary: 4800_00, dependants: 1 },
      leaves: [
        ['vacation', [8, 11], 10],
        ['vacation', [2, 9], 8],
        ['medical_leave', [1, 8], 7],
      ],
    },
    {
      name: 'Toma Darius',
      jobTitle: 'Montator mobilier',
      born: ['male', '2004-04-30'],
      hired: [5, 17],
      terms: { ...workshop, grossSalary: 4325_00 },
    },
    {
      name: 'Vlad Maria',
      jobTitle: 'Îngrijitoare',
      born: ['female', '1960-02-11'],
      hired: [33, 4],
      terms: { ...workshop, grossSalary: 2200_00, hoursPerDay: 4, minimumBaseExempt: true },
      leaves: [['vacation', [5, 3], 20]],
    },
  ],
  shop: [
    {
      name: 'Crăciun Ioana',
      jobTitle: 'Șefă de magazin',
      born: ['female', '1981-06-16'],
      hired: [70, 2],
      terms: { grossSalary: 4800_00, startTime: '07:00', dependants: 1, schoolChildren: 1 },
      raise: { monthsAgo: 6, grossSalary: 5000_00 },
      leaves: [['vacation', [6, 6], 15]],
    },
    {
      name: 'Lazăr Bianca',
      jobTitle: 'Vânzătoare',
      born: ['female', '2002-10-03'],
      hired: [19, 12],
      terms: { grossSalary: 4325_00, startTime: '12:00' },
      leaves: [
        ['vacation', [5, 3], 15],
        ['medical_leave', [0, 1], 3],
      ],
    },
    {
      name: 'Moga Cornel',
      jobTitle: 'Gestionar',
      born: ['male', '1968-08-25'],
      hired: [55, 20],
      terms: { grossSalary: 4400_00, startTime: '07:00' },
      leaves: [['vacation', [4, 1], 18]],
    },
    {
      name: 'Stoica Teodora',
      jobTitle: 'Casieră',
      born: ['female', '2005-01-19'],
      hired: [14, 5],
      terms: { grossSalary: 2200_00, hoursPerDay: 4, startTime: '16:00', minimumBaseExempt: true },
      leaves: [['vacation', [7, 2], 18]],
    },
  ],
  studio: [
    {
      name: 'Pavel Sorina',
      jobTitle: 'Designer grafic',
      born: ['female', '1992-03-08'],
      hired: [48, 3],
      terms: { grossSalary: 5000_00, startTime: '10:00' },
      leaves: [['vacation', [5, 10], 15]],
    },
  ],
};
