import { useEffect, useEffectEvent, useState, type SyntheticEvent } from 'react';
import { CookieJar } from 'tough-cookie';

import { createHttpClientFactory } from '../../src/journals/http/createHttpClientFactory';
import type { ClientRequest } from '../../src/journals/http/httpClient';
import type { LoginWebViewProps } from '../../src/platform/webLogin/loginWebView';
import { browserSendRequest } from './browserSendRequest';
import { interceptNavigation, runPageScript } from './framePage';

function createPageClient() {
  // The fake journals reject every host that they do not simulate.
  return createHttpClientFactory(browserSendRequest)({
    cookieJar: new CookieJar(),
    isHostAllowed: () => true,
  });
}

/** Fetches the fake portal's pages as data and shows them in a frame. */
export function BrowserLoginWebView(props: LoginWebViewProps) {
  const [client] = useState(createPageClient);
  const [page, setPage] = useState({ url: '', html: '', loadCount: 0 });

  function sendRequest(request: ClientRequest) {
    return client.requestText({ ...request, shouldFollowRedirect: () => true });
  }

  function loadPage(request: ClientRequest) {
    sendRequest(request).then(({ url, body }) => {
      setPage(({ loadCount }) => ({ url, html: body, loadCount: loadCount + 1 }));
    }, props.onLoadError);
  }

  function handleFrameLoad({ currentTarget }: SyntheticEvent<HTMLIFrameElement>) {
    const document = currentTarget.contentDocument;
    if (!document) return;

    const fetchText = async (url: string) => (await sendRequest({ url })).body;
    const framePage = { document, url: page.url, loadPage, fetchText };
    interceptNavigation(framePage);
    props.onPageLoad(page.url);
    runPageScript(framePage, props.injectedScript, (message) => props.onMessage(message, page.url));
  }

  const loadStartPage = useEffectEvent((url: string) => loadPage({ url }));
  useEffect(() => loadStartPage(props.startUrl), [props.startUrl]);
  // The frame shares the tab's session storage, which an incognito web view would discard.
  useEffect(() => () => sessionStorage.clear(), []);

  if (page.loadCount === 0) return null;
  return (
    <iframe
      key={page.loadCount}
      title="Login page"
      srcDoc={page.html}
      style={{ flex: 1, width: '100%', border: 0, background: 'white' }}
      onLoad={handleFrameLoad}
    />
  );
}
