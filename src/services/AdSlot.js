/**
 * The banner for the `placement` prop, 'recorderIdle' or 'gallery'. No ad service is connected,
 * so it renders nothing and takes no height. See docs/ads.md.
 */
export function AdSlot() {
  return null;
}
