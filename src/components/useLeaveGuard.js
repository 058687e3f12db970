import {useRef} from 'react';
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {confirm} from './confirm';

// Asks before typed text is left behind. Call the result once it is saved.
export default function useLeaveGuard(hasChanges) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(hasChanges, async ({data}) => {
    const question = {
      title: t('common.discardTitle'),
      text: t('common.discardText'),
      yes: t('common.discard'),
      danger: true,
    };
    if (saved.current || (await confirm(question))) {
      navigation.dispatch(data.action);
    }
  });
  return () => {
    saved.current = true;
  };
}
