export type AccountError =
  | 'disabled'
  | 'emailTaken'
  | 'notYourPassword'
  | 'tooManyAttempts'
  | 'weakPassword'
  | 'wrongPassword';
