export function addAccountCommands(_program) {}
