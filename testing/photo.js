import sharp from 'sharp';

export const ONE_PIXEL = Buffer.from(
  'R0lGODlhAQABAIAAAAAAAP///ywAAAAAAQABAAACAUwAOw==',
  'base64',
);

export const uploadPhoto = (user, url = '/me/photo') =>
  user.put(url, ONE_PIXEL, {'content-type': 'image/gif'});

export const picture = (width = 40, height = 30) =>
  sharp({create: {width, height, channels: 4, background: 'green'}});
