/** The page layout that the stand-in server's HTML responses share. */

export function escapeHtml(text) {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Returns a complete document. `title` is text, and `bodyHtml` is markup. */
export function renderPage(title, bodyHtml) {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(title)}</title>
    <link rel="icon" href="data:,">
    <style>
      body { margin: 0; font: 16px/1.6 system-ui, sans-serif; color: #0f172a; background: white; }
      header { padding: 16px; background: #fde68a; }
      main { padding: 0 16px; }
      li { padding: 8px 0; }
    </style>
  </head>
  <body>
    <header><a href="/">Sample transit website</a></header>
    <main>
      <h1>${escapeHtml(title)}</h1>
      ${bodyHtml}
    </main>
  </body>
</html>`;
}
