import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import {
  EMULATOR_PORTS,
  getBrowserPageUrl,
  type FirebaseProject,
} from '../../src/platform/cloud/firebaseProject';

const GOOGLE_API_ORIGINS = [
  'https://identitytoolkit.googleapis.com',
  'https://securetoken.googleapis.com',
  'https://firestore.googleapis.com',
];

const toHashSource = (text: string) =>
  `'sha256-${createHash('sha256').update(text).digest('base64')}'`;

function getApiOrigins(project: FirebaseProject): string[] {
  const { emulatorHost } = project;
  return emulatorHost
    ? Object.values(EMULATOR_PORTS).map((port) => `http://${emulatorHost}:${port}`)
    : [...GOOGLE_API_ORIGINS, new URL(getBrowserPageUrl(project)).origin];
}

/** Returns the page as one document, with the script, styles and font that the build produced. */
export function renderPage(project: FirebaseProject) {
  const script = readFileSync(join(__dirname, 'page.js'), 'utf8');
  const styles = readFileSync(join(__dirname, 'page.css'), 'utf8');
  const icon = readFileSync(join(__dirname, 'icon.svg'), 'base64');

  const contentSecurityPolicy = [
    "default-src 'none'",
    `script-src ${toHashSource(script)}`,
    `style-src ${toHashSource(styles)}`,
    `connect-src ${getApiOrigins(project).join(' ')}`,
    'font-src data:',
    'img-src data:',
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');

  const html = `<!doctype html>
<html lang="pl">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Kajet</title>
<link rel="icon" href="data:image/svg+xml;base64,${icon}">
<style>${styles}</style>
</head>
<body data-project="${encodeURIComponent(JSON.stringify(project))}">
<noscript>Włącz JavaScript, aby połączyć komputer. Turn on JavaScript to link this computer.</noscript>
<script>${script}</script>
</body>
</html>`;

  return {
    html,
    gzippedHtml: gzipSync(html),
    headers: {
      'Content-Type': 'text/html; charset=utf-8',
      'Content-Security-Policy': contentSecurityPolicy,
      // Also keeps the list of notifications out of the back-forward cache.
      'Cache-Control': 'no-store',
      'Referrer-Policy': 'strict-origin',
      'X-Content-Type-Options': 'nosniff',
    },
  };
}
