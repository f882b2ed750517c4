import { openRecordStore, type RecordStore } from '@stopfolio/core/storage/RecordStore';
import type { PlatformAdapters } from '@stopfolio/mobile/src/adapters/PlatformAdapters';
import { App } from '@stopfolio/mobile/src/App';
import { useServices, type AppContext } from '@stopfolio/mobile/src/services/useServices';
import { render, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakeAdapters } from '../fakes/createFakeAdapters';

export interface RenderAppOptions {
  adapters?: Partial<PlatformAdapters>;
  /** Writes the starting data, and may return the path to open, such as `/trips/<id>/budget`. */
  seedStorage?: (store: RecordStore, adapters: PlatformAdapters) => Promise<string | void>;
}

/** Renders the whole app on fake adapters, and resolves to its services once it has started. */
export async function renderApp(options: RenderAppOptions = {}): Promise<AppContext> {
  const adapters = await createFakeAdapters(options.adapters);
  const path = await options.seedStorage?.(
    await openRecordStore(adapters.database, adapters.clock),
    adapters,
  );
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path ? `stopfolio:/${path}` : null);
  let services: AppContext | undefined;
  function ServicesProbe(): null {
    services = useServices();
    return null;
  }
  render(
    <App adapters={adapters}>
      <ServicesProbe />
    </App>,
  );
  await waitFor(() => expect(services).toBeDefined());
  return services!;
}
