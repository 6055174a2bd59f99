import type { DhikrDefinition, Wording } from './Dhikr';

const TAHLIL: Wording = {
  arabic: 'لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ',
  transliteration:
    'La ilaha illallahu wahdahu la sharika lah, lahul-mulku wa lahul-hamd, wa huwa ‘ala kulli shay’in qadir.',
  meaning:
    'There is no god but Allah alone, without partner. His is the dominion and His is the praise, and He has power over all things.',
};

/** The short, mostly repeated phrases that end the lists. */
export const CLOSING_ADHKAR = {
  glorification: {
    repeat: 100,
    sources: [{ book: 'muslim', number: '2692' }],
    wording: {
      arabic: 'سُبْحَانَ اللَّهِ وَبِحَمْدِهِ',
      transliteration: 'Subhanallahi wa bihamdih.',
      meaning: 'Glory be to Allah, and praise be to Him.',
    },
  },
  tahlilTen: {
    repeat: 10,
    sources: [
      { book: 'abuDawud', number: '5077' },
      { book: 'nasaiAmal', number: '24' },
    ],
    wording: TAHLIL,
  },
  tahlilHundred: {
    repeat: 100,
    sources: [
      { book: 'bukhari', number: '3293' },
      { book: 'muslim', number: '2691' },
    ],
    wording: TAHLIL,
  },
  numberOfCreation: {
    repeat: 3,
    sources: [{ book: 'muslim', number: '2726' }],
    wording: {
      arabic: 'سُبْحَانَ اللَّهِ وَبِحَمْدِهِ، عَدَدَ خَلْقِهِ، وَرِضَا نَفْسِهِ، وَزِنَةَ عَرْشِهِ، وَمِدَادَ كَلِمَاتِهِ',
      transliteration:
        'Subhanallahi wa bihamdih, ‘adada khalqih, wa rida nafsih, wa zinata ‘arshih, wa midada kalimatih.',
      meaning:
        'Glory be to Allah, and praise be to Him, as many times as the number of His creatures, as much as pleases Him, as the weight of His Throne, and as the ink of His words.',
    },
  },
  beneficialKnowledge: {
    repeat: 1,
    sources: [{ book: 'ibnMajah', number: '925' }],
    wording: {
      arabic: 'اللَّهُمَّ إِنِّي أَسْأَلُكَ عِلْمًا نَافِعًا، وَرِزْقًا طَيِّبًا، وَعَمَلًا مُتَقَبَّلًا',
      transliteration:
        'Allahumma inni as’aluka ‘ilman nafi‘a, wa rizqan tayyiba, wa ‘amalan mutaqabbala.',
      meaning: 'O Allah, I ask You for beneficial knowledge, good provision and accepted deeds.',
    },
  },
  repentance: {
    repeat: 100,
    sources: [
      { book: 'bukhari', number: '6307' },
      { book: 'muslim', number: '2702' },
    ],
    wording: {
      arabic: 'أَسْتَغْفِرُ اللَّهَ وَأَتُوبُ إِلَيْهِ',
      transliteration: 'Astaghfirullaha wa atubu ilayh.',
      meaning: 'I ask Allah’s forgiveness and turn to Him in repentance.',
    },
  },
  perfectWords: {
    repeat: 3,
    sources: [
      { book: 'ahmad', number: '7898' },
      { book: 'muslim', number: '2709' },
    ],
    wording: {
      arabic: 'أَعُوذُ بِكَلِمَاتِ اللَّهِ التَّامَّاتِ مِنْ شَرِّ مَا خَلَقَ',
      transliteration: 'A‘udhu bikalimatillahit-tammati min sharri ma khalaq.',
      meaning: 'I seek refuge in the perfect words of Allah from the evil of what He has created.',
    },
  },
  salawat: {
    repeat: 10,
    sources: [{ book: 'majmaAlZawaid', number: '10/120' }],
    wording: {
      arabic: 'اللَّهُمَّ صَلِّ وَسَلِّمْ عَلَى نَبِيِّنَا مُحَمَّدٍ',
      transliteration: 'Allahumma salli wa sallim ‘ala nabiyyina Muhammad.',
      meaning: 'O Allah, send blessings and peace upon our Prophet Muhammad.',
    },
  },
} satisfies Record<string, DhikrDefinition>;
