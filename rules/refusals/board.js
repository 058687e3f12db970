import arriving from './board/arriving.js';
import picking from './board/picking.js';
import playing from './board/playing.js';

export default {...arriving, ...picking, ...playing};
