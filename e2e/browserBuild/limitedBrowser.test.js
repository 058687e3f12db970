import assert from 'node:assert/strict';
import {test} from 'node:test';
import {pick} from '../board/moves.js';
import {openNight} from '../board/night.js';
import {field, see} from '../support/actions.js';
import {
  TABLET,
  accountOf,
  launchBrowser,
  openDevice,
} from '../support/browser.js';
import {signInThrough} from '../support/signIn.js';
import {useStage} from '../support/stage.js';

const stage = useStage();

test('the board runs over plain HTTP', async t => {
  // A browser trusts localhost as it does HTTPS, so the server gets a name.
  const browser = await launchBrowser(
    '--host-resolver-rules=MAP hall.test 127.0.0.1',
    '--no-proxy-server',
  );
  t.after(() => browser.close());
  const night = await openNight(stage, {players: 4});
  const page = await openDevice(browser, {
    baseURL: stage.url.replace('127.0.0.1', 'hall.test'),
    account: accountOf(night.host),
    size: TABLET,
    voice: false,
    serviceWorkers: 'allow',
  });
  const errors = [];
  page.on('pageerror', error => errors.push(error.message));
  await page.goto(`/board/${night.id}`);
  assert.equal(await page.evaluate(() => window.isSecureContext), false);

  await pick(page, 'Ben', 'Cara', 'Dev');
  await night.until(board => board.games.length === 1);
  assert.deepEqual(errors, []);
});

function blockStorage() {
  Object.defineProperty(window, 'localStorage', {
    get() {
      throw new DOMException('Access is denied', 'SecurityError');
    },
  });
}

test('with storage blocked the app opens, and says what it cannot keep', async () => {
  const page = await stage.open(null, '/', {
    prepare: context => context.addInitScript(blockStorage),
  });
  await signInThrough(stage, page, 'ana@example.test');
  await see(page, 'This device could not store that.');
  await field(page, 'Your name').waitFor();
});
