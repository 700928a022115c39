export const reminders = {
  title: 'Reminders',
  channel: 'Medication reminders',
  alert: {
    due: 'Time for your medication',
    repeat: 'Have you taken your medication?',
    labDay: 'Blood test today',
    ending: 'Your reminders run out soon',
    ended: 'Your reminders have stopped',
    openToRenew: 'Open Glomera to see your doses and keep the reminders going.',
    doses_one: '{{count}} medication is due.',
    doses_other: '{{count}} medications are due.',
    dosesNamed: 'Due now: {{names}}',
    waiting_one: '{{count}} medication waits for the blood test.',
    waiting_other: '{{count}} medications wait for the blood test.',
    waitingNamed: 'Only after the blood test: {{names}}.',
    recordDraw: 'Open Glomera once blood has been drawn.',
    test: 'Test reminder',
    testBody: 'Your reminders will look and sound like this.',
  },
  ask: {
    title: 'Get a reminder for every dose',
    message:
      'Glomera rings at the time of each dose, even with no internet. Your phone will now ask you to allow notifications.',
    allow: 'Turn on reminders',
    later: 'Not now',
  },
  off: {
    title: 'Reminders are off',
    message: 'Your doses are listed here, but your phone will not ring for them.',
  },
  failed: {
    title: 'Some reminders could not be set',
    message: 'Glomera keeps trying. Until then, go by the list of doses.',
  },
  state: { on: 'On', off: 'Off' },
  on: 'Reminders are on',
  setUntil: 'They are set until {{when}}. Each time you open Glomera, they are set further ahead.',
  allSet: 'They are set up to your last dose.',
  nothingToSet: 'They start when you have an active medication.',
  names: {
    title: 'Show medication names',
    detail: 'Anyone who sees your locked screen can read them',
  },
  test: {
    title: 'Send a test reminder',
    detail: 'Check that you can hear it',
    sent: 'It comes in {{seconds}} seconds. You can lock your phone.',
  },
  settings: { title: 'Phone settings', detail: 'Sound, lock screen and battery' },
  advice: {
    title: 'Keeping them on time',
    batteryTitle: 'Battery saver',
    battery:
      'Some phones put apps to sleep. In the phone’s settings, let Glomera use the battery without limits and start by itself.',
    quietTitle: 'Do Not Disturb',
    quiet: 'Let Glomera through in quiet and sleep modes, and keep the sound on.',
    stopTitle: 'After a force stop',
    stop: 'A stopped app cannot ring. Open Glomera once, and the reminders are set again.',
  },
  repeatNote:
    'The reminder for a critical medication repeats after 30 minutes if you have not answered it.',
  response: {
    title: 'From your reminder',
    gone: 'These doses are no longer on your schedule.',
  },
};
