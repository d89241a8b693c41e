import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

/** Renders the element that `createPage` resolves to, or the reason that it failed. */
export function renderPage(createPage: () => Promise<ReactElement>): void {
  const root = createRoot(document.querySelector('#root') ?? document.body);
  createPage().then(
    page => root.render(page),
    (error: unknown) => {
      root.render(<p role="alert">{String(error)}</p>);
      reportError(error);
    },
  );
}
