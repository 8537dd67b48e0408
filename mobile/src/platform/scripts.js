/** A phone has one bundle. */
export async function loadSharedScript() {}
