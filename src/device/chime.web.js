import chimeUrl from '../assets/sounds/chime.wav';

// A browser refuses sound before the first tap; the call still shows.
export const playChime = () =>
  new window.Audio(chimeUrl).play().catch(() => {});
