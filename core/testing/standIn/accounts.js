export function createAccounts(_state) {
  return { routes: {}, controls: {} };
}
