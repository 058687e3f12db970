import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import LinkRow from '../../../components/LinkRow';
import Photo from '../../../components/Photo';
import Row from '../../../components/Row';

export default function Person({person: {userId, name, photoUrl}, detail}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const title = name || t('common.formerPlayer');
  const row = {title, detail, start: <Photo url={photoUrl} name={title} />};
  return userId ? (
    <LinkRow {...row} onPress={() => navigation.push('Profile', {userId})} />
  ) : (
    <Row {...row} />
  );
}
