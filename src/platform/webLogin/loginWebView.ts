import type { ComponentType } from 'react';

export interface LoginWebViewProps {
  startUrl: string;
  injectedScript: string;
  /** `pageUrl` is the URL of the page that posted `message`. */
  onMessage: (message: string, pageUrl: string) => void;
  onPageLoad: (pageUrl: string) => void;
  onLoadError: () => void;
}

/** A web view that starts without cookies and leaves none. */
export type LoginWebView = ComponentType<LoginWebViewProps>;
