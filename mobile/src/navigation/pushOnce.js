/** For the stack's router. Both halves of a double tap can reach a row before its screen is drawn, and open it once. */
export const pushOnce = (router) => ({
  getStateForAction(state, action, options) {
    const top = state.routes[state.index];
    const isRepeat =
      action.type === 'PUSH' &&
      action.source !== top.key &&
      action.payload.name === top.name &&
      JSON.stringify(action.payload.params) === JSON.stringify(top.params);
    return isRepeat ? state : router.getStateForAction(state, action, options);
  },
});
