import type { ComponentType, ReactNode } from 'react';

export interface AdSlotProps {
  /** Labels and sizes the banner, which fills it. */
  Frame: ComponentType<{ children: ReactNode }>;
}

/** Loads an ad when mounted. It renders nothing while it has none to show. */
export type AdSlot = ComponentType<AdSlotProps>;
