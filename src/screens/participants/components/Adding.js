import {useState} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import Action from '../../../components/Action';
import {liveStyles} from '../../../components/live/styles/liveScreen';
import GuestForm from '../../../components/people/GuestForm';
import Sheet from '../../../components/Sheet';
import {participantStyles} from '../styles/participants';
import AddPlayers from './AddPlayers';

export default function Adding() {
  const {t} = useTranslation();
  const [open, setOpen] = useState(null);
  const close = () => setOpen(null);
  return (
    <View style={[liveStyles.list, participantStyles.adding]}>
      <Action
        kind="plain"
        label={t('desk.tools.pages.guest')}
        style={participantStyles.addButton}
        onPress={() => setOpen('guest')}
      />
      <Action
        label={t('participants.addPlayers')}
        style={participantStyles.addButton}
        onPress={() => setOpen('players')}
      />
      {open === 'guest' && (
        <Sheet title={t('desk.tools.pages.guest')} onClose={close}>
          <GuestForm onDone={close} />
        </Sheet>
      )}
      {open === 'players' && (
        <Sheet title={t('participants.addPlayers')} onClose={close}>
          <AddPlayers />
        </Sheet>
      )}
    </View>
  );
}
