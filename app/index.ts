// First, because in a browser it configures Zod, which must happen before any schema is created.
import './src/platform/environment';
import { registerRootComponent } from 'expo';
import { App } from './src/shell/app';

registerRootComponent(App);
