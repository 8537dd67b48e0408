import './src/platform/prepareRuntime.js';
import { registerRootComponent } from 'expo';
import './global.css';
import { App } from './src/App.js';
import { launch } from './src/store/launch.js';
import { createStore } from './src/store/store.js';

const store = createStore();
store.dispatch(launch());
registerRootComponent(() => <App store={store} />);
