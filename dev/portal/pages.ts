export const TEST_LOGIN = { email: 'customer@example.com', password: 'fairlead' };

const FICTIONAL_RATES_USD = new Map([
  ['20DV', 1000],
  ['40DV', 2000],
  ['40HC', 2000],
  ['20RF', 3000],
  ['40RH', 4000],
]);

const STYLESHEET = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; }
  body { max-width: 28rem; margin: 0 auto; padding: 1rem; }
  header { padding: .5rem .75rem; border: 1px dashed; border-radius: 8px; font-size: .875rem; }
  h1 { font-size: 1.375rem; }
  label { display: block; margin-bottom: 1rem; }
  input, button { box-sizing: border-box; width: 100%; min-height: 44px; padding: 0 .75rem; font: inherit; }
  table { width: 100%; border-collapse: collapse; }
  caption { text-align: left; font-weight: 600; }
  th, td { padding: .5rem 0; border-bottom: 1px solid GrayText; }
  th { text-align: left; font: .875rem ui-monospace, monospace; }
  td { padding-left: 1rem; text-align: right; overflow-wrap: anywhere; }
`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderPage(title: string, bodyHtml: string): string {
  return `<!doctype html>
    <html lang="en">
      <meta charset="utf-8">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <title>${title} · Stand-in portal</title>
      <style>${STYLESHEET}</style>
      <header>Stand-in customer portal for development. Nothing here is real.</header>
      <main><h1>${title}</h1>${bodyHtml}</main>
    </html>`;
}

/** The form has no action, so it posts to the current URL and keeps the hand-off parameters. */
export function renderSignInPage(errorMessage?: string): string {
  return renderPage(
    'Sign in',
    `${errorMessage ? `<p role="alert"><strong>${errorMessage}</strong></p>` : ''}
    <form method="post">
      <label>E-mail <input name="email" type="email" autocomplete="username" required></label>
      <label>Password <input name="password" type="password" required></label>
      <button>Sign in</button>
    </form>
    <p>Test login: <code>${TEST_LOGIN.email}</code> with <code>${TEST_LOGIN.password}</code></p>`,
  );
}

function renderPrice(parameters: URLSearchParams): string {
  const rate = FICTIONAL_RATES_USD.get(parameters.get('containerType') ?? '');
  const quantity = Number(parameters.get('quantity'));
  if (!rate || !(quantity > 0)) return 'A price needs a valid containerType and quantity.';
  const total = (rate * quantity).toLocaleString('en-GB');
  return `<strong>USD ${total}</strong>. This price is invented and cannot be booked.`;
}

export function renderQuotePage(parameters: URLSearchParams): string {
  const rows = [...parameters].map(
    ([name, value]) =>
      `<tr><th scope="row">${escapeHtml(name)}</th><td>${escapeHtml(value)}</td></tr>`,
  );
  return renderPage(
    'Fictional quote',
    `<p>${renderPrice(parameters)}</p>
    <table><caption>Parameters from the app</caption>${rows.join('')}</table>`,
  );
}
