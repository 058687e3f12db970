import {useEffect} from 'react';

// A sheet closes when its subject goes: say, another phone scores the game first.
export default function useCloseUnless(stillThere, onClose) {
  const gone = !stillThere;
  useEffect(() => {
    if (gone) {
      onClose();
    }
  }, [gone, onClose]);
}
