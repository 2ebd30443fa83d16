import type { Ref } from 'react';

export interface PageFrameHandle {
  post(text: string): void;
}

export interface PageFrameProps {
  ref: Ref<PageFrameHandle>;
  label: string;
  onMessage(text: string): void;
  /** The system ended the page's process, usually for want of memory. */
  onGone(): void;
  /** Keys and wheels that the browser gives to the app, not to the frame. */
  onScroll(dy: number): void;
}
