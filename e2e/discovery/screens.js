import {field, tap} from '../support/actions.js';
import {seeNames} from '../support/eventually.js';

export async function findPlace(scope, text) {
  await field(scope, 'Postcode or town').fill(text);
  await tap(scope, 'Find');
}

export const listed = page =>
  page.getByTestId('sessions').getByRole('button', {name: /\d\d:\d\d–/});

// Waits until Discover lists just these titles, in this order.
export const seeListed = (page, titles) => seeNames(listed(page), titles);

export const stored = page =>
  page.evaluate(() => JSON.stringify({...localStorage}));

export const path = pathname => url => url.pathname === pathname;
