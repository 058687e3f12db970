import Sound from 'react-native-sound';

let loading;

function load() {
  // A call is heard with the silent switch on, over any music.
  Sound.setCategory('Playback', true);
  return new Promise(resolve => {
    const sound = new Sound('chime.wav', Sound.MAIN_BUNDLE, error =>
      resolve(error ? null : sound),
    );
  });
}

// Resolves once the chime has started, or could not.
export async function playChime() {
  loading ??= load();
  const sound = await loading;
  sound?.setCurrentTime(0).play();
}
