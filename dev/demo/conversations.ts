import type { ReactionKind } from '../../src/domain/feed/post';
import type { Client, Trade } from './cast';

/** A message and its comments, in which the two take turns. `@other` mentions the other one. */
export interface Conversation {
  workingDaysAgo: number;
  /** `HH:mm`, in winter time. */
  time: string;
  startedBy: keyof Client;
  turns: string[];
  /** The other one's reaction to the message. */
  reaction?: ReactionKind;
}

export const CONVERSATIONS: Record<Trade, Conversation[]> = {
  workshop: [
    {
      workingDaysAgo: 14,
      time: '10:12',
      startedBy: 'owner',
      turns: [
        'Vrem să luăm o mașină de aplicat cant, cam 38.000 de lei fără TVA. E mai bine în leasing sau o plătim odată?',
        'Dacă o plătiți odată, deduceți toată TVA în luna facturii. Trimite-mi și oferta de leasing și îți calculez ambele variante.',
        'O cer azi de la furnizor. Mulțumesc!',
      ],
    },
    {
      workingDaysAgo: 8,
      time: '15:40',
      startedBy: 'accountant',
      turns: ['Am depus decontul de TVA și declarația 112. Ambele au recipisă fără erori.'],
      reaction: 'thanks',
    },
    {
      workingDaysAgo: 3,
      time: '09:25',
      startedBy: 'accountant',
      turns: [
        '@other, îmi lipsește factura pentru ultima livrare de cherestea. O poți fotografia din aplicație?',
        'A rămas în dubă. O pun diseară, când se întorc băieții de la montaj.',
      ],
      reaction: 'like',
    },
    {
      workingDaysAgo: 1,
      time: '16:31',
      startedBy: 'owner',
      turns: [
        '@other, un client vrea să plătească 40% avans pentru o bucătărie. Îi fac proformă sau direct factură?',
      ],
    },
  ],
  shop: [
    {
      workingDaysAgo: 6,
      time: '11:05',
      startedBy: 'accountant',
      turns: ['Te rog să treci rapoartele Z în fiecare seară, ca soldul casei să fie mereu la zi.'],
      reaction: 'done',
    },
    {
      workingDaysAgo: 1,
      time: '13:48',
      startedBy: 'owner',
      turns: [
        'S-a stricat vitrina frigorifică și am aruncat lactate de vreo 600 de lei. Ce acte îți trebuie?',
        '@other, un proces-verbal cu produsele și cantitățile, plus constatarea de la service. Cu ele le scot din gestiune.',
        'Tehnicianul vine mâine. Ți le încarc pe amândouă după ce pleacă.',
      ],
    },
  ],
  studio: [
    {
      workingDaysAgo: 4,
      time: '12:20',
      startedBy: 'owner',
      turns: [
        'M-a căutat o editură din Viena pentru niște coperți. Pot să le facturez, dacă nu sunt plătitoare de TVA?',
        'Da, dar înainte să începi lucrul îți trebuie un cod special de TVA pentru servicii în UE. Depun eu cererea; în țară facturezi în continuare fără TVA.',
        'Perfect, aștept codul și abia apoi semnez.',
      ],
      reaction: 'like',
    },
    {
      workingDaysAgo: 1,
      time: '14:10',
      startedBy: 'accountant',
      turns: ['@other, mai am nevoie doar de extrasul de cont ca să închid luna trecută.'],
    },
  ],
};
