import {useTranslation} from 'react-i18next';
import Note from '../Note';

export default function Credit({place}) {
  const {t} = useTranslation();
  return place?.credit ? (
    <Note variant="bodySmall">
      {t('places.credit', {credit: place.credit})}
    </Note>
  ) : null;
}
