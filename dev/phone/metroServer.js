// The server of `react-native start`, without its update check and its download of a debugger.
const { createDevServerMiddleware } = require('@react-native-community/cli-server-api');
const { createDevMiddleware } = require('@react-native/dev-middleware');
const Metro = require('metro');

async function serve(host, port) {
  const config = await Metro.loadConfig({ port });
  const devMenu = createDevServerMiddleware({ host, port, watchFolders: [] });
  const devTools = createDevMiddleware({
    serverBaseUrl: `http://${host}:${port}`,
    // The debugger opens in Chrome instead.
    unstable_experiments: { enableStandaloneFuseboxShell: false },
  });
  await Metro.runServer(config, {
    host,
    unstable_extraMiddleware: [devMenu.middleware, devTools.middleware],
    websocketEndpoints: { ...devMenu.websocketEndpoints, ...devTools.websocketEndpoints },
  });
}

serve(process.argv[2], Number(process.argv[3]));
