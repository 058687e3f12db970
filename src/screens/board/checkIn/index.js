import {useViewer} from '../../../sync';
import DoorCheckIn from './components/DoorCheckIn';
import OwnCheckIn from './components/OwnCheckIn';

export default function CheckInSheet({onClose}) {
  const CheckIn = useViewer().isOrganiser ? DoorCheckIn : OwnCheckIn;
  return <CheckIn onClose={onClose} />;
}
