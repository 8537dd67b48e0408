// A phone's Back reaches the Modal itself.
export function useBackClosesOverlay() {}
