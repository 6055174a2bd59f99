import type { DhikrDefinition, DhikrSource } from './Dhikr';

/** Said before a passage that does not begin its surah. It is not part of the Quran's text. */
export const ISTIADHAH = {
  arabic: 'أَعُوذُ بِاللَّهِ مِنَ الشَّيْطَانِ الرَّجِيمِ',
  transliteration: 'A‘udhu billahi minash-shaytanir-rajim.',
};

export const BASMALA_TRANSLITERATION = 'Bismillahir-rahmanir-rahim.';

const LAST_SURAHS_SOURCES: DhikrSource[] = [
  { book: 'abuDawud', number: '5082' },
  { book: 'tirmidhi', number: '3575' },
];

export const QURANIC_ADHKAR = {
  ayatAlKursi: {
    repeat: 1,
    sources: [{ book: 'hakim', number: '1/562' }],
    passage: {
      surah: 2,
      firstAyah: 255,
      lastAyah: 255,
      transliteration:
        'Allahu la ilaha illa huwal-hayyul-qayyum. La ta’khudhuhu sinatun wa la nawm. Lahu ma fis-samawati wa ma fil-ard. Man dhal-ladhi yashfa‘u ‘indahu illa bi’idhnih. Ya‘lamu ma bayna aydihim wa ma khalfahum, wa la yuhituna bishay’in min ‘ilmihi illa bima sha’. Wasi‘a kursiyyuhus-samawati wal-ard, wa la ya’uduhu hifzuhuma, wa huwal-‘aliyyul-‘azim.',
    },
  },
  endOfBaqarah: {
    repeat: 1,
    sources: [
      { book: 'bukhari', number: '4008' },
      { book: 'muslim', number: '807' },
    ],
    passage: {
      surah: 2,
      firstAyah: 285,
      lastAyah: 286,
      transliteration:
        'Amanar-rasulu bima unzila ilayhi min rabbihi wal-mu’minun. Kullun amana billahi wa mala’ikatihi wa kutubihi wa rusulih, la nufarriqu bayna ahadin min rusulih. Wa qalu sami‘na wa ata‘na, ghufranaka rabbana wa ilaykal-masir. La yukallifullahu nafsan illa wus‘aha, laha ma kasabat wa ‘alayha maktasabat. Rabbana la tu’akhidhna in nasina aw akhta’na. Rabbana wa la tahmil ‘alayna isran kama hamaltahu ‘alal-ladhina min qablina. Rabbana wa la tuhammilna ma la taqata lana bih, wa‘fu ‘anna waghfir lana warhamna, anta mawlana fansurna ‘alal-qawmil-kafirin.',
    },
  },
  ikhlas: {
    repeat: 3,
    sources: LAST_SURAHS_SOURCES,
    passage: {
      surah: 112,
      firstAyah: 1,
      lastAyah: 4,
      transliteration:
        'Qul huwallahu ahad. Allahus-samad. Lam yalid wa lam yulad. Wa lam yakun lahu kufuwan ahad.',
    },
  },
  falaq: {
    repeat: 3,
    sources: LAST_SURAHS_SOURCES,
    passage: {
      surah: 113,
      firstAyah: 1,
      lastAyah: 5,
      transliteration:
        'Qul a‘udhu birabbil-falaq. Min sharri ma khalaq. Wa min sharri ghasiqin idha waqab. Wa min sharrin-naffathati fil-‘uqad. Wa min sharri hasidin idha hasad.',
    },
  },
  nas: {
    repeat: 3,
    sources: LAST_SURAHS_SOURCES,
    passage: {
      surah: 114,
      firstAyah: 1,
      lastAyah: 6,
      transliteration:
        'Qul a‘udhu birabbin-nas. Malikin-nas. Ilahin-nas. Min sharril-waswasil-khannas. Alladhi yuwaswisu fi sudurin-nas. Minal-jinnati wan-nas.',
    },
  },
} satisfies Record<string, DhikrDefinition>;
