/** Sets `request.language`, which error messages follow too. */
export async function followAcceptLanguage(request) {
  request.language = /^\s*ja\b/i.test(request.headers['accept-language'] ?? '') ? 'ja' : 'en';
}
