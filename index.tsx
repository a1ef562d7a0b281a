import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { nativeDevice } from '@/lib/adapters/nativeDevice';
import { nativeViews } from '@/lib/adapters/nativeViews';

const dependencies = { device: nativeDevice, views: nativeViews };

registerRootComponent(() => <App dependencies={dependencies} />);
