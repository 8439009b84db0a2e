import { escape } from 'es-toolkit';

import type { HttpResponse } from '../../../../src/platform/network/sendRequest';
import { createHtmlResponse } from '../htmlPage';

export interface FormPage {
  action: string;
  antiForgeryToken: string;
  errorText?: string;
}

function renderForm({ action, antiForgeryToken, errorText }: FormPage, fields: string): string {
  return `${errorText ? `<p class="message-error" role="alert">${errorText}</p>` : ''}
<form id="form1" method="post" action="${escape(action)}">
<input type="hidden" name="__RequestVerificationToken" value="${escape(antiForgeryToken)}">
${fields}
</form>`;
}

export function createLoginPage(page: FormPage, userName = ''): HttpResponse {
  const fields = `<label for="UserName">Login lub e-mail</label>
<input id="UserName" name="UserName" autocapitalize="none" value="${escape(userName)}" required>
<label for="Password">Hasło</label>
<input id="Password" name="Password" type="password" required>
<input type="hidden" name="captcha-response" value="">
<button id="btLogOn" type="submit">Zaloguj się</button>`;
  return createHtmlResponse('Logowanie do eduVULCAN', renderForm(page, fields));
}

export function createSecondFactorPage(page: FormPage): HttpResponse {
  const fields = `<label for="Token">Kod z aplikacji uwierzytelniającej</label>
<input id="Token" name="Token" inputmode="numeric" autocomplete="one-time-code" required>
<button type="submit">Potwierdź</button>`;
  return createHtmlResponse('Logowanie dwuskładnikowe', renderForm(page, fields));
}

export function createConsentPage(page: FormPage): HttpResponse {
  const fields = `<p>Aby korzystać z dziennika, zaakceptuj regulamin usługi.</p>
<button type="submit">Akceptuję</button>`;
  return createHtmlResponse('Zgody', renderForm(page, fields));
}

export function createHomePage(firstName: string): HttpResponse {
  return createHtmlResponse('Twoje konto', `<p>Dzień dobry, ${escape(firstName)}.</p>`);
}

export function createApPage(apValue: string): HttpResponse {
  // The real portal puts single quotes around the attributes of this input.
  const input = `<input id='ap' type='hidden' value='${escape(apValue)}' />`;
  return createHtmlResponse('Zalogowano', input);
}
