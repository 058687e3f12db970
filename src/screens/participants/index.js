import {useTranslation} from 'react-i18next';
import LiveScreen from '../../components/live/LiveScreen';
import People from './components/People';

export default function Participants() {
  const {t} = useTranslation();
  return (
    <LiveScreen title={t('participants.title')}>
      <People />
    </LiveScreen>
  );
}
