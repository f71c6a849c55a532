/** Lets the page load and contact nothing but its own origin. */
const POLICY = [
  "default-src 'self'",
  // SQLite and the text recogniser are WebAssembly.
  "script-src 'self' 'wasm-unsafe-eval'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "worker-src 'self' blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

/**
 * A meta tag, so that any static host will do. It is added to builds only, since the development server
 * reloads code with `eval`.
 * @param {string} html
 */
export function withContentPolicy(html) {
  return html.replace(
    '<head>',
    `<head>\n    <meta http-equiv="Content-Security-Policy" content="${POLICY}" />`,
  );
}
