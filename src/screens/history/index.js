import {useTranslation} from 'react-i18next';
import LiveScreen from '../../components/live/LiveScreen';
import Games from './components/Games';

export default function History() {
  const {t} = useTranslation();
  return (
    <LiveScreen title={t('history.title')}>
      <Games />
    </LiveScreen>
  );
}
