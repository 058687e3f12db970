import {useState} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {searchNames} from '../../../../../rules/index.js';
import {MAX_NAME_LENGTH} from '../../../../../rules/input/fields.js';
import Action from '../../../../components/Action';
import Note from '../../../../components/Note';
import {NAME_INPUT} from '../../../../components/people/NameFields';
import {isHere} from '../../../../components/people/statuses';
import {layout} from '../../../../components/styles/layout';
import TextField from '../../../../components/TextField';
import {useBoard} from '../../../../sync';
import {useNameStyles} from '../styles/names';
import NamePeg from './NamePeg';

const MOST_SHOWN = 12;

export default function NameSearch({onChoose}) {
  const {t} = useTranslation();
  const styles = useNameStyles();
  const [text, setText] = useState('');
  const {matches, guestName} = searchNames(useBoard(), text);
  // Those already here show only to someone who types their name.
  const offered = matches.filter(match => guestName || !isHere(match.status));
  const addGuest = () => onChoose({name: guestName});

  function chooseTheOnlyOne() {
    if (offered.length === 1) {
      onChoose(offered[0]);
    } else if (offered.length === 0 && guestName) {
      addGuest();
    }
  }

  return (
    <>
      <TextField
        label={t('desk.checkIn.yourName')}
        value={text}
        maxLength={MAX_NAME_LENGTH}
        autoFocus={offered.length === 0 || offered.length > MOST_SHOWN}
        onChangeText={setText}
        onSubmitEditing={chooseTheOnlyOne}
        {...NAME_INPUT}
      />
      <View style={styles.results}>
        <View style={layout.wrap}>
          {offered.slice(0, MOST_SHOWN).map(match => (
            <NamePeg key={match.id} match={match} onPress={onChoose} />
          ))}
        </View>
        {guestName ? (
          <Action
            kind={offered.length > 0 ? 'plain' : 'main'}
            icon="account-plus"
            label={t('desk.checkIn.asGuest', {name: guestName})}
            onPress={addGuest}
          />
        ) : (
          <Note>
            {t(offered.length ? 'desk.checkIn.tapOrType' : 'desk.checkIn.type')}
          </Note>
        )}
      </View>
    </>
  );
}
