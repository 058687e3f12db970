import {useState} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {labelOf, playersIn, searchNames} from '../../../../rules/index.js';
import Choices from '../../../components/Choices';
import Note from '../../../components/Note';
import {layout} from '../../../components/styles/layout';
import {personName} from '../../../i18n/personName';
import exchanged from '../exchanged';
import SidePlaces from './SidePlaces';

export default function Positions({board, sides, onChange}) {
  const {t} = useTranslation();
  const [liftedId, setLiftedId] = useState(null);
  const inGame = playersIn(sides);
  const others = searchNames(board, '')
    .matches.filter(
      ({id, status}) => status !== 'absent' && !inGame.includes(id),
    )
    .map(({id, label}) => ({value: id, label}));

  function choose(id) {
    if (liftedId) {
      onChange(exchanged(sides, liftedId, id));
    }
    setLiftedId(liftedId ? null : id);
  }

  return (
    <>
      <Note>{t('history.positionsHint')}</Note>
      <View style={layout.row}>
        {['A', 'B'].map(side => (
          <SidePlaces
            key={side}
            board={board}
            side={side}
            ids={sides[`side${side}`]}
            liftedId={liftedId}
            onPress={choose}
          />
        ))}
      </View>
      {liftedId && others.length > 0 && (
        <Choices
          label={t('history.replaceWith', {
            name: personName(labelOf(board, liftedId)),
          })}
          options={others}
          onChange={choose}
        />
      )}
    </>
  );
}
