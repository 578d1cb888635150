import type { AccountError } from '../../domain/account/errors';

export const account = {};

export const accountErrors: Record<AccountError, string> = {
  disabled: 'Acest cont a fost dezactivat.',
  emailTaken: 'Există deja un cont cu această adresă. Intră în cont sau resetează parola.',
  tooManyAttempts: 'Prea multe încercări. Așteaptă câteva minute sau resetează parola.',
  weakPassword: 'Alege o parolă mai sigură, de cel puțin 8 caractere.',
  wrongPassword: 'E-mailul sau parola nu sunt corecte.',
};
