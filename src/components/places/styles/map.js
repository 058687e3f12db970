import {CORNER, centred, themedStyles} from '../../../theme';
import {MARKER_SIZE} from '../plotLayout';

const CHALK = 'rgba(255, 255, 255, 0.4)';

export const useMapStyles = themedStyles(colors => {
  const zoom = {position: 'absolute', bottom: 4, backgroundColor: colors.wood};
  return {
    map: {
      width: '100%',
      maxWidth: 480,
      aspectRatio: 1,
      alignSelf: 'center',
      overflow: 'hidden',
      borderRadius: CORNER,
      backgroundColor: colors.felt,
    },
    layer: {
      ...centred,
      position: 'absolute',
      top: 0,
      right: 0,
      bottom: 0,
      left: 0,
    },
    line: {position: 'absolute', backgroundColor: CHALK},
    across: {height: 1},
    down: {width: 1},
    ring: {
      position: 'absolute',
      alignItems: 'center',
      justifyContent: 'flex-end',
      borderRadius: 999,
      borderWidth: 2,
      borderColor: CHALK,
    },
    ringLabel: {
      marginBottom: -9,
      paddingHorizontal: 4,
      color: colors.onFelt,
      backgroundColor: colors.felt,
    },
    north: {position: 'absolute', top: 1, color: colors.onFelt},
    centre: {width: 10, height: 10, backgroundColor: colors.onFelt},
    marker: {position: 'absolute', margin: -MARKER_SIZE / 2},
    peg: {
      ...centred,
      minWidth: MARKER_SIZE,
      height: MARKER_SIZE,
      borderRadius: CORNER,
      borderWidth: 2,
      borderColor: colors.wood,
      backgroundColor: colors.peg,
    },
    // The icon's tip is what marks the spot.
    pin: {
      position: 'absolute',
      marginLeft: -20,
      marginTop: -37,
      pointerEvents: 'none',
    },
    zoomOut: {...zoom, left: 4},
    zoomIn: {...zoom, right: 4},
  };
});
