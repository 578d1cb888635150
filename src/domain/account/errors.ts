export type AccountError =
  'disabled' | 'emailTaken' | 'tooManyAttempts' | 'weakPassword' | 'wrongPassword';
