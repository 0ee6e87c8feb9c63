export const venues = {
  sample: 'Sample',
  restricted: 'Restricted',
  offline: 'Offline',
  updateFailed: 'Update failed',
  lastUpdated: 'Last updated {{when}}',
  /** date-fns patterns. */
  time: 'HH:mm',
  dateAndTime: 'd MMM yyyy, HH:mm',
  chooseAnother: 'Choose another location',
  mapNotKept: 'This map could not be kept for offline use. It works while the app is open.',
  newsNotKept: 'The latest news could not be kept for offline use.',
  types: {
    campus: 'Campus',
    school: 'School',
    venue: 'Venue',
    public_building: 'Public building',
    other: 'Other',
  },
  picker: {
    title: 'Choose a location',
    filter: 'Filter locations',
    hint: 'Name or city',
    noMatch: 'No equipped location matches.',
    kept: 'Downloaded locations only',
    downloaded: 'Downloaded',
  },
  download: {
    title: 'Downloading the map',
    body: 'After this, it opens at once and works with no signal.',
  },
  failure: {
    unreachable: {
      title: 'No connection',
      body: 'A location needs a connection only the first time you open it.',
    },
    server: {
      title: 'The server did not answer properly',
      body: 'If this Wi-Fi has a login page, complete it first. Otherwise try again in a moment.',
    },
    denied: { title: 'This location is restricted', body: 'It needs an access code.' },
    gone: {
      title: 'This location is not available',
      body: 'It may have been removed, or the link may be out of date.',
    },
    invalid: {
      title: 'This map cannot be shown',
      body: 'Its data has errors that the location needs to correct.',
    },
    tooLarge: {
      title: 'Too large to load',
      body: 'The server holds more data here than this app can open.',
    },
  },
  link: {
    placeGone: 'The place in this link is no longer on the map.',
    notInCopy: 'The place in this link is not on your offline map. Try again with a connection.',
    startGone: 'The start of this route is no longer on the map. Choose another start.',
  },
  unlock: {
    title: 'Sign in',
    intro: 'This location is restricted. Enter the access code that you were given.',
    ended: 'Your access has ended. Enter an access code to carry on. Your saved news is kept.',
    code: 'Access code',
    submit: 'Sign in',
    locked: 'Too many wrong codes',
    lockedUntil: 'Sign-in is locked until {{time}}.',
    nowOpen: 'This location no longer needs an access code.',
    open: 'Open the map',
    refusal: {
      wrong_code: 'Code not recognised',
      length: 'An access code has {{min}} to {{max}} characters.',
      unreachable: 'No connection, so the code could not be checked. Try again.',
      server: 'The server could not check the code. Try again in a moment.',
      not_configured: 'Sign-in is not set up on the server yet. Please tell the location.',
      gone: 'This location is not available.',
      clock: 'The date on this device is wrong. Correct it and try again.',
    },
  },
  settings: {
    title: 'The server settings need fixing',
    noUrl: 'EXPO_PUBLIC_SUPABASE_ANON_KEY is set, but EXPO_PUBLIC_SUPABASE_URL is missing.',
    noKey: 'EXPO_PUBLIC_SUPABASE_URL is set, but EXPO_PUBLIC_SUPABASE_ANON_KEY is missing.',
    badUrl: 'EXPO_PUBLIC_SUPABASE_URL must be a full address that starts with https:// or http://.',
    badKey: 'EXPO_PUBLIC_SUPABASE_ANON_KEY has characters that no key has. Copy it again.',
    secretKey:
      'EXPO_PUBLIC_SUPABASE_ANON_KEY holds a secret key, which must never be in an app. Use the publishable or anon key.',
    remedy:
      'Correct it in .env, then start or export the app again. With both settings empty, the app opens its sample location.',
  },
} as const;
