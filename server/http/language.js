// The app sends one language; a browser puts its favourite first.
export const languageOf = request =>
  /^pt\b/i.test(request.headers['accept-language']) ? 'pt' : 'en';
