import '@expo/metro-runtime';
import './preview.css';
import { registerRootComponent } from 'expo';
import { DevApp } from '../DevApp';
import { browserServices } from './browser-services';
import { installFontScaling } from './font-scale';

installFontScaling();
registerRootComponent(() => <DevApp services={browserServices} />);
