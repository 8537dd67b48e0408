import { registerRootComponent } from 'expo';

export const mount = (app) => registerRootComponent(() => app);
