/**
 * Goes back to a screen that is already open, where the stack's own router
 * would move it to the top. react-native-screens cannot reorder: the screens
 * that are left stop answering taps.
 */
export const neverReorder = router => ({
  getStateForAction(state, action, options) {
    const { type, payload } = action;
    const opensById =
      ['NAVIGATE', 'PUSH'].includes(type) &&
      options.routeGetIdList[payload.name]?.(payload) !== undefined;
    return router.getStateForAction(
      state,
      opensById
        ? { ...action, type: 'NAVIGATE', payload: { ...payload, pop: true } }
        : action,
      options,
    );
  },
});
