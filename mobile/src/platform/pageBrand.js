/** A phone's name and icon are fixed by its build. */
export function setPageBrand() {}
