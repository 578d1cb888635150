import type { AccountError } from '../../domain/account/errors';

export const account = {
  tagline: 'Contabilitatea, ținută împreună',
  welcome: 'Bine ai venit',
  welcomeHint: 'Facturile, actele și contabilul, în același loc.',
  email: 'E-mail',
  password: 'Parolă',
  passwordHint: 'Cel puțin 8 caractere',
  signIn: 'Intră în cont',
  unsentIsDeleted:
    'Ai cerut ștergerea contului, așa că mesajele, ciornele și documentele încă netrimise se șterg acum de pe acest telefon.',
  signOut: 'Ieși din cont',
  forgotPassword: 'Am uitat parola',
  newHere: 'Ești pentru prima dată aici?',
  startSignUp: 'Creează un cont',
  newAccount: 'Cont nou',
  signUp: 'Creează contul',
  yourRole: 'Cum vei folosi Răboj?',
  aboutYou: 'Despre tine',
  credentials: 'Date de conectare',
  invited: 'Ai primit un cod de invitație? Îl scrii imediat după ce creezi contul.',
  yourName: 'Numele tău',
  firmName: 'Numele cabinetului',
  firmFiscalCode: 'Codul fiscal al cabinetului (opțional)',
  roles: {
    entrepreneur: 'Antreprenor',
    accountant: 'Cabinet contabil',
  },
  roleHints: {
    entrepreneur: 'Emiți facturi, trimiți documente și vezi cum merge firma ta.',
    accountant: 'Ții evidența mai multor firme și îți inviți colegii și clienții.',
  },
  reset: {
    title: 'Resetarea parolei',
    intro: 'Îți trimitem pe e-mail un link cu care alegi o parolă nouă.',
    send: 'Trimite linkul',
    sent: 'Dacă există un cont pentru {{email}}, linkul este pe drum. Caută-l și în Spam.',
  },
};

export const accountErrors: Record<AccountError, string> = {
  disabled: 'Acest cont a fost dezactivat.',
  emailTaken: 'Există deja un cont cu această adresă. Intră în cont sau resetează parola.',
  notYourPassword: 'Parola nu este corectă.',
  tooManyAttempts: 'Prea multe încercări. Așteaptă câteva minute sau resetează parola.',
  weakPassword: 'Alege o parolă mai sigură, de cel puțin 8 caractere.',
  wrongPassword: 'E-mailul sau parola nu sunt corecte.',
};
