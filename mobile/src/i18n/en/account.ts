export const account = {
  sectionTitle: 'Sync',
  title: 'Account',
  guest: {
    title: 'Only on this device',
    description: 'With an account, your trips and tickets are on your phone, tablet and computer.',
    action: 'Turn on sync',
  },
  signInRequired: 'Sign in again to keep syncing. Your trips and changes are safe on this device.',
  syncNow: 'Sync now',
  status: {
    syncing: 'Syncing…',
    upToDate: 'Up to date',
    waiting: 'Waiting to sync',
    incomplete: 'Not everything is synced',
    signInRequired: 'Sync is paused',
    blocked: 'Sync is switched off',
    offline: 'You’re offline',
    unreachable: 'Can’t reach the server',
    serverError: 'The server has a problem',
    storageError: 'Can’t save on this device',
  },
  statusHelp: {
    blocked: 'Turn it back on under Privacy.',
    offline: 'Keep going. Changes sync when you’re back online.',
    unreachable: 'Your changes are safe here, and we’ll keep trying.',
    serverError: 'Your changes are safe here, and we’ll keep trying.',
    storageError: 'Free some space, then sync again.',
  },
  lastSync: 'Synced {{age}}',
  neverSynced: 'Not synced yet',
  pendingChanges_one: '{{count}} change to upload',
  pendingChanges_other: '{{count, number}} changes to upload',
  pendingFiles_one: '{{count}} file to upload',
  pendingFiles_other: '{{count, number}} files to upload',
  absentFiles_one: '{{count}} file to download',
  absentFiles_other: '{{count, number}} files to download',
  accountFull_one:
    'Your account is full, so {{count}} item is only on this device. What you delete frees its space after 30 days.',
  accountFull_other:
    'Your account is full, so {{count, number}} items are only on this device. What you delete frees its space after 30 days.',
  rejected_one:
    'The server didn’t accept {{count}} item. It may be too large, and stays on this device.',
  rejected_other:
    'The server didn’t accept {{count, number}} items. They may be too large, and stay on this device.',
  damaged_one:
    '{{count}} item on the server is damaged or was altered, so it was skipped. Nothing on this device was replaced.',
  damaged_other:
    '{{count, number}} items on the server are damaged or were altered, so they were skipped. Nothing on this device was replaced.',
  unreadable_one: '{{count}} item comes from a newer Stopfolio. Update the app to see it.',
  unreadable_other:
    '{{count, number}} items come from a newer Stopfolio. Update the app to see them.',
  eviction: {
    chromium:
      'This browser may delete your trips when space runs low. Install Stopfolio from the address bar, or turn on sync.',
    firefox:
      'Firefox may delete your trips when space runs low. Allow persistent storage when it asks, or turn on sync.',
    safari:
      'Safari deletes your trips after 7 days without a visit. Turn on sync, or choose File → Add to Dock and import a trip file there.',
    mobileSafari:
      'Safari deletes your trips after 7 days without a visit. Turn on sync, or choose Share → Add to Home Screen and import a trip file there.',
  },
  readiness: {
    evictable: 'This browser may delete it',
    ready: 'Ready offline',
    files: '{{storedFileCount}} of {{fileCount}} files offline',
    pulling: 'Not fully synced',
    app: 'App not saved yet',
    maps_one: '{{count}} map not saved yet',
    maps_other: '{{count}} maps not saved yet',
  },
  fields: {
    email: 'Email',
    password: 'Password',
    currentPassword: 'Current password',
    invitationCode: 'Invitation code',
    newPassword: 'New password',
    passwordHelp: 'At least {{limit}} characters.',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    recoveryCode: 'Recovery code',
  },
  join: {
    modeLabel: 'New or existing account',
    register: {
      title: 'Turn on sync',
      tab: 'I’m new',
      message:
        'The trips on this device will be uploaded, encrypted so that only you can read them.',
      submit: 'Create account',
    },
    signIn: {
      title: 'Turn on sync',
      tab: 'I have an account',
      message: 'The trips on this device will join the ones in your account.',
      submit: 'Sign in',
    },
    recover: {
      title: 'Reset your password',
      message:
        'Enter the recovery code you saved. Your other devices will be asked to sign in again.',
      submit: 'Reset password',
    },
    forgotPassword: 'Forgot your password?',
    backToSignIn: 'Back to sign-in',
    otherOwnerTitle: 'Whose trips are these?',
    otherOwner:
      'The trips and documents on this device belong to another account, {{ownerEmail}}. Erase them from this device, or upload them to your account if they are yours. Either way, its Emergency Card is removed from this device.',
    erase: 'Erase and sign in',
    merge: 'Upload them and continue',
  },
  recoveryCode: {
    title: 'Save your recovery code',
    message:
      'If you forget your password, this code is the only way to unlock what you sync. Nobody can reset it for you. Keep it in a password manager or on paper.',
    upgraded: 'Your account is now end-to-end encrypted. This code replaces your old one.',
    upgradedElsewhere:
      'Another device has just encrypted your account. Save the recovery code shown there.',
    unsaved: 'You haven’t saved your recovery code yet.',
    uncertain:
      'Your last request for a new recovery code wasn’t answered, so your old code may no longer work.',
    show: 'Show code',
    copy: 'Copy code',
    save: 'Save as a file',
    print: 'Print',
    fileTitle: 'Stopfolio recovery code',
    fileNote:
      'If you forget your password, choose “Forgot your password?” and enter this code. It stays valid until you get a new one. Keep it private: with your email address, it unlocks your account.',
    done: 'I’ve saved it',
  },
  changePassword: {
    title: 'Change password',
    message: 'Your other devices will be asked to sign in again.',
    submit: 'Change password',
    done: 'Password changed',
    suggestion:
      'Earlier versions of Stopfolio sent your password to the server. Choose a new one, which never leaves your devices.',
  },
  replaceRecoveryCode: {
    title: 'New recovery code',
    message: 'Your current code will stop working.',
    submit: 'Get a new code',
  },
  deleteAccount: {
    title: 'Delete account',
    message:
      'Your account, with every trip and file in it, will be deleted from the server. This can’t be undone. What is already on your devices stays there.',
    submit: 'Delete account forever',
    done: 'Account deleted. Your trips are still on this device.',
  },
  signOut: {
    title: 'Sign out',
    question: 'Keep your trips on this device?',
    message:
      'They stay in your account either way. Erase them here if someone else uses this device.',
    unconfirmedMessage:
      'We can’t confirm that your account still holds them. It may have been deleted, or be out of reach.',
    keep: 'Sign out and keep them',
    erase: 'Sign out and erase this device',
  },
  eraseWarnings: {
    lastCopy:
      'This may be the last copy of these trips and documents. Before you erase it, use “Export all my data” under Privacy.',
    unsynced_one: '{{count}} change or file hasn’t synced. Erasing loses it for good.',
    unsynced_other:
      '{{count, number}} changes or files haven’t synced. Erasing loses them for good.',
    scans_one: '{{count}} receipt awaiting review hasn’t synced. Erasing loses it for good.',
    scans_other:
      '{{count, number}} receipts awaiting review haven’t synced. Erasing loses them for good.',
  },
  server: {
    title: 'Server address',
    field: 'Address',
    unset: 'Not set',
    placeholder: 'trips.example.com',
    help: 'The address at which you open Stopfolio on a computer.',
    locked: 'Sign out to change it.',
  },
  errors: {
    invalidAccountEmail: 'Enter an address like name@example.com.',
    passwordTooShort: 'Use at least {{limit}} characters.',
    emailTaken: 'This address already has an account. Sign in instead.',
    invalidCredentials: 'That email and password don’t match.',
    invalidRecoveryCode: 'That code doesn’t match this email address.',
    recoveryCodeLength: 'A code has six groups of four characters, or five if it’s an older one.',
    derivationFailed:
      'This device couldn’t prepare your encryption key. Close other apps, then try again.',
    damagedKey:
      'The key that the server sent is damaged. Reset your password with your recovery code.',
    invalidInvitationCode: 'Enter the invitation code from whoever runs this server.',
    wrongPassword: 'That isn’t your current password.',
    invalidServerAddress: 'Enter an address like trips.example.com.',
    insecureServerAddress: 'Use an https:// address, so that the connection is secure.',
    too_many_requests: 'Too many attempts. Wait a while, then try again.',
    unreachable: 'Can’t reach the server. Check your connection and try again.',
    not_found: 'There’s no Stopfolio server at this address. Check it in Settings.',
    invalid_token: 'Sign in again first.',
    key_mismatch: 'Sign in again first.',
    invalid_request:
      'This server needs an update before it can work with this version of Stopfolio.',
  },
};
