export const finder = {
  fieldLabel: 'Search for a space',
  placeholder: 'Room, code or service',
  categories: 'Categories',
  count_one: '{{count}} result',
  count_other: '{{count}} results',
  countSpoken: '{{found}}. First: {{name}}',
  atStart: 'You are here',
  noMatch: {
    title: 'No space found',
    body: 'Try the number on the door, or fewer words.',
    waysUp:
      'Lifts and stairs are marked on the map. Search for where you are going, and the route will take you to them.',
    inCategory: 'Nothing in {{category}} matches.',
    everywhere: 'Search all categories',
  },
  emptyCategory: 'This location has no spaces in this category.',
  invitation: {
    title: 'Where are you going?',
    body: 'Type a name, the number on a door or what you need, or pick a category.',
  },
  recent: { title: 'Recent', clear: 'Clear', clearSpoken: 'Clear recent spaces' },
  access: {
    accessible: 'Accessible',
    stepFree: 'Step-free way',
    notAccessible: 'Not accessible',
    barrier: 'No step-free way',
  },
  noRoute: 'No route',
  landmark: {
    near: 'Near {{place}}',
    beside: 'Beside {{place}}',
    offset: '{{metres}} m {{direction}} of {{place}}',
    numbered: '({{number}} of {{total}})',
    lift: 'the lift',
    stairs: 'the stairs',
    middle: 'the middle of the floor',
    compass: {
      n: 'north',
      ne: 'north-east',
      e: 'east',
      se: 'south-east',
      s: 'south',
      sw: 'south-west',
      w: 'west',
      nw: 'north-west',
    },
  },
  /** What visitors type. None of it is shown. Plurals, case and accents need no entry. */
  words: {
    /** Each word lists the whole category. The first is its plain name. */
    categories: {
      food: 'food eat lunch breakfast dinner dining hungry meal snack sandwich drink coffee tea cafe cafeteria canteen restaurant refectory mensa bistro catering',
      reception:
        'reception front desk information info help helpdesk welcome enquiries inquiries checkin',
      restrooms:
        'restroom toilet wc loo lavatory bathroom washroom ladies gents men women unisex gender neutral',
      meeting_rooms: 'meeting conference seminar boardroom',
      common_areas: 'common lounge seating sit wait waiting relax study social',
      practical_services: 'services amenities facilities',
      security: 'security guard police safety emergency first aid medical lost found property',
      /** The spaces marked as entrances. */
      entrances: 'entrance entry exit way out',
    },
    /** Each word of a group finds a name that holds another. */
    synonyms: [
      'toilet restroom wc loo lavatory bathroom washroom',
      'women woman female ladies girls',
      'men man male gents gentlemen boys',
      'coffee cafe espresso cafeteria',
      'canteen cafeteria refectory mensa restaurant dining',
      'information info reception helpdesk enquiries',
      'lift elevator',
      'stairs staircase stairway stairwell',
      'entrance entry exit',
      'found property',
      'water fountain',
      'computer computing pc',
      'hall auditorium theatre theater',
      'lobby foyer atrium',
      'shop store kiosk',
      'gift souvenir',
      'shop souvenir',
      'help support',
      'housing accommodation',
      'registry registrar registration enrolment',
      'unisex neutral',
      'atm cash cashpoint money',
      'cloakroom wardrobe coat',
      'locker luggage',
      'print printer printing copy copier photocopier',
      'lab laboratory',
      'auditorium lecture theatre theater',
      'gym fitness sport',
      'doctor nurse medical clinic health infirmary aid',
      'pharmacy chemist',
      'prayer chapel faith',
      'baby nappy diaper nursing breastfeeding lactation',
      'change changing',
      'bike bicycle cycle',
      'post mail parcel',
      'centre center',
      '1 one',
      '2 two',
      '3 three',
      '4 four',
      '5 five',
      '6 six',
      '7 seven',
      '8 eight',
      '9 nine',
      '10 ten',
    ],
    /** These are on the map, but seldom spaces. */
    waysUp: 'lift elevator stairs staircase stairway stairwell escalator',
    /** These put the spaces that are marked accessible first. */
    accessible: 'accessible disabled wheelchair handicap handicapped step-free',
    /** A space may lack these. */
    filler:
      'room rm no nr number the and of in on at to for me near nearby nearest closest where is are an how do can get go find need want please',
    /** Fillers in a sentence, but not in "A-214" or "Annex I". */
    fillerLetters: 'a i',
    /** Visitors add these to a name or a door number. They are given up if nothing is found. */
    vague:
      'office classroom class hall lecture lab department dept centre center desk service area space suite point station check public',
    near: 'near by beside next close',
    floor: 'level floor storey lvl fl l f',
    /** From the ground floor up. */
    floorNames: 'ground first second third fourth fifth sixth seventh eighth ninth tenth',
    /** Every floor below the ground. */
    basement: 'basement',
    ordinalEndings: 'st nd rd th',
  },
} as const;
