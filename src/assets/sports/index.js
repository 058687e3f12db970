import badminton from './badminton.png';
import padel from './padel.png';
import pickleball from './pickleball.png';
import squash from './squash.png';
import tabletennis from './tabletennis.png';

export default {badminton, squash, padel, pickleball, tabletennis};
