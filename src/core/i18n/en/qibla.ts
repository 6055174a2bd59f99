export const qibla = {
  title: 'Qibla',
  tile: {
    bearing: '{{degrees}}° from north',
    noLocation: 'Find the direction',
  },
  fromNorth: 'from true north',
  distance: '{{distance}} to the Kaaba',
  kilometres: '{{value}}\u00A0km',
  metres: '{{value}}\u00A0m',
  changeLocation: 'Change location',
  compass: 'Compass. The needle points to the Qibla.',
  cardinals: { north: 'N', east: 'E', south: 'S', west: 'W' },
  guidance: {
    WAITING: 'Finding north…',
    TURN_LEFT: 'Turn to your left',
    TURN_RIGHT: 'Turn to your right',
    ALIGNED: 'You are facing the Qibla',
    APPROXIMATE: 'Roughly facing the Qibla',
  },
  tip: 'Hold your phone flat, away from metal and magnets.',
  calibration: {
    title: 'The compass may be off',
    message:
      'Move away from metal, magnets and magnetic cases, then sweep your phone in a figure of eight.',
  },
  landscape: 'Turn your device to portrait. In landscape the needle is a quarter turn off.',
  noSensor: {
    title: 'No compass on this device',
    message:
      'Bayn can’t get a compass reading, so there is no needle. Face true north, then turn {{degrees}}° clockwise.',
  },
  nearKaaba:
    'This close to the Kaaba, the direction depends on exactly where you stand. Follow a nearby mosque, or enter your exact coordinates.',
  atKaaba: { title: 'You are at the Kaaba', message: 'Face the Kaaba from wherever you stand.' },
  noLocation: 'The Qibla depends on where you are. Your location stays on this phone.',
};
