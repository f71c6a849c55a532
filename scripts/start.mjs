import { buildWebIfChanged } from './lib/build.mjs';
import { webFolder } from './lib/folders.mjs';
import { main } from './lib/main.mjs';
import { chosenPort } from './lib/port.mjs';

await main(async () => {
  const port = chosenPort(process.argv.slice(2), process.env);
  buildWebIfChanged();
  const { serve } = await import('./lib/serve.mjs');
  const { url } = await serve(webFolder, port);
  console.log(`\nPaperless Billing is at ${url}\nPress Ctrl+C to stop.`);
});
