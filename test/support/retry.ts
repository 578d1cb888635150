// In the emulator, a listener that starts while a write is being committed can miss that write for
// good. Each failed try is still printed.
jest.retryTimes(2, { logErrorsBeforeRetry: true });
