import '@expo/metro-runtime';
import { App } from '@bargemark/mobile/App';
import { createAppServices } from '@bargemark/mobile/services/appServices';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { createBrowserDevice } from './createBrowserDevice';

const services = createAppServices(createBrowserDevice());

function Preview(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(Preview);
