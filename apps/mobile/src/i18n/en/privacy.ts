import { CLINICAL_WORDS } from '@glomera/shared';

export const privacy = {
  myRecord: 'My record',
  security: 'Privacy and security',
  lock: {
    title: 'App lock',
    on: 'On',
    off: 'Off',
    switch: 'Lock Glomera',
    how: 'Open it with your face, fingerprint or phone passcode',
    when: 'After leaving the app',
    atOnce: 'Lock at once',
    after_one: 'Lock in {{count}} minute',
    after_other: 'Lock in {{count}} minutes',
    switcher:
      'With the lock on, your screens are hidden in the list of recent apps. Android also blocks screenshots.',
    reminders: 'Reminders still ring, and their Take button works without unlocking.',
    locked: 'Glomera is locked',
    unlock: 'Unlock',
    reason: 'Confirm that it is you',
    noPasscode: {
      title: 'This phone has no screen lock',
      message: 'Set a passcode in the phone’s settings, then turn this on.',
    },
  },
  devices: {
    title: 'Devices',
    current: 'This device',
    others: 'Other devices',
    none: 'You are not signed in anywhere else.',
    unnamed: 'Unnamed device',
    lastActive: 'Last active · {{when}}',
    signedIn: 'Signed in on {{day}}',
    expired: 'Must sign in again, but may still hold your data',
    advice: 'Tap a device to sign it out. If you do not recognise one, change your password too.',
    signOut: 'Sign out',
    signOutAll: 'Sign out all other devices',
    askOne: 'Sign out {{name}}?',
    askAll: 'Sign out all other devices?',
    loses: {
      patient:
        'Access ends at once. When Glomera is next opened there with a connection, that device’s copy is erased, with anything not yet sent, and its reminders stop. Your records stay in your account.',
      doctor:
        'Access ends at once. When Glomera is next opened there with a connection, that device’s copy of patient data is erased, with anything not yet sent.',
    },
    done: 'Signed out',
  },
  proof: {
    title: 'Confirm that it is you',
    password: 'Current password',
    useCode: 'Forgot it? Email me a code',
    usePassword: 'Use my password',
  },
  password: {
    title: 'Change password',
    otherDevices: 'Your other devices will ask for the new password. Nothing on them is lost.',
    changed: 'Password changed',
  },
  views: {
    title: 'Who viewed my record',
    about: 'Only a linked doctor can open your record. Each time they load it, it is noted here.',
    none: 'Nobody has viewed your record',
    earlier: 'Show earlier',
    formerDoctor: 'Former doctor',
    listOnly: 'Saw your summary in their patient list',
    opened: 'Viewed: {{areas}}',
    area: CLINICAL_WORDS.en.viewedAreas,
  },
  deletion: {
    title: 'Delete account',
    final: 'This cannot be undone',
    patient:
      'Dose reminders stop, and all your devices are signed out. Keep taking your medications, and set up another reminder first.\nYour records, files and chat are erased. Your doctor can no longer see them.',
    doctor:
      'All your links end, and all your devices are signed out. Tell your patients whom to contact first.\nYour messages, files and instructions are erased for your patients too. They keep their own records.',
    exportFirst: 'Export my data first',
    ask: {
      title: 'Delete your account for good?',
      patient: 'All your records and files will be erased, and reminders will stop.',
      doctor: 'All your links will end, and your messages and instructions will be erased.',
      action: 'Delete for good',
    },
    done: {
      title: 'Your account is deleted',
      patient:
        'Your data is being erased from the server. Glomera will no longer remind you of your doses.',
      doctor: 'Your data is being erased from the server.',
    },
  },
  page: {
    title: 'Privacy and disclaimer',
    link: 'How your data is protected',
    disclaimer: 'Not a substitute for a doctor',
    details: 'In detail',
    short: {
      title: 'Your record is yours',
      text: 'In Glomera, only you and the doctor you choose can see it. You can take a copy or delete it at any time.\nThere is no advertising and no tracking.',
    },
    kept: {
      title: 'What is kept',
      text: 'Your name and email, and what you enter: profile, medications and doses, results, files, vitals, well-being and messages.\nAlso your time zone, the model of each phone you sign in on, and when you were last online. Never your contacts or where you are. Location is removed from photos.',
    },
    seen: {
      title: 'Who sees it',
      text: 'A doctor sees a patient’s record only after the patient enters their code and the doctor accepts. Either can end the link, and access ends with it. A report that the doctor has already saved stays with them.\nPatients see when their doctor looked, in Profile under “Who viewed my record”.\nThe organisation that runs your Glomera server, usually your clinic, stores the data. Its administrators can reach it, so ask them about their rules.',
    },
    protected: {
      title: 'How it is protected',
      text: 'Records are encrypted on the phone and on their way to the server. Your password is not kept in a form that anyone can read.\nYou can lock the app, and sign out a lost phone from another one.',
    },
    notices: {
      title: 'Emails and reminders',
      text: 'Emails contain no names and nothing medical. Reminders name no medication unless you turn that on.',
    },
    copy: {
      title: 'Taking a copy',
      text: 'In Profile, a patient can get a report for a visit, or an archive of all their records and files.',
    },
    deleted: {
      title: 'Deleting it',
      text: 'You can delete a record, or your whole account. Sign-ins and links then end at once. Your data is erased from the server within minutes, and in 30 days at the latest.\nThe clinic’s backups may hold a copy until they expire.',
    },
  },
};
