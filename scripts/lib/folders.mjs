/** Where the browser app is built, and served from. WEB_DIR lets two builds stand side by side. */
export const webFolder = process.env.WEB_DIR ?? 'dist/web';
