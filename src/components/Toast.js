import {useEffect} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';
import {useColors} from '../theme';
import Action from './Action';
import IconAction from './IconAction';
import {useOverlayStyles} from './styles/overlay';
import {dismissToast} from './toast';
import useAnnouncement from './useAnnouncement';

const READING_MS = 6000;
const DECIDING_MS = 12000;

export default function Toast({id, text, action}) {
  const {t} = useTranslation();
  const styles = useOverlayStyles();
  const colors = useColors();

  useAnnouncement(text);
  useEffect(() => {
    const timer = setTimeout(
      () => dismissToast(id),
      action ? DECIDING_MS : READING_MS,
    );
    return () => clearTimeout(timer);
  }, [id, action]);

  function act() {
    dismissToast(id);
    action.onPress();
  }

  return (
    <View role="alert" style={styles.toast}>
      <Text variant="bodyLarge" style={styles.toastText}>
        {text}
      </Text>
      {action && <Action kind="wood" label={action.label} onPress={act} />}
      <IconAction
        icon="close"
        label={t('common.dismiss')}
        color={colors.onPeg}
        onPress={() => dismissToast(id)}
      />
    </View>
  );
}
