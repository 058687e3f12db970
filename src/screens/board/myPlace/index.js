import {statusOf} from '../../../../rules/index.js';
import {useBoard, useViewer} from '../../../sync';
import useArrangement from '../useArrangement';
import MyCard from './components/MyCard';
import PairRequest from './components/PairRequest';

const IN_THE_HALL = ['waiting', 'playing', 'away'];

// "When am I on?" belongs on a person's own device: a player's, or the phone of
// an organiser who is playing too.
export default function MyPlace() {
  const {userId, isOrganiser, isBoard, readOnly} = useViewer();
  const {tablet} = useArrangement();
  const here = useBoard(board => IN_THE_HALL.includes(statusOf(board, userId)));
  const ended = useBoard(board => board.state === 'ended');
  const shared = isBoard || readOnly || (isOrganiser && (tablet || !here));
  if (ended || shared) {
    return null;
  }
  return (
    <>
      <MyCard id={userId} here={here} />
      <PairRequest id={userId} />
    </>
  );
}
