import {useBoard} from '../../sync';
import Screen from '../Screen';
import ConnectionStrip from './ConnectionStrip';
import NoBoard from './NoBoard';

export default function LoadedScreen({title, children}) {
  const loaded = useBoard(Boolean);
  // The key takes open sheets away in the same render as a deleted board.
  return (
    <Screen key={loaded} title={title} scroll={false}>
      <ConnectionStrip />
      {loaded ? children : <NoBoard />}
    </Screen>
  );
}
