export async function up(_db) {}
