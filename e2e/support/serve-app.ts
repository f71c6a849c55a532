import { webFolder } from '../../scripts/lib/folders.mjs';
import { serve } from '../../scripts/lib/serve.mjs';

/** Serves the built app on a free port, so that several checkouts can be tested at once. */
export default async function serveApp() {
  const { url, close } = await serve(webFolder, 0);
  // Workers read the configuration again, and find the address there.
  process.env.APP_URL = url;
  return close;
}
