import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { type ReactElement, Suspense, use } from 'react';
import { Root } from '@/Root';
import { createDevServices } from './createDevServices';

const servicesPromise = createDevServices();

function DevRoot(): ReactElement {
  return <Root services={use(servicesPromise)} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevRoot />
  </Suspense>
));
