import {isoNow} from '../clock.js';

export const planOf = ({plan, proUntil}, clock) =>
  proUntil && proUntil <= isoNow(clock) ? 'free' : plan;
