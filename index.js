// First, since ids, keys and nonces need crypto.getRandomValues.
import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import App from './App.jsx';
import app from './app.json';
import { phoneSettings } from './src/settings.js';

const settings = phoneSettings();
const Root = () => createElement(App, { settings });

AppRegistry.registerComponent(app.name, () => Root);
