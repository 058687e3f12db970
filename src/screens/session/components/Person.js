import {useNavigation} from '@react-navigation/native';
import LinkRow from '../../../components/LinkRow';
import Photo from '../../../components/Photo';
import Row from '../../../components/Row';
import {personName} from '../../../i18n/personName';

export default function Person({person: {userId, name, photoUrl}, detail}) {
  const navigation = useNavigation();
  const title = personName(name);
  const row = {title, detail, start: <Photo url={photoUrl} name={title} />};
  return userId ? (
    <LinkRow {...row} onPress={() => navigation.push('Profile', {userId})} />
  ) : (
    <Row {...row} />
  );
}
