import { screen } from '@testing-library/react-native';
import type { PurchaseResult } from '../../app/src/adapters/entitlement-service';
import { createFakeEntitlementService } from '../../dev/entitlement-fake';
import { createNumberedLibrary } from '../support/create-numbered-library';
import { renderTestApp } from '../support/render-test-app';
import { findControl, pressControl } from '../support/screen-actions';
import { startTestServer } from '../support/test-server';

async function renderWithServer(entitlementService = createFakeEntitlementService('active')) {
  return renderTestApp({
    accounts: [await startTestServer({ library: createNumberedLibrary(1, 2) })],
    entitlementService,
  });
}

it('shows the Paywall when expired, and opens Home after a restore', async () => {
  await renderWithServer(createFakeEntitlementService('expired'));
  await screen.findByText('Your subscription has ended');

  await pressControl('Restore purchase');

  expect(await screen.findByText('Recently added')).toBeOnTheScreen();
});

it('leads from the offer to Server List on first launch', async () => {
  await renderTestApp({ entitlementService: createFakeEntitlementService('none') });
  await screen.findByText('14 days free, then €14.99 a year');

  await pressControl('Start free trial');

  expect(await findControl('Add server')).toBeOnTheScreen();
});

it.each<[PurchaseResult, RegExp]>([
  [{ type: 'refused', storeMessage: 'Card declined.' }, /Card declined\./],
  [{ type: 'cancelled' }, /was cancelled/],
  [{ type: 'pending' }, /waiting for confirmation/],
  [{ type: 'storeUnavailable' }, /store is not available/],
])('explains the purchase result %j', async (result, expectedMessage) => {
  await renderTestApp({
    entitlementService: { ...createFakeEntitlementService('none'), startTrial: () => Promise.resolve(result) },
  });

  await pressControl('Start free trial');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('offers a retry when the store has no offer', async () => {
  const service = createFakeEntitlementService('none');
  const getOffer = jest.fn(service.getOffer).mockRejectedValueOnce(new Error('The store is offline'));
  await renderTestApp({ entitlementService: { ...service, getOffer } });

  await pressControl('Try again');

  expect(await findControl('Start free trial')).toBeOnTheScreen();
});

it('ignores the notification play button after expiry', async () => {
  const app = await renderWithServer();
  await app.playAlbum('Album 1');
  app.entitlementService.setState('expired');
  await screen.findByText('Your subscription has ended');

  app.adapters.audioEngine.sendRemoteCommand({ type: 'play' });
  await app.adapters.waitForIdle();

  expect(app.adapters.audioEngine.getPlayingTitle()).toBeNull();
});

it('asks the user to go online from the fifth day without a confirmation', async () => {
  const { adapters } = await renderWithServer();

  adapters.clock.shiftWallClock(5.5 * 24 * 60 * 60_000);
  adapters.appStateMonitor.setState('foreground');

  expect(await screen.findByText('Go online within 2 days to confirm your subscription.')).toBeOnTheScreen();
});
