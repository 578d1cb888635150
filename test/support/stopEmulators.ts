export default async function stopIfStarted() {
  await globalThis.emulators?.stop();
}
