// Follows the library's types and native source, over a temporary folder and real HTTP.
const fs = require('node:fs');
const http = require('node:http');
const { tmpdir } = require('node:os');
const { dirname } = require('node:path');
const { text } = require('node:stream/consumers');
const { pipeline } = require('node:stream/promises');

const FILE_PREFIX = 'ReactNativeBlobUtil-file://';
const container = fs.mkdtempSync(`${tmpdir()}/raboj-phone-`);

function fetch({ path }, method, url, headers, body) {
  const request = http.request(url, { method, headers, agent: false });
  const bytes = body && fs.readFileSync(body.replace(FILE_PREFIX, ''));
  const transfer = new Promise((resolve, reject) => {
    request.on('error', reject);
    request.on('response', response => receive(response, path).then(resolve, reject));
  });
  request.end(bytes);
  return Object.assign(transfer, {
    cancel: () => request.destroy(new Error('canceled')),
    progress: listener => request.on('response', () => listener(0, -1)),
    uploadProgress: listener =>
      bytes && request.on('finish', () => listener(bytes.length, bytes.length)),
  });
}

/** Like the library, saves a refusal's body too, and leaves what a broken download wrote. */
async function receive(response, path) {
  const info = () => ({ status: response.statusCode });
  if (!path) {
    const body = await text(response);
    return { info, text: () => body };
  }
  fs.mkdirSync(dirname(path), { recursive: true });
  await pipeline(response, fs.createWriteStream('', { fd: fs.openSync(path, 'w') }));
  return { info };
}

module.exports = {
  config: options => ({ fetch: (...request) => fetch(options, ...request) }),
  wrap: path => FILE_PREFIX + path,
  fs: {
    dirs: { CacheDir: `${container}/Library/Caches`, DocumentDir: `${container}/Documents` },
    exists: async path => fs.existsSync(path),
    mkdir: path => fs.promises.mkdir(path, { recursive: !fs.existsSync(path) }),
    unlink: path => fs.promises.rm(path, { recursive: true }),
    cp: fs.promises.copyFile,
    mv: fs.promises.rename,
    readFile: fs.promises.readFile,
    writeFile: fs.promises.writeFile,
    stat: fs.promises.stat,
  },
};
