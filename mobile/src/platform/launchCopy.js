// A phone reads single keys quickly, and needs no copy.

export const readLaunchCopy = async () => null;

export async function writeLaunchCopy() {}
