export const settings = {
  title: 'Settings',
  saveFailed: 'Couldn’t save the setting. Free up some storage.',
  sections: {
    notifications: 'Notifications',
    timetable: 'Timetable',
    appearance: 'Appearance',
    data: 'Data',
    sharing: 'Class sharing',
  },
  someNotifyTypes: '{{enabledCount}} of {{totalCount}}',
  nightSilence: {
    title: 'Night silence',
    hours: 'From – to',
    message: 'Between these times, notifications arrive without a sound.',
    silenceFrom: 'From',
    silenceTo: 'To',
    equalTimes: 'The start and the end must be different times.',
  },
  luckyNumber: {
    title: 'Lucky number pop-up',
    onlyOwnNumber: { student: 'Only my number', parent: 'Only my child’s number' },
    otherProfile: 'Not available for this e-journal. Change it in another profile: {{name}}.',
    noRegisterNumber: 'Enter the register number under Profiles first.',
  },
  computer: {
    title: 'On your computer',
    linkedCount_one: '{{count}} linked',
    linkedCount_other: '{{count}} linked',
  },
  widgetProfile: {
    title: 'Widget profile',
    message: 'The home-screen widget shows this profile’s lessons.',
  },
  theme: { title: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
  language: { title: 'Language', system: 'System', pl: 'Polski', en: 'English' },
  sync: {
    title: 'Sync',
    message: 'In the background, the phone may sync less often to save its battery.',
    intervals: {
      minutes30: 'Every 30 minutes',
      minutes60: 'Every hour',
      minutes120: 'Every 2 hours',
      manual: 'Manual',
    },
    manualDetail: 'Only when you open Kajet or pull to refresh',
  },
  profiles: 'Profiles',
  bellOffset: {
    title: 'Bell offset',
    seconds: '{{offset}} s',
    onTime: 'The bell rings on time',
    late: 'The bell rings later than the timetable says',
    early: 'The bell rings earlier than the timetable says',
    field: 'Offset in seconds',
    hint: 'Seconds, from −300 to 300. The countdown adds them to every bell.',
    invalid: 'Enter a whole number from −300 to 300.',
    decrease: 'One second earlier',
    increase: 'One second later',
    measureTitle: 'Set it at school',
    measureMessage: 'Tap the moment you hear the bell, and Kajet works out the offset.',
    measure: 'The bell is ringing now',
    measured: 'Saved. The offset is now {{offset}} s.',
    noBell: 'No lesson starts or ends within five minutes of now, so the offset is unchanged.',
  },
  about: {
    title: 'About',
    version: 'Version {{version}}',
    trademarks: 'The names of the e-journals belong to their owners.',
    privacyTitle: 'Privacy',
    privacy: {
      login: {
        title: 'Your login',
        detail: 'It is encrypted on this phone and sent only to your e-journal.',
      },
      journal: {
        title: 'Grades and messages',
        detail:
          'They come straight from the e-journal and are stored on this phone. Removing a profile deletes its data here.',
      },
      sharing: {
        title: 'Class sharing',
        detail:
          'To fetch classmates’ events, Kajet signs in to Google Firebase anonymously and sends a code for your class. An event that you share is stored there with your first name and initial. It is not private: anyone who works out the code can read it.',
      },
      computer: {
        title: 'Computer notifications',
        detail:
          'If you link a browser, notifications pass through Firebase encrypted for that browser, and are deleted after seven days.',
      },
      tracking: { title: 'No tracking', detail: 'Kajet has no ads and no analytics.' },
    },
  },
  licences: {
    title: 'Open-source licences',
    message: 'Kajet is built with these libraries, typeface and icons.',
  },
};
