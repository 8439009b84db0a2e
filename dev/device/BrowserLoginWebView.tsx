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

  function loadPage(request: ClientRequest) {
    client.requestText({ ...request, shouldFollowRedirect: () => true }).then(({ url, body }) => {
      setPage(({ loadCount }) => ({ url, html: body, loadCount: loadCount + 1 }));
    }, props.onLoadError);
  }

  function handleFrameLoad({ currentTarget }: SyntheticEvent<HTMLIFrameElement>) {
    const document = currentTarget.contentDocument;
    if (!document) return;

    const framePage = { document, url: page.url, loadPage };
    interceptNavigation(framePage);
    props.onPageLoad(page.url);
    runPageScript(framePage, props.injectedScript, (message) => props.onMessage(message, page.url));
  }

  const loadStartPage = useEffectEvent((url: string) => loadPage({ url }));
  useEffect(() => loadStartPage(props.startUrl), [props.startUrl]);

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
