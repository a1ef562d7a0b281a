import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';

import { App } from '@/App';

import { createBrowserDevice } from './browserDevice';
import { browserViews } from './browserViews';
import { PhoneFrame } from './PhoneFrame';

const dependenciesPromise = createBrowserDevice().then((device) => ({
  device,
  views: browserViews,
}));

function BrowserApp(): ReactElement {
  return <App dependencies={use(dependenciesPromise)} />;
}

registerRootComponent(() => (
  <PhoneFrame>
    <Suspense>
      <BrowserApp />
    </Suspense>
  </PhoneFrame>
));
