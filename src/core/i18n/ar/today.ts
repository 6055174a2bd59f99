import type { today as source } from '../en/today';
import type { Translation } from '../Translation';

export const today: Translation<typeof source> = {
  openDayTimes: '{{month}} {{day}}. عرض مواقيت أي يوم',
  changeLocation: 'الموقع: {{placeName}}',
  changeMethod: 'طريقة الحساب: {{method}}',
  countdown: {
    startsIn: '{{name}} بعد',
    fajrEndsIn: 'ينتهي الفجر بعد',
    at: 'عند {{time}}',
  },
  markPrayed: 'تسجيل صلاة {{name}}',
  markedPrayed: 'سُجّلت صلاة {{name}}',
  notBegun: 'يبدأ وقت {{name}} عند {{time}}.',
  estimated: 'تقديري',
  estimatedNote: '* وقت تقديري: لا تبلغ الشمس موضعها المعتاد في هذا اليوم.',
  timezoneNote: 'المواقيت بتوقيت {{timezone}} ({{utcOffset}}).',
  dayTimes: {
    title: 'مواقيت الصلاة',
    previousDay: 'اليوم السابق',
    nextDay: 'اليوم التالي',
    chooseDate: 'اختيار تاريخ',
    markHint: 'اضغط على صلاة لتسجيلها.',
  },
  notices: {
    showMore_zero: 'لا تنبيهات أخرى',
    showMore_one: 'تنبيه آخر',
    showMore_two: 'تنبيهان آخران',
    showMore_few: '{{count}} تنبيهات أخرى',
    showMore_many: '{{count}} تنبيهًا آخر',
    showMore_other: '{{count}} تنبيه آخر',
    showFewer: 'عرض أقل',
    timezoneChanged: 'تغيّرت المنطقة الزمنية لهاتفك، وما زالت هذه المواقيت لمدينة {{placeName}}.',
    updateLocation: 'تحديث الموقع',
    STARTS: 'من اليوم لا يكتمل ظلام الليل هنا، فصار وقت الفجر أو العشاء تقديريًا وتغيّر كثيرًا.',
    ENDS: 'من اليوم يعود ظلام الليل كاملًا هنا، فلم يعد وقت الفجر أو العشاء تقديريًا وتغيّر كثيرًا.',
    openHighLatitude: 'عرض القواعد الأخرى',
  },
  intention: {
    title: 'نية اليوم',
    prompt: 'ما نيتك لهذا اليوم؟',
    field: 'نيتك',
    placeholder: 'مثال: أن أُنصت جيدًا قبل أن أجيب.',
    removed: 'حُذفت النية.',
    tooLong: 'يُرجى ألا تزيد على 300 حرف.',
  },
};
