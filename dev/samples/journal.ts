import { ar } from '../../src/core/i18n/ar';
import { en } from '../../src/core/i18n/en';
import type { PromptId } from '../../src/core/journal/journalPrompts';
import { journalEntryCollection, journalLockDocument } from '../../src/data/collections/journal';
import type { SampleContext } from './SampleContext';

const ENTRY_LENGTH = 1000;

const PASSAGES: { promptId?: PromptId; en: string; ar: string }[] = [
  {
    promptId: 'gratitude',
    en: 'The walk back from Fajr, with frost on the cars and nobody else about. I had forgotten how quiet the street can be.',
    ar: 'طريق العودة من صلاة الفجر والشارع خالٍ من الناس. كنت قد نسيت كم يكون الحي هادئًا في هذه الساعة.',
  },
  {
    en: 'Lunch at Mum’s. She told the story of her first Ramadan away from home, and this time I asked questions instead of clearing the plates.',
    ar: 'تغدّيت عند أمي. حكت لي عن أول رمضان قضته بعيدًا عن أهلها، فجلست أسألها وأنصت.',
  },
  {
    promptId: 'patience',
    en: 'The meeting ran over and I felt the sharp reply coming. I waited, and by Asr it no longer needed saying.',
    ar: 'طال الاجتماع وكدت أردّ بحدّة. تمهّلت، فلما جاء العصر لم تبقَ حاجة إلى الرد.',
  },
  {
    promptId: 'verse',
    en: 'With hardship comes ease. I have read it so many times, and only today noticed that it says with, not after.',
    ar: 'قرأت سورة الشرح مرارًا، ولم أنتبه إلا اليوم إلى أن اليسر جاء مع العسر لا بعده.',
  },
  {
    en: 'Tired, so only a few lines. The neighbours sent soup over. I want to return the dish with something in it.',
    ar: 'متعب، فأكتفي بسطرين. أرسل الجيران حساءً، وأودّ ألا أعيد الطبق فارغًا.',
  },
  {
    promptId: 'trust',
    en: 'The results come on Thursday. I have done what I can, and the rest was never in my hands.',
    ar: 'تظهر النتائج يوم الخميس. بذلت ما أستطيع، وما بقي فأمره إلى الله.',
  },
  {
    promptId: 'tomorrow',
    en: 'Write to Yusuf. It has been months, and it will not get easier by waiting.',
    ar: 'أن أراسل يوسف. مضت شهور، ولن يسهل الأمر بالانتظار.',
  },
];

/** The week and the decade end with the same entries, so that their screens are comparable. */
function createEntryTexts(language: 'en' | 'ar'): string[] {
  return PASSAGES.map((_, firstIndex) => {
    let text = '';
    for (let index = firstIndex; text.length < ENTRY_LENGTH - 100; index += 1) {
      text += `${PASSAGES[index % PASSAGES.length]?.[language]}\n\n`;
    }
    return text.trim();
  });
}

/** `journalLock=on` enables the lock. */
export function addJournalSamples(context: SampleContext): void {
  const { dates, parameters, createId, addRecords, setDocument } = context;
  const language = parameters.language === 'ar' ? 'ar' : 'en';
  const { prompts } = { en, ar }[language].journal;
  const texts = createEntryTexts(language);
  if (parameters.journalLock === 'on') setDocument(journalLockDocument, { isEnabled: true });
  addRecords(
    journalEntryCollection,
    [...dates].reverse().map((date, index) => {
      const promptId = PASSAGES[index % PASSAGES.length]?.promptId;
      return {
        id: createId(),
        date,
        prompt: promptId && prompts[promptId],
        text: texts[index % texts.length] ?? '',
        updatedAt: `${date}T07:30:00.000Z`,
      };
    }),
  );
}
