import { File } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { createAppComponent } from '../src/App';
import { createPlatformPorts } from '../src/platform/createPlatformPorts';
import { createFakeBackend } from './fake/fakeBackend';
import { FakePanel } from './FakePanel';
import { createMemoryKeyValueStore } from './memoryKeyValueStore';
import { seedDemoAccount } from './seedDemoAccount';

/** On a phone an upload is a `{uri}` descriptor, not a Blob. */
function readUpload(upload: Blob): Promise<ArrayBuffer> {
  return Platform.OS === 'web'
    ? upload.arrayBuffer()
    : new File((upload as File).uri).arrayBuffer();
}

/** Runs the app on the in-memory fake. The device's data is in memory too, so a reload starts over. */
export function createFakeAppComponent() {
  const ports = createPlatformPorts('');
  const fake = createFakeBackend({
    ...ports,
    readUpload,
    deliverResetCode: (email, code) => console.log(`Reset code for ${email}: ${code}`),
  });
  const transport = { adapter: fake.adapter };
  void seedDemoAccount(transport);

  const App = createAppComponent({
    ...ports,
    transport,
    keyValueStore: createMemoryKeyValueStore(),
    databaseFiles: { open: () => openDatabaseAsync(':memory:'), remove: () => Promise.resolve() },
  });

  return function FakeRoot() {
    return (
      <>
        <App />
        <FakePanel onChange={(behavior) => Object.assign(fake.behavior, behavior)} />
      </>
    );
  };
}
