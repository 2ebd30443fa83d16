import { createElement, type Ref, useImperativeHandle } from 'react';
import { View } from 'react-native';
import type { WebViewProps } from 'react-native-webview';

/** What the app has posted to any web view, parsed. */
export const posted: { type: string; [field: string]: unknown }[] = [];

type Props = WebViewProps & { ref?: Ref<{ postMessage(text: string): void }> };

/** Runs no page. A test speaks for the page by firing `message` on this view. */
export function WebView({ ref, ...props }: Props) {
  useImperativeHandle(ref, () => ({
    postMessage: text => posted.push(JSON.parse(text)),
  }));
  return createElement(View, props);
}
