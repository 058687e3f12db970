import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Action from './Action';

// Draws `atATime` items with `children(item, index)`, and more on request.
export default function LongList({items, atATime, children}) {
  const {t} = useTranslation();
  const [shown, setShown] = useState(atATime);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {shown < items.length && (
        <Action
          kind="text"
          label={t('common.showMore')}
          onPress={() => setShown(shown + atATime)}
        />
      )}
    </>
  );
}
