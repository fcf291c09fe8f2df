import type { Page } from '@playwright/test';

/** Makes the browser refuse `audio` or `video` capture, from the next page load on. */
export function denyCapture(page: Page, deniedKind: 'audio' | 'video') {
  return page.addInitScript((kind) => {
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = (constraints) =>
      constraints?.[kind]
        ? Promise.reject(new DOMException('Permission denied', 'NotAllowedError'))
        : getUserMedia(constraints);
  }, deniedKind);
}
