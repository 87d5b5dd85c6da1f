export const account = {
  signIn: {
    title: 'Sign in',
    chooseLanguage: 'Choose your language',
    intro: 'Enter your mobile number. We will send you a code by SMS.',
    sendCode: 'Send code',
    enterCode: 'Enter the code',
    code: '6-digit code',
    delivery: {
      sent: 'We sent a 6-digit code to {{phone}}.',
      unconfirmed:
        'The network is slow, so we could not confirm the SMS to {{phone}}. Enter the code if it arrives, or try again with a new code.',
      requested:
        'Enter the 6-digit code from the SMS to {{phone}}. If none arrives, ask for a new code.',
    },
    haveCode: 'I have received a code',
    attemptsLeft_one: '{{count}} try left. After that you must wait 10 minutes.',
    attemptsLeft_other: '{{count}} tries left',
    verify: 'Continue',
    resend: 'Send a new code',
    resendIn: 'New code in {{time}}',
    changeNumber: 'Change number',
    locked: 'Too many wrong codes. Try again in {{time}}.',
    unlocked: 'You can ask for a new code now.',
    limitReached: 'Too many codes were requested. Try again in {{time}}.',
    sessionEnded: {
      expired: 'Your sign-in has expired. Sign in again.',
      phone_changed: 'The office moved your account to a new number. Sign in with that number.',
      deletion_requested:
        'Your deletion request was received, so you were signed out. To keep your account, sign in and cancel the request.',
      account_deleted: 'Your account has been deleted.',
    },
  },
  settings: {
    title: 'Settings',
    editName: 'Change name',
    office: 'Office',
    driverScreens: 'My driver screens',
    language: 'Language',
    theme: 'Theme',
    themes: {
      system: 'Same as phone',
      light: 'Light',
      dark: 'Dark',
    },
    chargingAlert: {
      title: 'Night charging alert',
      description: 'An SMS if charging stops below {{percent}}% between 10 pm and 6 am.',
      on: 'On',
      off: 'Off',
      enable: 'Switch alert on',
      disable: 'Switch alert off',
    },
    textSize: 'Text size',
    textSizes: {
      normal: 'Normal',
      large: 'Large',
      largest: 'Largest',
    },
    information: 'Information',
    account: 'Account',
    signOut: 'Sign out',
    signOutQuestion: 'Your data will be removed from this device. Your account stays as it is.',
    unsentWarning_one:
      '{{count}} item may not have reached the office and will be removed from this phone.',
    unsentWarning_other:
      '{{count}} items may not have reached the office and will be removed from this phone.',
  },
  install: {
    offer: 'Put Tipahiya on your home screen. It opens even without internet.',
    manual: 'To install the app, tap Share and then “Add to Home Screen”.',
    add: 'Add to home screen',
    dismiss: 'Not now',
    updateReady: 'A new version is ready.',
    applyUpdate: 'Update now',
  },
  deletion: {
    request: 'Request data deletion',
    requestQuestion:
      'You will be signed out. Within 30 days the office erases your name, number, documents and agreements, and unused coins are lost. Until then you can sign in and cancel.',
    requested: 'Your account will be deleted by {{date}}.',
    cancel: 'Keep my account',
    cancelled: 'Your account will be kept.',
    daysLeft_one: '{{count}} day left',
    daysLeft_other: '{{count}} days left',
    overdue: 'Overdue',
    record: 'Record deletion request',
    recordQuestion: '{{name}} will be signed out, and the account must be deleted within 30 days.',
    complete: 'Complete deletion',
    completeQuestion: 'This erases the following for {{name}}, and cannot be undone:',
    erased: {
      identity: 'Name and mobile number',
      documents: 'Documents, agreements and their files',
      referrals: 'Names and numbers in their referrals',
      vehicle: 'The link to their vehicle',
    },
    ledgerKept: 'Coin entries stay, without name or note. Unused coins that are lost: {{coins}}.',
    completed: 'Account deleted',
  },
};

export const signInErrors = {
  CODE_INCORRECT: 'Code incorrect',
  CODE_EXPIRED: 'This code has expired. Ask for a new one.',
  SIGN_IN_LOCKED: 'Too many wrong codes. Wait 10 minutes.',
  RESEND_TOO_SOON: 'A code was just sent. Enter that one.',
  CODE_LIMIT_REACHED: 'Too many codes were requested. Try another network, or try again later.',
  SMS_FAILED: 'The SMS could not be sent. Try again.',
};
