import { range } from 'es-toolkit';

import { CONTRACT_SERVERS } from './contractServers';
import { deleteFirebaseApps } from './emulators';

const GRADE = { title: 'Zofia: nowa ocena', body: 'Matematyka: 5', isSilent: false };

afterEach(deleteFirebaseApps);

describe.each(CONTRACT_SERVERS)('browser links on %s', (_name, { createBackend, openBrowser }) => {
  let phone, browser;

  const expectRefusal = (promise, kind) => expect(promise).rejects.toMatchObject({ kind });

  beforeEach(async () => {
    phone = createBackend();
    browser = await openBrowser();
  });

  it('accepts a code in lower case with spaces and a hyphen', async () => {
    const typedCode = ` ${browser.code.slice(0, 4)} - ${browser.code.slice(4)} `.toLowerCase();

    const link = await phone.linkBrowser(typedCode);

    expect(link.isOwnComputer).toBe(false);
    expect(await phone.listBrowserLinks()).toEqual([link]);
  });

  it.each(['', 'ZZZZZZZZ', 'a/b', 'ŁĄKA'])('refuses the code "%s"', async (code) => {
    await expectRefusal(phone.linkBrowser(code), 'invalidCode');
  });

  it('refuses even the right code after five wrong ones', async () => {
    for (const index of range(5)) await expectRefusal(phone.linkBrowser(`${index}`), 'invalidCode');

    await expectRefusal(phone.linkBrowser(browser.code), 'tooManyAttempts');
  });

  it('refuses a sixth link', async () => {
    for (const { code } of await Promise.all(range(5).map(openBrowser))) {
      await phone.linkBrowser(code);
    }

    await expectRefusal(phone.linkBrowser(browser.code), 'tooManyLinks');
  });

  it('reports no browser when nothing is linked', async () => {
    expect(await phone.relayNotifications([GRADE])).toBe(0);
  });

  describe('with a linked browser', () => {
    let link;

    beforeEach(async () => {
      link = await phone.linkBrowser(browser.code);
    });

    it('refuses the code a second time', async () => {
      await expectRefusal(createBackend().linkBrowser(browser.code), 'invalidCode');
    });

    it('relays to every linked browser', async () => {
      const secondBrowser = await openBrowser();
      await phone.linkBrowser(secondBrowser.code);

      expect(await phone.relayNotifications([GRADE])).toBe(2);
      expect(await browser.getNotifications()).toEqual([GRADE]);
      expect(await secondBrowser.getNotifications()).toEqual([GRADE]);
    });

    it('relays a long list whole and in order', async () => {
      const notifications = range(45).map((index) => ({ ...GRADE, body: `Ocena ${index}` }));

      await phone.relayNotifications(notifications);

      expect(await browser.getNotifications()).toEqual(notifications);
    });

    it("marks the link as the user's own computer, and back", async () => {
      await phone.setOwnComputer(link.id, true);
      expect(await phone.listBrowserLinks()).toEqual([{ ...link, isOwnComputer: true }]);

      await phone.setOwnComputer(link.id, false);
      expect(await phone.listBrowserLinks()).toEqual([link]);
    });

    it('keeps the link away from another phone', async () => {
      const otherPhone = createBackend();

      await expectRefusal(otherPhone.setOwnComputer(link.id, true), 'linkNotFound');
      await otherPhone.unlinkBrowser(link.id);
      await otherPhone.unlinkAllBrowsers();

      expect(await otherPhone.listBrowserLinks()).toEqual([]);
      expect(await phone.listBrowserLinks()).toEqual([link]);
    });

    it.each([
      ['the phone unlinks it', () => phone.unlinkBrowser(link.id)],
      ['the phone unlinks all browsers', () => phone.unlinkAllBrowsers()],
      ['the user deletes their shared data', () => phone.deleteMySharedData()],
      ['the browser unlinks', () => browser.unlink()],
    ])('ends the link when %s', async (_description, unlink) => {
      await unlink();

      expect(await phone.listBrowserLinks()).toEqual([]);
      expect(await phone.relayNotifications([GRADE])).toBe(0);
    });

    it('accepts unlinking twice', async () => {
      await phone.unlinkBrowser(link.id);

      await expect(phone.unlinkBrowser(link.id)).resolves.toBeUndefined();
    });
  });
});
