import './src/platform/prepareRuntime.js';
import './global.css';
import { App } from './src/App.js';
import { mount } from './src/platform/mount.js';
import { launch } from './src/store/launch.js';
import { createStore } from './src/store/store.js';

const store = createStore();
store.dispatch(launch());
mount(<App store={store} />);
