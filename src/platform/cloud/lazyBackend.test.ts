import { createFakeCloudServer } from '../../../test/fakes/fakeCloud';
import { createLazyBackend } from './lazyBackend';

function setUpBackend() {
  const backend = createFakeCloudServer().createBackend();
  const loadBackend = jest.fn(async () => backend);
  return { backend, loadBackend, lazyBackend: createLazyBackend('https://page.test', loadBackend) };
}

it('loads nothing before the first call', () => {
  const { lazyBackend, loadBackend } = setUpBackend();

  expect(lazyBackend.browserPageUrl).toBe('https://page.test');
  expect(loadBackend).not.toHaveBeenCalled();
});

it('loads the backend once', async () => {
  const { backend, lazyBackend, loadBackend } = setUpBackend();

  const results = await Promise.all([lazyBackend.signIn(), lazyBackend.listBrowserLinks()]);

  expect(results).toEqual([backend.uid, []]);
  expect(loadBackend).toHaveBeenCalledTimes(1);
});

it('does not start a subscription that ended while the backend was loading', async () => {
  const { backend, lazyBackend } = setUpBackend();
  const subscribeSpy = jest.spyOn(backend, 'subscribeToClass');

  lazyBackend.subscribeToClass('class', { onEvents: jest.fn(), onError: jest.fn() })();
  await lazyBackend.signIn();

  expect(subscribeSpy).not.toHaveBeenCalled();
});
