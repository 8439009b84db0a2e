import { onRequest } from 'firebase-functions/https';
import { info } from 'firebase-functions/logger';
import { defineString, projectID } from 'firebase-functions/params';
import { onSchedule } from 'firebase-functions/scheduler';
import { z } from 'zod';

import { defineCallable, FUNCTION_OPTIONS } from './callable';
import { allEvents, deleteMatches } from './database';
import { deleteExpiredData } from './expiredData';
import { issueLinkCode, MAX_LINK_COUNT, redeemLinkCode } from './linkCodes';
import { deletePhoneLinks, endLink, setLinkLifetime, storeRelayedItem } from './links';
import { renderPage } from './renderPage';

const webApiKey = defineString('WEB_API_KEY', {
  description: 'The API key of the Firebase web app, for the computer notification page',
});

const linkIdSchema = z.string().regex(/^[A-Za-z0-9]{1,128}$/);
const relayedItemSchema = z.object({ linkId: linkIdSchema, ciphertext: z.base64().max(200_000) });

let page: ReturnType<typeof renderPage> | undefined;

export const computer = onRequest(FUNCTION_OPTIONS, (request, response) => {
  page ??= renderPage({
    config: { apiKey: webApiKey.value(), projectId: projectID.value() },
    // The Functions emulator sets this variable to `host:port`.
    emulatorHost: process.env.FIRESTORE_EMULATOR_HOST?.split(':')[0],
  });
  response.set(page.headers);
  if (request.acceptsEncodings('gzip')) {
    response.set('Content-Encoding', 'gzip').send(page.gzippedHtml);
  } else {
    response.send(page.html);
  }
});

export const createLinkCode = defineCallable(
  z.object({ publicKey: z.base64().length(44) }),
  async (uid, { publicKey }, { rawRequest }) => ({
    code: await issueLinkCode(uid, publicKey, rawRequest.get('user-agent')),
  }),
);

export const linkBrowser = defineCallable(z.object({ code: z.string() }), (uid, { code }) =>
  redeemLinkCode(uid, code),
);

export const setOwnComputer = defineCallable(
  z.object({ linkId: linkIdSchema, isOwnComputer: z.boolean() }),
  (uid, { linkId, isOwnComputer }) => setLinkLifetime(uid, linkId, isOwnComputer),
);

export const unlinkBrowser = defineCallable(z.object({ linkId: linkIdSchema }), (uid, { linkId }) =>
  endLink(uid, linkId),
);

export const unlinkAllBrowsers = defineCallable(z.unknown(), deletePhoneLinks);

export const relayNotifications = defineCallable(
  z.object({ items: z.array(relayedItemSchema).max(MAX_LINK_COUNT) }),
  async (uid, { items }) => {
    await Promise.all(items.map((item) => storeRelayedItem(uid, item)));
  },
);

export const deleteMySharedData = defineCallable(z.unknown(), async (uid) => {
  await deletePhoneLinks(uid);
  return { eventCount: await deleteMatches(allEvents.where('authorUid', '==', uid)) };
});

export const cleanUpDaily = onSchedule(
  {
    ...FUNCTION_OPTIONS,
    schedule: 'every day 03:30',
    timeZone: 'Europe/Warsaw',
    timeoutSeconds: 1800,
  },
  async () => info('Deleted expired documents', await deleteExpiredData(new Date())),
);
