module.exports = async function stopBrowser() {
  for (const server of globalThis.browserServers) {
    await server.close();
  }
};
