import { PORTAL_ORIGIN } from '../api/hosts';

export const ACCESS_PATH = '/api/ap';
export const CONSENT_PATH = '/konto/zgody';

const CONSENT_POLL_INTERVAL_MS = 3000;

/**
 * Runs in the web view after each page load, and never operates a form.
 *
 * - The access page holds the tokens in `#ap`. The script posts them, but first displays the consent
 *   page, once, if the user still has to decide on a consent.
 * - The login and second-factor pages, whose paths start with `/logowanie`, are left alone.
 * - Any other page is left for the access page only after a background request shows that the user
 *   is signed in, so password recovery keeps working. The consent page stays until they consent.
 */
export const PORTAL_SCRIPT = `
(function () {
  var isPortal = location.origin === '${PORTAL_ORIGIN}';
  var path = location.pathname.toLowerCase();

  function readAccessPayload(page) {
    var input = page.querySelector('#ap');
    return input && input.value;
  }

  function isConsentPending(access) {
    return /"IsConsentAccepted"\\s*:\\s*false/.test(access);
  }

  function returnWhenSignedIn() {
    fetch('${ACCESS_PATH}')
      .then(function (response) { return response.text(); })
      .then(function (html) {
        var access = readAccessPayload(new DOMParser().parseFromString(html, 'text/html'));
        if (!access) return;
        if (path.indexOf('${CONSENT_PATH}') === 0 && isConsentPending(access)) {
          setTimeout(returnWhenSignedIn, ${CONSENT_POLL_INTERVAL_MS});
        } else {
          location.assign('${ACCESS_PATH}');
        }
      });
  }

  var access = readAccessPayload(document);
  if (!access) {
    if (isPortal && path !== '${ACCESS_PATH}' && path.indexOf('/logowanie') !== 0) returnWhenSignedIn();
  } else if (isPortal && isConsentPending(access) && !sessionStorage.getItem('isConsentShown')) {
    sessionStorage.setItem('isConsentShown', 'true');
    location.assign('${CONSENT_PATH}');
  } else {
    window.ReactNativeWebView.postMessage(access);
  }
})();
true;
`;
