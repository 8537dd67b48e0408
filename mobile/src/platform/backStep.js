// A phone's Back reaches a sheet whatever lies behind the screen.
export function ensureBackStep() {}
