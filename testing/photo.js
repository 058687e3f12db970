export const ONE_PIXEL = Buffer.from(
  'R0lGODlhAQABAIAAAAAAAP///ywAAAAAAQABAAACAUwAOw==',
  'base64',
);

export const uploadPhoto = (user, url = '/me/photo') =>
  user.put(url, ONE_PIXEL, {'content-type': 'image/gif'});
