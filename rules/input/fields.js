import * as z from 'zod';
import {tidyLine} from '../text.js';

export const MAX_NAME_LENGTH = 60;

export const id = z.string().regex(/^[A-Za-z0-9-]{8,64}$/);

export const line = maxLength =>
  z.string().overwrite(tidyLine).min(1).max(maxLength);

// A field left blank is stored as null.
export const optionalLine = maxLength =>
  z
    .string()
    .overwrite(tidyLine)
    .max(maxLength)
    .transform(text => text || null)
    .nullish();

export const name = line(MAX_NAME_LENGTH);

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
