import i18next from 'i18next';

// "Offline · 2 pending", or the state alone when nothing waits.
export const pendingText = (state, pending) =>
  pending ? i18next.t('desk.sync.withPending', {state, pending}) : state;
