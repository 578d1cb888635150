import type { CommonError } from '../../domain/errors/common';

export const commonErrors: Record<CommonError, string> = {
  accessDenied:
    'Răboj nu are acces la cameră sau la fotografii. Îl poți permite din setările telefonului.',
  accountantOnly: 'Doar contabilul firmei poate face această operațiune.',
  alreadySaved:
    'Încercarea anterioară a fost totuși salvată, cu datele de atunci. Verific-o înainte să salvezi din nou.',
  ambiguousNumber: 'Numărul poate fi citit în două feluri. Scrie {{whole}} sau {{fraction}}.',
  booksLocked: 'Evidența este blocată până la {{date}} inclusiv. Alege o dată ulterioară.',
  busy: 'Serverul este ocupat. Încearcă din nou în câteva clipe.',
  forbidden: 'Nu ai acces la aceste date.',
  futureDate: 'Data nu poate fi în viitor.',
  invalidDate: 'Data nu este validă.',
  invalidEmail: 'Adresa de e-mail nu este validă.',
  invalidFiscalCode: 'Codul fiscal nu este valid. Verifică cifrele.',
  invalidIban: 'IBAN-ul nu este valid. Verifică-l caracter cu caracter.',
  invalidValue: 'Valoarea nu este validă.',
  negative: 'Valoarea nu poate fi negativă.',
  notANumber: 'Scrie un număr, de exemplu 1234,56.',
  notFound: 'Înregistrarea nu a fost găsită.',
  notPositive: 'Valoarea trebuie să fie mai mare decât zero.',
  offline: 'Operațiunea are nevoie de internet. Reconectează-te și încearcă din nou.',
  required: 'Completează acest câmp.',
  signedOut: 'Sesiunea a expirat. Intră din nou în cont.',
  tooLarge: 'Valoarea este prea mare.',
  tooLong: 'Textul depășește numărul maxim de caractere ({{max}}).',
  tooMany: 'Lista depășește numărul maxim de elemente ({{max}}).',
  tooManyDecimals: 'Folosește cel mult {{max}} zecimale.',
  unexpected: 'Ceva nu a mers. Încearcă din nou.',
  unreachable: 'Serverul nu răspunde. Verifică conexiunea și încearcă din nou.',
};
