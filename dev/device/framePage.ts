import type { ClientRequest } from '../../src/journals/http/httpClient';

/** A page of the fake portal. Its frame has no URL, so navigation is redone through `loadPage`. */
export interface FramePage {
  document: Document;
  url: string;
  loadPage: (request: ClientRequest) => void;
}

function createFormRequest(form: HTMLFormElement, pageUrl: string): ClientRequest {
  const fields = [...new FormData(form)].map(([name, value]) => [name, String(value)]);
  return {
    url: new URL(form.getAttribute('action') ?? '', pageUrl).href,
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams(fields).toString(),
  };
}

export function interceptNavigation({ document, url, loadPage }: FramePage): void {
  document.addEventListener('submit', (event) => {
    event.preventDefault();
    loadPage(createFormRequest(event.target as HTMLFormElement, url));
  });
  document.addEventListener('click', (event) => {
    const target = (event.target as Element).closest('a')?.getAttribute('href');
    if (!target) return;
    event.preventDefault();
    loadPage({ url: new URL(target, url).href });
  });
}

/** Runs `script` with the `window` and `location` that it would see in a web view. */
export function runPageScript(
  { document, url, loadPage }: FramePage,
  script: string,
  postMessage: (message: string) => void,
): void {
  const navigateTo = (target: string) => loadPage({ url: new URL(target, url).href });
  const location = Object.assign(new URL(url), { assign: navigateTo, replace: navigateTo });
  Object.defineProperty(location, 'href', { get: () => url, set: navigateTo });

  const window = { document, location, ReactNativeWebView: { postMessage } };
  new Function('window', 'document', 'location', script)(window, document, location);
}
