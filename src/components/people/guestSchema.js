import * as z from 'zod';
import {guestFields} from '../../../rules/input/ops.js';

export const guestSchema = z.object(guestFields);
