export const calendar = {
  title: 'Hijri calendar',
  views: { label: 'View', month: 'Month', timetable: 'Times', events: 'Events' },
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  previousYear: 'Previous year',
  nextYear: 'Next year',
  hijriYear: '{{year}} AH',
  goToDate: 'Go to a date',
  goToToday: 'Back to today',
  upcomingEvents: 'Coming up',
  pastEvents: 'Past',
  monthEvents: 'This month',
  dateRange: '{{start}} – {{end}}',
  evening: 'Evening of {{dates}}',
  evenings: 'Evenings of {{dates}}',
  inDays_one: 'Tomorrow',
  inDays_other: 'In {{count}} days',
  yesterday: 'Yesterday',
  tomorrow: 'Tomorrow',
  untilFajr: 'Until Fajr',
  tonight: 'Tonight',
  tomorrowNight: 'Tomorrow night',
  legend: { DAY: 'Event', NIGHT: 'Begins at sunset', MONTHLY: 'White days' },
  sightingNote: 'Dates follow the Umm al-Qura calendar, and can differ with local sighting.',
  adjustDate: 'Adjust the Hijri date',
  prayerTimes: 'Prayer times',
  timesUnavailable: 'Prayer times are available from {{start}} to {{end}}.',
  amalTitle: 'Good deeds (amal)',
  plannerDate: 'Day to plan',
  addToPlanner: 'Add to planner',
  openPlanner: 'Added. Open planner',
  ashuraNote: 'Practice differs: many Muslims keep it as a day of mourning for Husayn ibn Ali.',
  sources: {
    quran: 'Quran {{reference}}',
    bukhari: 'Sahih al-Bukhari {{reference}}',
    muslim: 'Sahih Muslim {{reference}}',
    tirmidhi: 'Jami’ at-Tirmidhi {{reference}}',
  },
  events: {
    newYear: {
      name: 'Islamic new year',
      text: 'The Hijri year opens with Muharram, one of the four sacred months.',
    },
    tasua: { name: 'Tasu’a', text: 'The ninth of Muharram, the day before Ashura.' },
    ashura: {
      name: 'Ashura',
      text: 'Musa fasted on this day, on which Allah saved the Children of Israel, and the Prophet (peace be upon him) fasted it too.',
    },
    mawlid: {
      name: 'Mawlid',
      text: 'Many Muslims remember the birth of the Prophet (peace be upon him) on this day. Practice differs, and so do reports of the date.',
    },
    rajab: { name: 'Rajab begins', text: 'Rajab is one of the four sacred months.' },
    isra: {
      name: 'Isra and Mi’raj',
      text: 'Many Muslims remember the Night Journey on the 27th night of Rajab. Practice differs, and so do reports of the date.',
    },
    shaban: {
      name: 'Sha’ban begins',
      text: 'The month before Ramadan, and a time to get ready for it.',
    },
    midShaban: {
      name: 'Mid-Sha’ban night',
      text: 'Many Muslims spend the 15th night of Sha’ban in worship, and others keep it like any other night. Practice differs.',
    },
    firstRamadanNight: {
      name: 'First night of Ramadan',
      text: 'Ramadan begins at sunset, on the evening before the first fast.',
    },
    ramadan: {
      name: 'First day of Ramadan',
      text: 'The month of fasting, in which the Quran was sent down.',
    },
    lastTenNights: {
      name: 'Last ten nights',
      text: 'The Prophet (peace be upon him) said to seek Laylat al-Qadr in the odd nights of the last ten of Ramadan.',
    },
    eidAlFitr: {
      name: 'Eid al-Fitr',
      text: 'The feast at the end of Ramadan. It is not a day of fasting.',
    },
    sixOfShawwal: {
      name: 'Six days of Shawwal',
      text: 'Six voluntary fasts after Eid, on days of Shawwal that you choose.',
    },
    firstTenDays: {
      name: 'First ten days of Dhu al-Hijjah',
      text: 'The days that lead to the Hajj and Eid al-Adha.',
    },
    arafah: { name: 'Day of Arafah', text: 'The day on which the pilgrims stand at Arafah.' },
    eidAlAdha: {
      name: 'Eid al-Adha',
      text: 'The feast of the sacrifice. It is not a day of fasting.',
    },
    tashriq: {
      name: 'Days of Tashriq',
      text: 'The three days after Eid al-Adha are days of eating and drinking.',
    },
    whiteDays: {
      name: 'White days',
      text: 'The days around the full moon: the 13th, 14th and 15th. In Dhu al-Hijjah the 13th is left out, as it is a day of Tashriq.',
    },
  },
  amal: {
    fastMuharram: {
      title: 'Fast a day of Muharram',
      text: 'The best fasting after Ramadan is in Allah’s month, Muharram.',
    },
    fastTasua: {
      title: 'Fast Tasu’a',
      text: 'The Prophet (peace be upon him) intended to fast the ninth in the year that followed.',
    },
    fastAshura: {
      title: 'Fast Ashura',
      text: 'The Prophet (peace be upon him) hoped that it would atone for the year before it.',
    },
    avoidWrongdoing: {
      title: 'Reflect on a wrong to leave',
      text: 'The Quran says of the sacred months: do not wrong yourselves in them.',
    },
    fastShaban: {
      title: 'Fast a day of Sha’ban',
      text: 'Outside Ramadan, Aisha saw the Prophet (peace be upon him) fast in no month more than in Sha’ban.',
    },
    makeUpFasts: {
      title: 'Make up a fast',
      text: 'Aisha made up her days from Ramadan in Sha’ban.',
    },
    prayTarawih: {
      title: 'Pray Tarawih',
      text: 'Whoever prays in the nights of Ramadan, in faith and hope of reward, is forgiven their past sins.',
    },
    eatSuhoor: { title: 'Eat suhoor', text: 'Eat suhoor, for there is blessing in it.' },
    readQuran: {
      title: 'Read the Quran',
      text: 'Jibril went over the Quran with the Prophet (peace be upon him) on every night of Ramadan.',
    },
    shareIftar: {
      title: 'Give someone iftar',
      text: 'Whoever gives a fasting person iftar has a reward like theirs, and takes nothing from it.',
    },
    prayAtNight: {
      title: 'Pray at night',
      text: 'When the last ten began, the Prophet (peace be upon him) spent the night in prayer and woke his family.',
    },
    askForPardon: {
      title: 'Ask for pardon',
      text: 'The Prophet (peace be upon him) taught Aisha to say: “O Allah, You are Pardoning and Generous, and You love to pardon, so pardon me.”',
    },
    giveZakatAlFitr: {
      title: 'Give zakat al-fitr',
      text: 'The Prophet (peace be upon him) had it given before people went out to the Eid prayer.',
    },
    eidPrayer: {
      title: 'Go to the Eid prayer',
      text: 'On both Eids the Prophet (peace be upon him) went out to the place of prayer, and began with the prayer.',
    },
    fastShawwal: {
      title: 'Fast a day of Shawwal',
      text: 'Fasting Ramadan and then six days of Shawwal is like fasting all the time.',
    },
    doGoodDeed: {
      title: 'Do an extra good deed',
      text: 'On no days are good deeds dearer to Allah than on these ten.',
    },
    fastArafah: {
      title: 'Fast the Day of Arafah',
      text: 'The Prophet (peace be upon him) hoped that it would atone for the year before it and the year after it.',
    },
    makeArafahDua: {
      title: 'Make dua',
      text: 'The best supplication is that of the Day of Arafah.',
    },
    offerSacrifice: {
      title: 'Offer the sacrifice',
      text: 'The Prophet (peace be upon him) said that this day begins with the prayer, and the sacrifice follows it.',
    },
    rememberAllah: {
      title: 'Remember Allah',
      text: 'The Quran says to remember Allah during the numbered days.',
    },
    fastWhiteDay: {
      title: 'Fast a white day',
      text: 'The Prophet (peace be upon him) told Abu Dharr that if he fasted three days of a month, they should be the 13th, 14th and 15th.',
    },
  },
};
