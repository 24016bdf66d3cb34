/** Screens keep their buttons this far up on the free plan, so that nothing moves when an ad arrives. */
export const AD_BANNER_HEIGHT = 58;

export function AdBanner() {
  return null;
}
