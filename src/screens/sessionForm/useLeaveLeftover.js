import {useEffect, useState} from 'react';
import {
  getFocusedRouteNameFromRoute,
  useNavigation,
  useRoute,
} from '@react-navigation/native';

// A browser's history keeps the steps of a form that has closed, without their
// answers. Opening on such a step leaves the form again; the result says so.
export default function useLeaveLeftover() {
  const navigation = useNavigation();
  const route = useRoute();
  const [isLeftover] = useState(() =>
    Boolean(getFocusedRouteNameFromRoute(route)),
  );
  useEffect(() => {
    if (isLeftover) {
      navigation.goBack();
    }
  }, [isLeftover, navigation]);
  return isLeftover;
}
