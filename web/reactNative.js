export * from 'react-native-web';

// react-native-dialog asks for system colours by name, which a browser does not have.
export const PlatformColor = () => undefined;
