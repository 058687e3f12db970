import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {STEPS} from '../steps';
import {useStepStyles} from '../styles/step';

export default function Progress({step}) {
  const {t} = useTranslation();
  const styles = useStepStyles();
  const number = STEPS.indexOf(step) + 1;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('sessionForm.progress', {number, of: STEPS.length})}
      style={styles.progress}>
      {STEPS.map((name, index) => (
        <View
          key={name}
          style={[styles.notch, index < number && styles.reached]}
        />
      ))}
    </View>
  );
}
