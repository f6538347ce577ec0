const { once } = require('node:events');

module.exports = async function stopBackend() {
  const { backendProcess } = globalThis;
  if (!backendProcess.connected) return;
  backendProcess.disconnect();
  await once(backendProcess, 'exit');
};
