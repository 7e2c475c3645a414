import '@expo/metro-runtime';
import './preview.css';
import { registerRootComponent } from 'expo';
import { DevApp } from '../DevApp';
import { installLockableAppState } from './app-state';
import { browserServices } from './browser-services';
import { installFontScaling } from './font-scale';

installFontScaling();
installLockableAppState();
registerRootComponent(() => <DevApp services={browserServices} />);
