const { fork } = require('node:child_process');

/** Starts the backend of the whole run. The server is an ES module, so it runs outside Jest. */
module.exports = async function startBackend() {
  const child = fork(require.resolve('./backendProcess.mts'), { execArgv: ['--import', 'tsx'] });
  globalThis.backendProcess = child;
  const { serverUrl, controlUrl } = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (code) => reject(new Error(`The test backend exited with code ${code}`)));
  });
  process.env.TEST_SERVER_URL = serverUrl;
  process.env.TEST_CONTROL_URL = controlUrl;
};
