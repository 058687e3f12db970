import {keepToolsOpen} from '../../boardMode/tools';
import useSessionId from '../../boardMode/useSessionId';
import {LiveBoardProvider} from '../../sync';
import LoadedScreen from './LoadedScreen';
import {liveStyles} from './styles/liveScreen';
import TouchWatcher from './TouchWatcher';

// A screen about the route's session, whose children show once its board is known.
export default function LiveScreen(props) {
  return (
    <LiveBoardProvider sessionId={useSessionId()}>
      <TouchWatcher style={liveStyles.fill} onTouch={keepToolsOpen}>
        <LoadedScreen {...props} />
      </TouchWatcher>
    </LiveBoardProvider>
  );
}
