import { buildWebIfChanged } from './lib/build.mjs';
import { webFolder } from './lib/folders.mjs';
import { main } from './lib/main.mjs';
import { chosenPort } from './lib/port.mjs';

await main(async () => {
  const port = chosenPort(process.argv.slice(2), process.env);
  await buildWebIfChanged();
  const { serveAndSay } = await import('./lib/serve.mjs');
  await serveAndSay(webFolder, port);
});
