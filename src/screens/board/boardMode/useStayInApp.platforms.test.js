import {BackHandler, Platform} from 'react-native';
import {renderHook} from '@testing-library/react-native';
import useStayInApp from './useStayInApp';

jest.mock('@react-navigation/native', () => ({
  useFocusEffect: effect => require('react').useEffect(effect, [effect]),
}));

test("Android's Back is swallowed only while the board is locked", () => {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, each) => {
    listeners.add(each);
    return {remove: () => listeners.delete(each)};
  });
  const isSwallowed = () => [...listeners].some(listener => listener());

  const {rerender} = renderHook(useStayInApp, {initialProps: true});
  expect(isSwallowed()).toBe(Platform.OS === 'android');
  rerender(false);
  expect(isSwallowed()).toBe(false);
});
