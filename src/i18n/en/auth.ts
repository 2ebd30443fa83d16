export const auth = {
  appName: 'ExecDocs',
  tagline: 'Review, approve and sign, wherever you are',
  email: 'E-mail',
  password: 'Password',
  server: 'Server address',
  reveal: 'Show what is typed',
  conceal: 'Hide what is typed',
  signIn: 'Sign in',
  enterEmail: 'Enter your e-mail.',
  enterPassword: 'Enter your password.',
  problem: {
    address: 'Enter an address such as docs.example.org.',
    insecure: 'The address must start with https://.',
    credentials: 'Wrong credentials. Check your e-mail and password.',
    network:
      'No network. Signing in needs a connection to the server: check it and try again.',
    tooMany: 'Too many attempts. Wait a few minutes and try again.',
    failed: 'Could not sign in. Try again, or ask your administrator.',
  },
  cause: {
    wrongPin:
      'The PIN was wrong three times, so the documents were erased from this device. Sign in to get them back.',
    revoked:
      'Your administrator ended this device’s access, so its documents were erased.',
    expired: 'Your session has ended. Sign in again to go on.',
  },
  kept_one: '{{count}} unsent action is kept for you.',
  kept_other: '{{count}} unsent actions are kept for you.',
  otherUserTitle: 'Erase the previous user’s data?',
  eraseAndGoOn: 'Erase and continue',

  setPinTitle: 'Set PIN',
  setPinHint:
    'It opens the app and confirms your signature. Three wrong entries erase the documents from this device.',
  pin: 'PIN',
  repeatPin: 'Repeat PIN',
  pinLength: 'Enter 4 to 8 digits.',
  pinsDiffer: 'The two PINs differ.',

  unlock: 'Unlock',
  unlockHint: 'Enter your PIN to open your documents',
  wrongPin: 'Wrong PIN.',
  faceFailed: 'Not recognised. Enter your PIN instead.',
  sensorChanged:
    'This device’s faces or fingerprints have changed. Enter your PIN. You can turn their use on again in Settings.',
  checkFailed: 'Something went wrong. Try again.',
  attemptsLeft_one: '{{count}} attempt left',
  attemptsLeft_other: '{{count}} attempts left',
  lastAttempt: 'The next mistake erases all documents from this device.',
  unsent_one: '{{count}} unsent action would be lost.',
  unsent_other: '{{count}} unsent actions would be lost.',
  nothingUnsent: 'No actions are unsent.',
  forgot: 'Forgot it?',
  sensorPrompt: 'Confirm that it is you',
  face: { name: 'Face unlock', use: 'Use face' },
  biometric: { name: 'Biometric unlock', use: 'Use biometrics' },

  signOut: 'Sign out',
  signOutTitle: 'Sign out and erase this device?',
  signOutMessage:
    'Documents, drafts and your signing key are erased from this device. What has been sent stays on the server, and comes back when you sign in with your password.',
  eraseAndSignOut: 'Erase and sign out',

  wipingTitle: 'Erasing this device’s documents',
  wipingHint: 'This takes a few seconds.',
  elsewhereTitle: 'ExecDocs is open in another tab',
  elsewhereHint: 'Close that tab, and this one will go on by itself.',
  insecureTitle: 'This page needs HTTPS',
  insecureHint:
    'Documents cannot be protected over plain HTTP. Ask your administrator for the https:// address.',
  unreadableTitle: 'This device’s storage could not be opened',
  unreadableHint:
    'Free some space and try again. If that does not help, sign out and sign in again.',
};
