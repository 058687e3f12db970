import useSessionId from '../../boardMode/useSessionId';
import {LiveBoardProvider} from '../../sync';
import BoardFrame from './components/BoardFrame';
import Sheets from './sheets';

export default function Board() {
  const sessionId = useSessionId();
  return (
    <LiveBoardProvider key={sessionId} sessionId={sessionId}>
      <Sheets>
        <BoardFrame />
      </Sheets>
    </LiveBoardProvider>
  );
}
