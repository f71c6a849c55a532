<!doctype html>
<html lang="en-IN">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="only light" />
    <meta name="theme-color" content="#0B5D3B" />
    <meta name="description" content="A free, offline GST bill maker for India's small shops" />
    <title>Paperless Billing</title>
    <link
      rel="icon"
      href="data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 32 32'%3E%3Crect width='32' height='32' rx='7' fill='%230B5D3B'/%3E%3Cpath d='M10 9h12M10 14h12M12 9h2a5 5 0 0 1 0 10h-3l8 6' fill='none' stroke='%23fff' stroke-width='2.4' stroke-linecap='round' stroke-linejoin='round'/%3E%3C/svg%3E"
    />
    <style>
      /* As on a phone, the app fills the window and its lists scroll, not the page. */
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Shown while the script comes. The app then takes its place. */
      .opening {
        margin: auto;
        font:
          700 22px system-ui,
          sans-serif;
        color: #0b5d3b;
        text-align: center;
      }
      .opening > * {
        display: block;
        margin: 20px auto;
        accent-color: currentColor;
      }
    </style>
  </head>
  <body>
    <noscript>Paperless Billing needs JavaScript. Turn it on and reload this page.</noscript>
    <div id="root">
      <div class="opening">
        <svg width="72" height="72" viewBox="0 0 32 32" aria-hidden="true">
          <rect width="32" height="32" rx="7" fill="currentColor" />
          <path
            d="M10 9h12M10 14h12M12 9h2a5 5 0 0 1 0 10h-3l8 6"
            fill="none"
            stroke="#fff"
            stroke-width="2.4"
            stroke-linecap="round"
            stroke-linejoin="round"
          /></svg
        >Paperless Billing<progress aria-label="Loading"></progress>
      </div>
    </div>
  </body>
</html>
