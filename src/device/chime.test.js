import Sound from 'react-native-sound';
import {playChime} from './chime';

test('the chime loads once, plays each time, and ignores the silent switch', async () => {
  await playChime();
  await playChime();
  expect(Sound.played.mock.calls).toEqual([['chime.wav'], ['chime.wav']]);
  expect(Sound.setCategory.mock.calls).toEqual([['Playback', true]]);
});
