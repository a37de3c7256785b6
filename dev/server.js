const fs = require('node:fs');
const path = require('node:path');
const Metro = require('metro');

const HOST = '127.0.0.1';
const port = Number(process.env.PORT ?? 8090);

const fontDirectory = path.join(__dirname, '../src/assets/fonts');
const staticFiles = new Map([
  ['/', [path.join(__dirname, 'preview/index.html'), 'text/html']],
  ...fs
    .readdirSync(fontDirectory)
    .filter(name => name.endsWith('.ttf'))
    .map(name => [
      `/fonts/${name}`,
      [path.join(fontDirectory, name), 'font/ttf'],
    ]),
]);

const serveStaticFile = (request, response, next) => {
  const [pathname] = request.url.split('?');
  if (!staticFiles.has(pathname)) {
    next();
    return;
  }
  const [filePath, contentType] = staticFiles.get(pathname);
  response.setHeader('Content-Type', contentType);
  fs.createReadStream(filePath).pipe(response);
};

const printBundlingError = event => {
  if (event.type === 'bundling_error') {
    console.error(event.error.message);
  }
};

const startServer = async () => {
  const previewConfig = await Metro.loadConfig({
    config: path.join(__dirname, 'metro.config.js'),
  });
  const config = Metro.mergeConfig(previewConfig, {
    reporter: {update: printBundlingError},
    server: {port},
  });
  const {httpServer} = await Metro.runServer(config, {
    host: HOST,
    unstable_extraMiddleware: [serveStaticFile],
  });
  const url = `http://${HOST}:${httpServer.address().port}/`;

  console.log('Building the preview. The first build takes about a minute.');
  const response = await fetch(`${url}dev/index.bundle?platform=web`);
  await response.arrayBuffer();
  console.log(`Sandglow is running at ${url}`);
};

startServer().catch(error => {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${port} is in use. Set PORT to another port.`
      : error,
  );
  process.exit(1);
});
