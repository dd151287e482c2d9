// The web export and the system's Chromium, for the browser tests and the benchmark.
const { existsSync } = require('node:fs');
const { createServer } = require('node:http');
const path = require('node:path');
const serve = require('serve-handler');

const EXPORT_FOLDER = path.resolve('dist/web');

function findChromium() {
  const found = process.env.PATH.split(path.delimiter)
    .flatMap((folder) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(folder, name)),
    )
    .find(existsSync);
  if (!found) throw new Error('No Chromium on PATH. Install it, or set CHROMIUM to its path.');
  return found;
}

const launchOptions = () => ({
  executablePath: process.env.CHROMIUM ?? findChromium(),
  args: ['--disable-background-networking', '--disable-component-update', '--disable-sync'],
});

/** Serves the export on a free loopback port. */
async function serveExport() {
  const options = {
    public: EXPORT_FOLDER,
    rewrites: [{ source: '**', destination: '/index.html' }],
    etag: true,
  };
  const server = createServer((request, response) => serve(request, response, options));
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return { url: `http://127.0.0.1:${server.address().port}`, close: () => server.close() };
}

module.exports = { launchOptions, serveExport };
