import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { FakeBilling } from '@/dev/FakeBilling';
import { nativeDevice } from '@/lib/adapters/nativeDevice';
import { nativeViews } from '@/lib/adapters/nativeViews';

const billing = new FakeBilling(nativeDevice.getCurrentTime);
const dependencies = { device: { ...nativeDevice, billing }, views: nativeViews };

registerRootComponent(() => <App dependencies={dependencies} />);
