import type { ClientRequest } from '../../src/journals/http/httpClient';

/** A page of the fake portal. Its frame has no URL, so navigation is redone through `loadPage`. */
export interface FramePage {
  document: Document;
  url: string;
  loadPage: (request: ClientRequest) => void;
  fetchText: (url: string) => Promise<string>;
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

/** Runs `script` with the globals that it would see in a web view. */
export function runPageScript(
  { document, url, loadPage, fetchText }: FramePage,
  script: string,
  postMessage: (message: string) => void,
): void {
  const resolveUrl = (target: string) => new URL(target, url).href;
  const navigateTo = (target: string) => loadPage({ url: resolveUrl(target) });
  const location = Object.assign(new URL(url), { assign: navigateTo, replace: navigateTo });

  const globals = {
    window: { ReactNativeWebView: { postMessage } },
    document,
    location,
    fetch: async (target: string) => new Response(await fetchText(resolveUrl(target))),
    // The frame's timers end with its page.
    setTimeout: (callback: () => void, delayMs: number) =>
      document.defaultView?.setTimeout(callback, delayMs),
  };
  new Function(...Object.keys(globals), script)(...Object.values(globals));
}
