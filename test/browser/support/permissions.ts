import type { Page } from '@playwright/test';

/** Makes the browser refuse `audio` or `video` capture, from the next page load on. */
export function denyCapture(page: Page, deniedKind: 'audio' | 'video') {
  return page.addInitScript((kind) => {
    const deniedName = kind === 'audio' ? 'microphone' : 'camera';
    const query = navigator.permissions.query.bind(navigator.permissions);
    Object.assign(navigator.permissions, {
      query: async (descriptor: PermissionDescriptor) =>
        descriptor.name === deniedName ? { state: 'denied' } : query(descriptor),
    });
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = (constraints) =>
      constraints?.[kind]
        ? Promise.reject(new DOMException('Permission denied', 'NotAllowedError'))
        : getUserMedia(constraints);
  }, deniedKind);
}
