import type { DhikrDefinition } from './Dhikr';

/** The adhkar that have a morning wording and an evening wording. */
export const SESSION_ADHKAR = {
  dominion: {
    repeat: 1,
    sources: [{ book: 'muslim', number: '2723' }],
    wordings: {
      MORNING: {
        arabic:
          'أَصْبَحْنَا وَأَصْبَحَ الْمُلْكُ لِلَّهِ، وَالْحَمْدُ لِلَّهِ، لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ، رَبِّ أَسْأَلُكَ خَيْرَ مَا فِي هَذَا الْيَوْمِ وَخَيْرَ مَا بَعْدَهُ، وَأَعُوذُ بِكَ مِنْ شَرِّ مَا فِي هَذَا الْيَوْمِ وَشَرِّ مَا بَعْدَهُ، رَبِّ أَعُوذُ بِكَ مِنَ الْكَسَلِ وَسُوءِ الْكِبَرِ، رَبِّ أَعُوذُ بِكَ مِنْ عَذَابٍ فِي النَّارِ وَعَذَابٍ فِي الْقَبْرِ',
        transliteration:
          'Asbahna wa asbahal-mulku lillah, walhamdu lillah. La ilaha illallahu wahdahu la sharika lah, lahul-mulku wa lahul-hamd, wa huwa ‘ala kulli shay’in qadir. Rabbi as’aluka khayra ma fi hadhal-yawmi wa khayra ma ba‘dah, wa a‘udhu bika min sharri ma fi hadhal-yawmi wa sharri ma ba‘dah. Rabbi a‘udhu bika minal-kasali wa su’il-kibar. Rabbi a‘udhu bika min ‘adhabin fin-nari wa ‘adhabin fil-qabr.',
        meaning:
          'We have reached the morning, and all dominion belongs to Allah. All praise is for Allah. There is no god but Allah alone, without partner. His is the dominion and His is the praise, and He has power over all things. My Lord, I ask You for the good of this day and the good of what follows it, and I seek refuge in You from the evil of this day and the evil of what follows it. My Lord, I seek refuge in You from laziness and the misery of old age. My Lord, I seek refuge in You from punishment in the Fire and punishment in the grave.',
      },
      EVENING: {
        arabic:
          'أَمْسَيْنَا وَأَمْسَى الْمُلْكُ لِلَّهِ، وَالْحَمْدُ لِلَّهِ، لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ، رَبِّ أَسْأَلُكَ خَيْرَ مَا فِي هَذِهِ اللَّيْلَةِ وَخَيْرَ مَا بَعْدَهَا، وَأَعُوذُ بِكَ مِنْ شَرِّ مَا فِي هَذِهِ اللَّيْلَةِ وَشَرِّ مَا بَعْدَهَا، رَبِّ أَعُوذُ بِكَ مِنَ الْكَسَلِ وَسُوءِ الْكِبَرِ، رَبِّ أَعُوذُ بِكَ مِنْ عَذَابٍ فِي النَّارِ وَعَذَابٍ فِي الْقَبْرِ',
        transliteration:
          'Amsayna wa amsal-mulku lillah, walhamdu lillah. La ilaha illallahu wahdahu la sharika lah, lahul-mulku wa lahul-hamd, wa huwa ‘ala kulli shay’in qadir. Rabbi as’aluka khayra ma fi hadhihil-laylati wa khayra ma ba‘daha, wa a‘udhu bika min sharri ma fi hadhihil-laylati wa sharri ma ba‘daha. Rabbi a‘udhu bika minal-kasali wa su’il-kibar. Rabbi a‘udhu bika min ‘adhabin fin-nari wa ‘adhabin fil-qabr.',
        meaning:
          'We have reached the evening, and all dominion belongs to Allah. All praise is for Allah. There is no god but Allah alone, without partner. His is the dominion and His is the praise, and He has power over all things. My Lord, I ask You for the good of this night and the good of what follows it, and I seek refuge in You from the evil of this night and the evil of what follows it. My Lord, I seek refuge in You from laziness and the misery of old age. My Lord, I seek refuge in You from punishment in the Fire and punishment in the grave.',
      },
    },
  },
  lifeAndDeath: {
    repeat: 1,
    sources: [
      { book: 'tirmidhi', number: '3391' },
      { book: 'adabAlMufrad', number: '1199' },
    ],
    wordings: {
      MORNING: {
        arabic: 'اللَّهُمَّ بِكَ أَصْبَحْنَا، وَبِكَ أَمْسَيْنَا، وَبِكَ نَحْيَا، وَبِكَ نَمُوتُ، وَإِلَيْكَ النُّشُورُ',
        transliteration:
          'Allahumma bika asbahna, wa bika amsayna, wa bika nahya, wa bika namut, wa ilaykan-nushur.',
        meaning:
          'O Allah, by You we reach the morning and by You we reach the evening, by You we live and by You we die, and to You is the resurrection.',
      },
      EVENING: {
        arabic: 'اللَّهُمَّ بِكَ أَمْسَيْنَا، وَبِكَ أَصْبَحْنَا، وَبِكَ نَحْيَا، وَبِكَ نَمُوتُ، وَإِلَيْكَ الْمَصِيرُ',
        transliteration:
          'Allahumma bika amsayna, wa bika asbahna, wa bika nahya, wa bika namut, wa ilaykal-masir.',
        meaning:
          'O Allah, by You we reach the evening and by You we reach the morning, by You we live and by You we die, and to You is the final return.',
      },
    },
  },
  witness: {
    repeat: 4,
    sources: [{ book: 'abuDawud', number: '5069' }],
    wordings: {
      MORNING: {
        arabic:
          'اللَّهُمَّ إِنِّي أَصْبَحْتُ أُشْهِدُكَ، وَأُشْهِدُ حَمَلَةَ عَرْشِكَ، وَمَلَائِكَتَكَ، وَجَمِيعَ خَلْقِكَ، أَنَّكَ أَنْتَ اللَّهُ لَا إِلَهَ إِلَّا أَنْتَ وَحْدَكَ لَا شَرِيكَ لَكَ، وَأَنَّ مُحَمَّدًا عَبْدُكَ وَرَسُولُكَ',
        transliteration:
          'Allahumma inni asbahtu ush-hiduk, wa ush-hidu hamalata ‘arshik, wa mala’ikatak, wa jami‘a khalqik, annaka antallahu la ilaha illa anta wahdaka la sharika lak, wa anna Muhammadan ‘abduka wa rasuluk.',
        meaning:
          'O Allah, this morning I call You to witness, and I call the bearers of Your Throne, Your angels and all Your creation to witness, that You are Allah, that there is no god but You alone, without partner, and that Muhammad is Your servant and Your Messenger.',
      },
      EVENING: {
        arabic:
          'اللَّهُمَّ إِنِّي أَمْسَيْتُ أُشْهِدُكَ، وَأُشْهِدُ حَمَلَةَ عَرْشِكَ، وَمَلَائِكَتَكَ، وَجَمِيعَ خَلْقِكَ، أَنَّكَ أَنْتَ اللَّهُ لَا إِلَهَ إِلَّا أَنْتَ وَحْدَكَ لَا شَرِيكَ لَكَ، وَأَنَّ مُحَمَّدًا عَبْدُكَ وَرَسُولُكَ',
        transliteration:
          'Allahumma inni amsaytu ush-hiduk, wa ush-hidu hamalata ‘arshik, wa mala’ikatak, wa jami‘a khalqik, annaka antallahu la ilaha illa anta wahdaka la sharika lak, wa anna Muhammadan ‘abduka wa rasuluk.',
        meaning:
          'O Allah, this evening I call You to witness, and I call the bearers of Your Throne, Your angels and all Your creation to witness, that You are Allah, that there is no god but You alone, without partner, and that Muhammad is Your servant and Your Messenger.',
      },
    },
  },
  gratitude: {
    repeat: 1,
    sources: [{ book: 'abuDawud', number: '5073' }],
    wordings: {
      MORNING: {
        arabic:
          'اللَّهُمَّ مَا أَصْبَحَ بِي مِنْ نِعْمَةٍ أَوْ بِأَحَدٍ مِنْ خَلْقِكَ فَمِنْكَ وَحْدَكَ لَا شَرِيكَ لَكَ، فَلَكَ الْحَمْدُ وَلَكَ الشُّكْرُ',
        transliteration:
          'Allahumma ma asbaha bi min ni‘matin aw bi’ahadin min khalqika faminka wahdaka la sharika lak, falakal-hamdu wa lakash-shukr.',
        meaning:
          'O Allah, whatever blessing I or any of Your creatures have this morning is from You alone, without partner. So Yours is the praise and Yours is the thanks.',
      },
      EVENING: {
        arabic:
          'اللَّهُمَّ مَا أَمْسَى بِي مِنْ نِعْمَةٍ أَوْ بِأَحَدٍ مِنْ خَلْقِكَ فَمِنْكَ وَحْدَكَ لَا شَرِيكَ لَكَ، فَلَكَ الْحَمْدُ وَلَكَ الشُّكْرُ',
        transliteration:
          'Allahumma ma amsa bi min ni‘matin aw bi’ahadin min khalqika faminka wahdaka la sharika lak, falakal-hamdu wa lakash-shukr.',
        meaning:
          'O Allah, whatever blessing I or any of Your creatures have this evening is from You alone, without partner. So Yours is the praise and Yours is the thanks.',
      },
    },
  },
  goodOfTheDay: {
    repeat: 1,
    sources: [{ book: 'abuDawud', number: '5084' }],
    wordings: {
      MORNING: {
        arabic:
          'أَصْبَحْنَا وَأَصْبَحَ الْمُلْكُ لِلَّهِ رَبِّ الْعَالَمِينَ، اللَّهُمَّ إِنِّي أَسْأَلُكَ خَيْرَ هَذَا الْيَوْمِ، فَتْحَهُ، وَنَصْرَهُ، وَنُورَهُ، وَبَرَكَتَهُ، وَهُدَاهُ، وَأَعُوذُ بِكَ مِنْ شَرِّ مَا فِيهِ وَشَرِّ مَا بَعْدَهُ',
        transliteration:
          'Asbahna wa asbahal-mulku lillahi rabbil-‘alamin. Allahumma inni as’aluka khayra hadhal-yawm, fat-hahu, wa nasrahu, wa nurahu, wa barakatahu, wa hudah, wa a‘udhu bika min sharri ma fihi wa sharri ma ba‘dah.',
        meaning:
          'We have reached the morning, and all dominion belongs to Allah, Lord of the worlds. O Allah, I ask You for the good of this day: its success, its help, its light, its blessing and its guidance. And I seek refuge in You from the evil in it and the evil of what follows it.',
      },
      EVENING: {
        arabic:
          'أَمْسَيْنَا وَأَمْسَى الْمُلْكُ لِلَّهِ رَبِّ الْعَالَمِينَ، اللَّهُمَّ إِنِّي أَسْأَلُكَ خَيْرَ هَذِهِ اللَّيْلَةِ، فَتْحَهَا، وَنَصْرَهَا، وَنُورَهَا، وَبَرَكَتَهَا، وَهُدَاهَا، وَأَعُوذُ بِكَ مِنْ شَرِّ مَا فِيهَا وَشَرِّ مَا بَعْدَهَا',
        transliteration:
          'Amsayna wa amsal-mulku lillahi rabbil-‘alamin. Allahumma inni as’aluka khayra hadhihil-laylah, fat-haha, wa nasraha, wa nuraha, wa barakataha, wa hudaha, wa a‘udhu bika min sharri ma fiha wa sharri ma ba‘daha.',
        meaning:
          'We have reached the evening, and all dominion belongs to Allah, Lord of the worlds. O Allah, I ask You for the good of this night: its success, its help, its light, its blessing and its guidance. And I seek refuge in You from the evil in it and the evil of what follows it.',
      },
    },
  },
  fitrah: {
    repeat: 1,
    sources: [{ book: 'ahmad', number: '15360' }],
    wordings: {
      MORNING: {
        arabic:
          'أَصْبَحْنَا عَلَى فِطْرَةِ الْإِسْلَامِ، وَعَلَى كَلِمَةِ الْإِخْلَاصِ، وَعَلَى دِينِ نَبِيِّنَا مُحَمَّدٍ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ، وَعَلَى مِلَّةِ أَبِينَا إِبْرَاهِيمَ، حَنِيفًا مُسْلِمًا وَمَا كَانَ مِنَ الْمُشْرِكِينَ',
        transliteration:
          'Asbahna ‘ala fitratil-islam, wa ‘ala kalimatil-ikhlas, wa ‘ala dini nabiyyina Muhammadin sallallahu ‘alayhi wa sallam, wa ‘ala millati abina Ibrahima hanifan musliman wa ma kana minal-mushrikin.',
        meaning:
          'We have reached the morning upon the natural way of Islam, the word of sincere faith, the religion of our Prophet Muhammad, may Allah bless him and give him peace, and the creed of our father Ibrahim, who was upright and a Muslim, and was not of those who associate others with Allah.',
      },
      EVENING: {
        arabic:
          'أَمْسَيْنَا عَلَى فِطْرَةِ الْإِسْلَامِ، وَعَلَى كَلِمَةِ الْإِخْلَاصِ، وَعَلَى دِينِ نَبِيِّنَا مُحَمَّدٍ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ، وَعَلَى مِلَّةِ أَبِينَا إِبْرَاهِيمَ، حَنِيفًا مُسْلِمًا وَمَا كَانَ مِنَ الْمُشْرِكِينَ',
        transliteration:
          'Amsayna ‘ala fitratil-islam, wa ‘ala kalimatil-ikhlas, wa ‘ala dini nabiyyina Muhammadin sallallahu ‘alayhi wa sallam, wa ‘ala millati abina Ibrahima hanifan musliman wa ma kana minal-mushrikin.',
        meaning:
          'We have reached the evening upon the natural way of Islam, the word of sincere faith, the religion of our Prophet Muhammad, may Allah bless him and give him peace, and the creed of our father Ibrahim, who was upright and a Muslim, and was not of those who associate others with Allah.',
      },
    },
  },
} satisfies Record<string, DhikrDefinition>;
