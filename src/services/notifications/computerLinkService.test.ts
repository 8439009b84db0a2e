import { createFakeCloudServer } from '../../../test/fakes/fakeCloud';
import { installSchoolDayClock } from '../../../test/support/clock';
import {
  changeSettings,
  createSyncedPhone,
  getNotificationTitles,
} from '../../../test/support/syncedPhone';
import { selectLinkedBrowserCount } from '../../store/notifications/notificationSelectors';

const RELAYED_GRADE = { title: 'Zofia · New grade', body: 'Matematyka: 5', isSilent: false };

let server, cloud, browser, phone, zofia;

const getLinkCount = () => selectLinkedBrowserCount(phone.store.getState());

async function syncNewGrade() {
  zofia.addGrade({ subject: 'Matematyka', value: '5' });
  await phone.syncProfiles();
  await phone.services.computerLinks.waitForRelays();
}

installSchoolDayClock();

beforeEach(async () => {
  server = createFakeCloudServer();
  cloud = server.createBackend();
  browser = server.openBrowser();
  ({ phone, zofia } = await createSyncedPhone({ cloud }));
  changeSettings(phone, { nightSilence: false });
});

it('makes no link request when no browser is linked', async () => {
  const requests = ['relayNotifications', 'listBrowserLinks', 'unlinkAllBrowsers'].map((name) =>
    jest.spyOn(cloud, name),
  );
  await syncNewGrade();
  await phone.services.computerLinks.unlinkAllBrowsers();
  requests.forEach((request) => expect(request).not.toHaveBeenCalled());
});

it('finds a link whose response was lost', async () => {
  cloud.setResponseLost(true);
  await expect(phone.services.computerLinks.linkBrowser(browser.code)).rejects.toThrow();
  cloud.setResponseLost(false);
  await phone.services.computerLinks.refreshLinks();
  expect(getLinkCount()).toBe(1);
});

async function removeLastProfileOffline() {
  cloud.setOnline(false);
  const unlinkAllBrowsers = jest.spyOn(phone.services.computerLinks, 'unlinkAllBrowsers');
  await phone.services.accounts.removeProfile(phone.store.getState().accounts.profiles[0].id);
  await unlinkAllBrowsers.mock.results[0].value;
  cloud.setOnline(true);
}

describe('with a linked browser', () => {
  beforeEach(() => phone.services.computerLinks.linkBrowser(browser.code));

  it('relays a notification once, also after a restart', async () => {
    phone = await phone.restart();
    await syncNewGrade();
    await phone.syncProfiles();
    expect(browser.notifications).toEqual([RELAYED_GRADE]);
  });

  it('relays silently during night silence', async () => {
    changeSettings(phone, { nightSilence: true, luckyPopup: false });
    jest.setSystemTime(new Date(2027, 0, 14, 23, 0));
    await syncNewGrade();
    expect(browser.notifications).toContainEqual({ ...RELAYED_GRADE, isSilent: true });
  });

  it('relays when the phone itself may not notify', async () => {
    phone.device.notifications.permission = 'denied';
    await syncNewGrade();
    expect(browser.notifications).toEqual([RELAYED_GRADE]);
  });

  it('notifies on the phone and keeps the link when the relay fails', async () => {
    cloud.setOnline(false);
    await syncNewGrade();
    expect(getNotificationTitles(phone)).toEqual([RELAYED_GRADE.title]);
    expect(getLinkCount()).toBe(1);
  });

  it('ends the sync without waiting for the relay', async () => {
    const relay = jest.spyOn(cloud, 'relayNotifications').mockReturnValue(new Promise(() => null));
    zofia.addGrade({ subject: 'Matematyka', value: '5' });
    await phone.syncProfiles();
    expect(relay).toHaveBeenCalledWith([RELAYED_GRADE]);
  });

  it('forgets an own computer that unlinked itself at the next relay', async () => {
    const [link] = await cloud.listBrowserLinks();
    await phone.services.computerLinks.setOwnComputer(link.id, true);
    browser.unlink();
    await syncNewGrade();
    expect(getLinkCount()).toBe(0);
  });

  it('forgets an ended temporary link at the next sync', async () => {
    browser.unlink();
    await phone.syncProfiles();
    await phone.services.computerLinks.waitForRelays();
    expect(getLinkCount()).toBe(0);
  });

  it('knows no link after the shared data is deleted', async () => {
    await phone.services.sharing.deleteMySharedData();
    phone = await phone.restart();
    expect(getLinkCount()).toBe(0);
  });

  it('ignores a list of links that is older than the deletion of the shared data', async () => {
    const staleLinks = await cloud.listBrowserLinks();
    jest.spyOn(cloud, 'listBrowserLinks').mockImplementation(async () => {
      await phone.services.sharing.deleteMySharedData();
      return staleLinks;
    });
    await phone.services.computerLinks.refreshLinks();
    expect(getLinkCount()).toBe(0);
  });

  it('unlinks on reconnect after the last profile was removed offline', async () => {
    const stopRetrying = phone.services.computerLinks.startUnlinkRetries();
    await removeLastProfileOffline();

    phone.device.connectivity.setIsOnline(true);
    await phone.services.computerLinks.waitForRelays();

    expect(browser.isLinked()).toBe(false);
    stopRetrying();
  });

  it('unlinks at the next start after the last profile was removed offline', async () => {
    await removeLastProfileOffline();
    const { computerLinks } = (await phone.restart()).services;

    const stopRetrying = computerLinks.startUnlinkRetries();
    await computerLinks.waitForRelays();

    expect(browser.isLinked()).toBe(false);
    stopRetrying();
  });

  it('completes an offline unlink of all browsers before it relays again', async () => {
    cloud.setOnline(false);
    await phone.services.computerLinks.unlinkAllBrowsers();
    cloud.setOnline(true);
    phone = await phone.restart();
    await phone.services.computerLinks.linkBrowser(server.openBrowser().code);
    await syncNewGrade();
    expect(browser.isLinked()).toBe(false);
    expect(browser.notifications).toEqual([]);
  });
});
