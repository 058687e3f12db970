import {pixelLineHeight} from '../../../theme';

// Lets PixelText of `size` take only `height`. Margins do it, since a short line
// height cuts the tops off letters on iOS.
export const cropped = (size, height) => ({
  marginVertical: (height - pixelLineHeight(size)) / 2,
});
