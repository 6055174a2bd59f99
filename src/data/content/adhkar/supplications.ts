import type { DhikrDefinition } from './Dhikr';

/** The supplications that have the same wording in both lists. */
export const SUPPLICATIONS = {
  openingPraise: {
    repeat: 1,
    sources: [{ book: 'hisnAlMuslim' }],
    wording: {
      arabic: 'الْحَمْدُ لِلَّهِ وَحْدَهُ، وَالصَّلَاةُ وَالسَّلَامُ عَلَى مَنْ لَا نَبِيَّ بَعْدَهُ',
      transliteration: 'Alhamdu lillahi wahdah, was-salatu was-salamu ‘ala man la nabiyya ba‘dah.',
      meaning:
        'All praise is for Allah alone, and blessings and peace be upon the one after whom there is no prophet.',
    },
  },
  sayyidAlIstighfar: {
    repeat: 1,
    sources: [{ book: 'bukhari', number: '6306' }],
    wording: {
      arabic:
        'اللَّهُمَّ أَنْتَ رَبِّي لَا إِلَهَ إِلَّا أَنْتَ، خَلَقْتَنِي وَأَنَا عَبْدُكَ، وَأَنَا عَلَى عَهْدِكَ وَوَعْدِكَ مَا اسْتَطَعْتُ، أَعُوذُ بِكَ مِنْ شَرِّ مَا صَنَعْتُ، أَبُوءُ لَكَ بِنِعْمَتِكَ عَلَيَّ، وَأَبُوءُ بِذَنْبِي، فَاغْفِرْ لِي، فَإِنَّهُ لَا يَغْفِرُ الذُّنُوبَ إِلَّا أَنْتَ',
      transliteration:
        'Allahumma anta rabbi la ilaha illa ant, khalaqtani wa ana ‘abduk, wa ana ‘ala ‘ahdika wa wa‘dika mastata‘t, a‘udhu bika min sharri ma sana‘t, abu’u laka bini‘matika ‘alayy, wa abu’u bidhanbi, faghfir li, fa’innahu la yaghfirudh-dhunuba illa ant.',
      meaning:
        'O Allah, You are my Lord; there is no god but You. You created me and I am Your servant, and I keep to Your covenant and Your promise as far as I am able. I seek refuge in You from the evil of what I have done. I acknowledge before You Your favour to me, and I acknowledge my sin, so forgive me, for none forgives sins but You.',
    },
  },
  health: {
    repeat: 3,
    sources: [{ book: 'abuDawud', number: '5090' }],
    wording: {
      arabic:
        'اللَّهُمَّ عَافِنِي فِي بَدَنِي، اللَّهُمَّ عَافِنِي فِي سَمْعِي، اللَّهُمَّ عَافِنِي فِي بَصَرِي، لَا إِلَهَ إِلَّا أَنْتَ، اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنَ الْكُفْرِ وَالْفَقْرِ، وَأَعُوذُ بِكَ مِنْ عَذَابِ الْقَبْرِ، لَا إِلَهَ إِلَّا أَنْتَ',
      transliteration:
        'Allahumma ‘afini fi badani, Allahumma ‘afini fi sam‘i, Allahumma ‘afini fi basari, la ilaha illa ant. Allahumma inni a‘udhu bika minal-kufri wal-faqr, wa a‘udhu bika min ‘adhabil-qabr, la ilaha illa ant.',
      meaning:
        'O Allah, keep my body well. O Allah, keep my hearing well. O Allah, keep my sight well. There is no god but You. O Allah, I seek refuge in You from disbelief and poverty, and I seek refuge in You from the punishment of the grave. There is no god but You.',
    },
  },
  sufficiency: {
    repeat: 7,
    sources: [
      { book: 'abuDawud', number: '5081' },
      { book: 'ibnAlSunni', number: '71' },
    ],
    wording: {
      arabic: 'حَسْبِيَ اللَّهُ لَا إِلَهَ إِلَّا هُوَ، عَلَيْهِ تَوَكَّلْتُ، وَهُوَ رَبُّ الْعَرْشِ الْعَظِيمِ',
      transliteration:
        'Hasbiyallahu la ilaha illa huwa, ‘alayhi tawakkalt, wa huwa rabbul-‘arshil-‘azim.',
      meaning:
        'Allah is enough for me; there is no god but Him. In Him I put my trust, and He is the Lord of the Mighty Throne.',
    },
  },
  pardon: {
    repeat: 1,
    sources: [
      { book: 'abuDawud', number: '5074' },
      { book: 'ibnMajah', number: '3871' },
    ],
    wording: {
      arabic:
        'اللَّهُمَّ إِنِّي أَسْأَلُكَ الْعَفْوَ وَالْعَافِيَةَ فِي الدُّنْيَا وَالْآخِرَةِ، اللَّهُمَّ إِنِّي أَسْأَلُكَ الْعَفْوَ وَالْعَافِيَةَ فِي دِينِي وَدُنْيَايَ وَأَهْلِي وَمَالِي، اللَّهُمَّ اسْتُرْ عَوْرَاتِي، وَآمِنْ رَوْعَاتِي، اللَّهُمَّ احْفَظْنِي مِنْ بَيْنِ يَدَيَّ، وَمِنْ خَلْفِي، وَعَنْ يَمِينِي، وَعَنْ شِمَالِي، وَمِنْ فَوْقِي، وَأَعُوذُ بِعَظَمَتِكَ أَنْ أُغْتَالَ مِنْ تَحْتِي',
      transliteration:
        'Allahumma inni as’alukal-‘afwa wal-‘afiyata fid-dunya wal-akhirah. Allahumma inni as’alukal-‘afwa wal-‘afiyata fi dini wa dunyaya wa ahli wa mali. Allahummastur ‘awrati, wa amin raw‘ati. Allahummahfazni min bayni yadayya, wa min khalfi, wa ‘an yamini, wa ‘an shimali, wa min fawqi, wa a‘udhu bi‘azamatika an ughtala min tahti.',
      meaning:
        'O Allah, I ask You for pardon and well-being in this world and the next. O Allah, I ask You for pardon and well-being in my religion, my worldly life, my family and my wealth. O Allah, cover my faults and calm my fears. O Allah, guard me from in front and from behind, from my right and from my left, and from above; and I seek refuge in Your greatness from being seized unawares from beneath.',
    },
  },
  knowerOfUnseen: {
    repeat: 1,
    sources: [
      { book: 'tirmidhi', number: '3392' },
      { book: 'tirmidhi', number: '3529' },
    ],
    wording: {
      arabic:
        'اللَّهُمَّ عَالِمَ الْغَيْبِ وَالشَّهَادَةِ، فَاطِرَ السَّمَوَاتِ وَالْأَرْضِ، رَبَّ كُلِّ شَيْءٍ وَمَلِيكَهُ، أَشْهَدُ أَنْ لَا إِلَهَ إِلَّا أَنْتَ، أَعُوذُ بِكَ مِنْ شَرِّ نَفْسِي، وَمِنْ شَرِّ الشَّيْطَانِ وَشِرْكِهِ، وَأَنْ أَقْتَرِفَ عَلَى نَفْسِي سُوءًا، أَوْ أَجُرَّهُ إِلَى مُسْلِمٍ',
      transliteration:
        'Allahumma ‘alimal-ghaybi wash-shahadah, fatiras-samawati wal-ard, rabba kulli shay’in wa malikah, ashhadu an la ilaha illa ant, a‘udhu bika min sharri nafsi, wa min sharrish-shaytani wa shirkih, wa an aqtarifa ‘ala nafsi su’an, aw ajurrahu ila muslim.',
      meaning:
        'O Allah, Knower of the unseen and the seen, Originator of the heavens and the earth, Lord and Sovereign of all things: I bear witness that there is no god but You. I seek refuge in You from the evil of my own self, from the evil of Satan and his call to associate others with You, and from bringing evil upon myself or upon any Muslim.',
    },
  },
  nameOfAllah: {
    repeat: 3,
    sources: [
      { book: 'abuDawud', number: '5088' },
      { book: 'tirmidhi', number: '3388' },
    ],
    wording: {
      arabic: 'بِسْمِ اللَّهِ الَّذِي لَا يَضُرُّ مَعَ اسْمِهِ شَيْءٌ فِي الْأَرْضِ وَلَا فِي السَّمَاءِ، وَهُوَ السَّمِيعُ الْعَلِيمُ',
      transliteration:
        'Bismillahil-ladhi la yadurru ma‘asmihi shay’un fil-ardi wa la fis-sama’, wa huwas-sami‘ul-‘alim.',
      meaning:
        'In the name of Allah, with whose name nothing on earth or in heaven can cause harm, and He is the All-Hearing, the All-Knowing.',
    },
  },
  contentment: {
    repeat: 3,
    sources: [
      { book: 'ahmad', number: '18967' },
      { book: 'tirmidhi', number: '3389' },
    ],
    wording: {
      arabic: 'رَضِيتُ بِاللَّهِ رَبًّا، وَبِالْإِسْلَامِ دِينًا، وَبِمُحَمَّدٍ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ نَبِيًّا',
      transliteration:
        'Raditu billahi rabba, wa bil-islami dina, wa bi-Muhammadin sallallahu ‘alayhi wa sallama nabiyya.',
      meaning:
        'I am content with Allah as Lord, with Islam as religion, and with Muhammad, may Allah bless him and give him peace, as Prophet.',
    },
  },
  everLiving: {
    repeat: 1,
    sources: [{ book: 'hakim', number: '1/545' }],
    wording: {
      arabic: 'يَا حَيُّ يَا قَيُّومُ بِرَحْمَتِكَ أَسْتَغِيثُ، أَصْلِحْ لِي شَأْنِي كُلَّهُ، وَلَا تَكِلْنِي إِلَى نَفْسِي طَرْفَةَ عَيْنٍ',
      transliteration:
        'Ya hayyu ya qayyumu birahmatika astaghith, aslih li sha’ni kullah, wa la takilni ila nafsi tarfata ‘ayn.',
      meaning:
        'O Ever-Living, O Sustainer of all, by Your mercy I ask for help. Set all my affairs right, and do not leave me to myself for the blink of an eye.',
    },
  },
} satisfies Record<string, DhikrDefinition>;
