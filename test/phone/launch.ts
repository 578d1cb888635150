import { setTimeout as sleep } from 'node:timers/promises';
import { runInNewContext } from 'node:vm';
import { name as appName } from '../../app.json';

const SETTINGS = { apiKey: 'key', appId: 'app', projectId: 'demo-raboj' };
/** Where a module's exports are among the parameters of its factory. */
const EXPORTS = 5;

const WINDOW = { x: 0, y: 0, width: 390, height: 800, scale: 2, fontScale: 1 };
const SAFE_AREA = { frame: WINDOW, insets: { top: 0, right: 0, bottom: 0, left: 0 } };

/** Whatever else is asked of it does nothing, so no request ever leaves or is answered. */
function inert(answers) {
  return new Proxy(answers, { get: (_, name) => answers[name] ?? (() => ({})) });
}

/** One object stands in for every native module. */
function aNativeModule(stored) {
  return inert({
    getConstants: () => ({
      Dimensions: { window: WINDOW, screen: WINDOW },
      reactNativeVersion: { major: 0, minor: 0, patch: 0 },
      initialWindowMetrics: SAFE_AREA,
      scriptURL: 'file:///main.jsbundle',
    }),
    getLocales: () => [{ languageCode: 'ro' }],
    getLoadedFonts: () => ['MaterialDesignIcons'],
    getColorScheme: () => 'light',
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
    // Firebase Auth is left waiting, as it is when the network is slow.
    multiGet: ([key], reply) =>
      /^(firebase|__sak)/.test(key) || reply(null, [[key, stored[key] ?? null]]),
    now: () => performance.now(),
    queueMicrotask,
  });
}

function aRenderer(texts) {
  let sendEvent;
  return inert({
    registerEventHandler: handler => (sendEvent = handler),
    createNode(_tag, type, _root, props, instance) {
      texts.push(props?.text);
      if (type === 'RNCSafeAreaProvider') {
        setImmediate(() => sendEvent(instance, 'topInsetsChange', { ...SAFE_AREA }));
      }
      return {};
    },
  });
}

function aRuntime(stored, texts, timers) {
  const native = aNativeModule(stored);
  const modules = new Proxy({}, { get: () => native });
  const noted =
    start =>
    (...timer) =>
      timers[timers.push(start(...timer)) - 1];
  return {
    performance,
    console: inert({}),
    setTimeout: noted(setTimeout),
    setInterval: noted(setInterval),
    requestAnimationFrame: noted(setTimeout),
    clearTimeout,
    clearInterval,
    cancelAnimationFrame: clearTimeout,
    HermesInternal: { hasPromise: () => true },
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    __nativeComponentRegistry__hasComponent: () => true,
    nativeModuleProxy: modules,
    nativeFabricUIManager: aRenderer(texts),
    expo: { modules },
  };
}

/**
 * Runs a release bundle, on a phone that has `stored` in its storage, until it draws that text.
 * Returns the sources of the modules that have run by then.
 */
export async function modulesRunBefore(text, { code, sources }, stored) {
  const [texts, timers, ran] = [[], [], []];
  const runtime = aRuntime(stored, texts, timers);

  // Metro defines its modules through `__d`, in the order of the map's last sources.
  const names = sources.slice(-code.match(/^__d\(/gm).length);
  let define;
  function defineWatched(factory, ...rest) {
    const name = names.shift();
    define(
      (...scope) => {
        ran.push(name);
        factory(...scope);
        if (name === 'src/config/firebaseSettings.ts') {
          scope[EXPORTS].firebaseSettings = SETTINGS;
        }
      },
      ...rest,
    );
  }
  Object.defineProperty(runtime, '__d', { get: () => defineWatched, set: own => (define = own) });

  try {
    runInNewContext(code, runtime);
    runtime.RN$AppRegistry.runApplication(appName, { rootTag: 1, initialProps: {}, fabric: true });
    for (let tries = 0; !texts.includes(text); tries++) {
      if (tries === 500) {
        throw new Error(`${text} was not drawn. The app drew: ${texts.filter(Boolean)}`);
      }
      await sleep(20);
    }
    return ran;
  } finally {
    timers.forEach(clearTimeout);
  }
}
