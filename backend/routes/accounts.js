export async function accountRoutes(_app) {}
