import {useColors} from '../theme';
import IconAction from './IconAction';

export default function HeaderAction(props) {
  return <IconAction color={useColors().onWood} {...props} />;
}
