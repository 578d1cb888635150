/**
 * The Firebase project that a release talks to: see docs/deploying.md.
 * These values name the project and are not secrets.
 */
export const firebaseSettings = {
  apiKey: '',
  appId: '',
  projectId: '',
};
