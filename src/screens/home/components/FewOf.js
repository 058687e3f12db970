import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Action from '../../../components/Action';

const FEW = 3;

// The first few of a list, so that the sections under it stay in reach.
export default function FewOf({items, render}) {
  const {t} = useTranslation();
  const [opened, setOpened] = useState(false);
  const all = opened || items.length <= FEW + 1;
  return (
    <>
      {(all ? items : items.slice(0, FEW)).map(render)}
      {!all && (
        <Action
          kind="text"
          icon="chevron-down"
          label={t('home.more', {count: items.length - FEW})}
          onPress={() => setOpened(true)}
        />
      )}
    </>
  );
}
