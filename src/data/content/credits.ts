import type { about } from '../../core/i18n/en/about';

export const PUBLIC_DOMAIN = 'PUBLIC_DOMAIN';

export interface Credit {
  id: keyof typeof about.credits;
  /** As the source or its licence words it, in every language. */
  name: string;
  licence?: string;
  url?: string;
}

export interface CreditSection {
  id: keyof typeof about.sections;
  credits: Credit[];
}

const OFL = 'SIL OFL 1.1';

export const CREDIT_SECTIONS: CreditSection[] = [
  {
    id: 'quran',
    credits: [
      {
        id: 'tanzil',
        name: 'Tanzil Project, tanzil.net',
        licence: 'CC BY 3.0',
        url: 'https://tanzil.net',
      },
      { id: 'quranMeta', name: 'quran-meta', licence: 'MIT' },
    ],
  },
  {
    id: 'translations',
    credits: [
      { id: 'pickthall', name: 'Mohammed Marmaduke Pickthall', licence: PUBLIC_DOMAIN },
      {
        id: 'itani',
        name: 'Translation by Talal Itani, ClearQuran.com',
        licence: 'CC BY-ND 4.0',
        url: 'https://www.clearquran.com',
      },
      { id: 'yusufAli', name: 'Abdullah Yusuf Ali' },
      { id: 'kanzulIman', name: 'Ahmed Raza Khan, Kanz ul-Iman', licence: PUBLIC_DOMAIN },
    ],
  },
  {
    id: 'adhkar',
    credits: [
      { id: 'hisnAlMuslim', name: 'Hisn al-Muslim' },
      { id: 'adhkarDatabase', name: 'Seen Arabic, Morning and Evening Adhkar DB', licence: 'MIT' },
    ],
  },
  {
    id: 'data',
    credits: [
      { id: 'geoNames', name: 'GeoNames', licence: 'CC BY 4.0', url: 'https://www.geonames.org' },
      { id: 'cldr', name: 'Unicode CLDR', licence: 'Unicode License' },
      { id: 'timezones', name: 'IANA Time Zone Database', licence: PUBLIC_DOMAIN },
      { id: 'timezoneLookup', name: 'tz-lookup', licence: 'CC0 1.0' },
      {
        id: 'timezoneBoundaries',
        name: 'OpenStreetMap contributors',
        licence: 'ODbL 1.0',
        url: 'https://www.openstreetmap.org/copyright',
      },
      { id: 'adhan', name: 'Adhan, Batoul Apps', licence: 'MIT' },
      { id: 'hijri', name: 'hijri-converter, Tabby', licence: 'MIT' },
      {
        id: 'magneticModel',
        name: 'World Magnetic Model 2025',
        url: 'https://www.ncei.noaa.gov/products/world-magnetic-model',
      },
      { id: 'magvar', name: 'magvar, Darren Yeates', licence: 'MIT' },
    ],
  },
  {
    id: 'fonts',
    credits: [
      { id: 'amiri', name: 'Amiri Quran', licence: OFL },
      { id: 'inter', name: 'Inter', licence: OFL },
      { id: 'plex', name: 'IBM Plex Sans Arabic', licence: OFL },
      { id: 'fontAwesome', name: 'Font Awesome Free 6', licence: `${OFL}, CC BY 4.0` },
    ],
  },
];

/** Tanzil's terms require this notice, unchanged, in every copy of its text. */
export const TANZIL_NOTICE = [
  'Tanzil Quran Text (Uthmani, Version 1.1)\nCopyright (C) 2007-2025 Tanzil Project\nLicense: Creative Commons Attribution 3.0',
  'This copy of the Quran text is carefully produced, highly verified and continuously monitored by a group of specialists at Tanzil Project.',
  'TERMS OF USE:',
  '- Permission is granted to copy and distribute verbatim copies of this text, but CHANGING IT IS NOT ALLOWED.',
  '- This Quran text can be used in any website or application, provided that its source (Tanzil Project) is clearly indicated, and a link is made to tanzil.net to enable users to keep track of changes.',
  '- This copyright notice shall be included in all verbatim copies of the text, and shall be reproduced appropriately in all files derived from or containing substantial portion of this text.',
  'Please check updates at: http://tanzil.net/updates/',
].join('\n\n');
