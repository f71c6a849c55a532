// npm runs this before it packs the app or installs it from git, so that the package holds the built app.
import { buildWebIfChanged } from './lib/build.mjs';

await buildWebIfChanged();
