import type { Billing, Entitlement } from '@stopfolio/core/foundation/adapters/Billing';
import type { AudioAdapters } from './AudioAdapters';
import type { BaseAdapters } from './BaseAdapters';
import type { MapAdapters } from './MapAdapters';
import type { MediaAdapters } from './MediaAdapters';
import type { NotificationAdapters } from './NotificationAdapters';
import type { RecognitionAdapters } from './RecognitionAdapters';
import type { SharingAdapters } from './SharingAdapters';
import type { WidgetAdapters } from './WidgetAdapters';

/** Everything that differs between a phone and a browser. An entry point passes it to `App`. */
export interface PlatformAdapters
  extends
    BaseAdapters,
    AudioAdapters,
    MapAdapters,
    MediaAdapters,
    NotificationAdapters,
    RecognitionAdapters,
    SharingAdapters,
    WidgetAdapters {
  /** A browser has no store, so its `Billing` reads the entitlement of the signed-in account. */
  createBilling(fetchAccountEntitlement: () => Promise<Entitlement>): Billing;
}
