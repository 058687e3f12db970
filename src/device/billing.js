import {TEST_RECEIPT} from '../../rules/input/accounts.js';
import {remembered} from './remembered';

const TEST_PURCHASE = {receipt: TEST_RECEIPT};
const purchased = remembered('proPurchased');

// The gateway with no store behind it. A server honours its receipt only in
// demo or test mode. A store's gateway would replace this object.
export const billingGateway = {
  getProduct: async () => ({id: 'pro', price: null, isTest: true}),

  async purchase() {
    purchased.set('yes');
    return TEST_PURCHASE;
  },

  restore: async () => (purchased.get() ? TEST_PURCHASE : null),
};
