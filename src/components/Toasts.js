import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useOverlayStyles} from './styles/overlay';
import {MOST_TOASTS_SHOWN, useToasts} from './toast';
import Toast from './Toast';

// At the top, clear of the keyboard, sheets and each screen's main button.
export default function Toasts() {
  const styles = useOverlayStyles();
  const {top} = useSafeAreaInsets();
  const toasts = useToasts(state => state.toasts);
  return (
    <View style={[styles.toasts, {marginTop: top}]}>
      {toasts.slice(-MOST_TOASTS_SHOWN).map(toast => (
        <Toast key={toast.id} {...toast} />
      ))}
    </View>
  );
}
