import type { AccountError } from '../../domain/account/errors';
import type { account as romanian } from '../ro/account';
import type { Translation } from '../Translation';

export const account: Translation<typeof romanian> = {
  tagline: 'The books, kept together',
  welcome: 'Welcome',
  welcomeHint: 'Invoices, papers and accountant, in one place.',
  email: 'E-mail',
  password: 'Password',
  passwordHint: 'At least 8 characters',
  signIn: 'Sign in',
  unsentIsDeleted:
    'You asked to delete your account, so the messages, drafts and documents not yet sent are now deleted from this phone.',
  signOut: 'Sign out',
  forgotPassword: 'I forgot my password',
  newHere: 'New here?',
  startSignUp: 'Create an account',
  newAccount: 'New account',
  signUp: 'Create the account',
  yourRole: 'How will you use Răboj?',
  aboutYou: 'About you',
  credentials: 'Sign-in details',
  invited: 'Have an invitation code? You type it right after creating the account.',
  yourName: 'Your name',
  firmName: 'The firm’s name',
  firmFiscalCode: 'The firm’s fiscal code (optional)',
  roles: {
    entrepreneur: 'Entrepreneur',
    accountant: 'Accountant firm',
  },
  roleHints: {
    entrepreneur: 'Issue invoices, send documents and see how your company is doing.',
    accountant: 'Keep the books of many companies, and invite colleagues and clients.',
  },
  reset: {
    title: 'Password reset',
    intro: 'We will e-mail you a link for choosing a new password.',
    send: 'Send the link',
    sent: 'If {{email}} has an account, the link is on its way. Check your spam folder too.',
  },
};

export const accountErrors: Record<AccountError, string> = {
  disabled: 'This account has been disabled.',
  emailTaken: 'This address already has an account. Sign in or reset the password.',
  notYourPassword: 'The password is wrong.',
  tooManyAttempts: 'Too many attempts. Wait a few minutes or reset your password.',
  weakPassword: 'Choose a stronger password, of at least 8 characters.',
  wrongPassword: 'The e-mail or the password is wrong.',
};
