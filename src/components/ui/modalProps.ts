import type { ModalProps } from 'react-native';

/** Without these, iOS turns a modal to portrait and Android leaves the system bars undimmed. */
export const FULL_WINDOW = {
  supportedOrientations: ['portrait', 'portrait-upside-down', 'landscape'],
  statusBarTranslucent: true,
  navigationBarTranslucent: true,
} satisfies ModalProps;
