import {InAppBrowser} from 'react-native-inappbrowser-reborn';
import {openSignInSheet} from './signInSheet';

test('the return link’s parameters are decoded, without its fragment', async () => {
  InAppBrowser.openAuth.mockResolvedValueOnce({
    type: 'success',
    url: 'pegboard://oauth?code=a%2Bb&state=1#_=_',
  });
  expect(await openSignInSheet('https://club.example.org/start')).toEqual({
    code: 'a+b',
    state: '1',
  });
});

test('a closed sheet gives null', async () => {
  expect(await openSignInSheet('https://club.example.org/start')).toBeNull();
});
