import { mount } from './src/platform/mount.js';
import './global.css';
import { App } from './src/App.js';
import { launch } from './src/store/launch.js';
import { createStore } from './src/store/store.js';

mount(() => {
  const store = createStore();
  store.dispatch(launch());
  return <App store={store} />;
});
