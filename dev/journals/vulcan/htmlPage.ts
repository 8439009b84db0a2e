import type { HttpResponse } from '../../../src/platform/network/sendRequest';

const STYLE = `
  body { margin: 0; background: #f3f5f8; color: #1b2430; font: 16px/1.45 system-ui, sans-serif; }
  header { padding: 14px 20px; background: #17406b; color: #fff; font-weight: 600; }
  main { max-width: 380px; margin: 0 auto; padding: 12px 20px 32px; }
  h1 { font-size: 22px; }
  label { display: block; margin: 16px 0 6px; font-weight: 600; }
  input, button { box-sizing: border-box; width: 100%; height: 48px; border-radius: 6px; font: inherit; }
  input { padding: 0 12px; border: 1px solid #76808e; }
  button { margin-top: 24px; border: 0; background: #17406b; color: #fff; font-weight: 600; }
  .message-error { padding: 12px; border-radius: 6px; background: #fde8e8; color: #9b1c1c; }`;

export function createHtmlResponse(title: string, content: string, status = 200): HttpResponse {
  return {
    status,
    headers: { 'content-type': 'text/html; charset=utf-8' },
    body: `<!DOCTYPE html>
<html lang="pl">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${STYLE}</style>
</head>
<body><header>Serwer testowy dziennika</header><main><h1>${title}</h1>${content}</main></body>
</html>`,
  };
}

export function createNotFoundPage(): HttpResponse {
  return createHtmlResponse('Nie znaleziono strony', '<p>Ten adres nie istnieje.</p>', 404);
}

export function createMaintenancePage(): HttpResponse {
  return createHtmlResponse('Przerwa techniczna', '<p>Trwa aktualizacja bazy danych.</p>');
}
